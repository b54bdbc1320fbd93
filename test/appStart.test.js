import esbuild from 'esbuild';
import path from 'node:path';
import {compilerOptions} from '../jsconfig.json';

const ALIAS_NAMES = Object.keys(compilerOptions.paths).map(
  pattern => pattern.split('/')[0],
);

// Settings, stored records and message names, which the store needs from the start.
const START_UP_MODULES = [
  'src/services/git/GitSettings.js',
  'src/services/git/repositorySummary.js',
  'src/services/runner/BreakpointService.js',
  'src/services/runner/DebugMarks.js',
  'src/services/runner/RunRecords.js',
  'src/services/runner/createRunServices.js',
  'src/services/runner/mapLineThroughEdit.js',
  'src/services/runner/runnableFiles.js',
  'src/webviews/runner/protocol.js',
];

const externalPackagesPlugin = {
  name: 'external-packages',
  setup(build) {
    build.onResolve({filter: /^[^.]/}, ({path: specifier}) => {
      const [firstName, secondName] = specifier.split('/');
      const isSource =
        ALIAS_NAMES.includes(firstName) && secondName !== 'generated';
      return isSource ? null : {external: true};
    });
  },
};

/** The modules that index.js can reach, by path, as in esbuild's metafile. */
let modulesByPath;

beforeAll(async () => {
  const {metafile} = await esbuild.build({
    absWorkingDir: path.resolve(__dirname, '..'),
    entryPoints: ['./index.js'],
    bundle: true,
    write: false,
    metafile: true,
    loader: {'.js': 'jsx'},
    plugins: [externalPackagesPlugin],
  });
  modulesByPath = metafile.inputs;
});

/** Returns the source paths and package names that evaluating `modulePath` evaluates first. */
function listStaticDependencies(modulePath) {
  const listImports = importerPath =>
    (modulesByPath[importerPath]?.imports ?? [])
      .filter(({kind}) => kind !== 'dynamic-import')
      .map(imported => imported.path);
  const dependencies = new Set(listImports(modulePath));
  for (const dependency of dependencies) {
    listImports(dependency).forEach(imported => dependencies.add(imported));
  }
  return [...dependencies];
}

test('app start evaluates the workspace', () => {
  expect(listStaticDependencies('index.js')).toContain(
    'src/components/Projects/ProjectsScreen.js',
  );
});

test.each([
  ['grammar', /^src\/languages\/grammars\/|^@lezer\/|codemirror.(lang|legacy)/],
  ['git', /^src\/services\/git\/|^isomorphic-git/],
  ['runner', /^src\/(services|webviews)\/runner\/|generated\/runnerPage/],
  ['AI', /^src\/(services\/ai|http)\/|^axios|^eventsource-parser/],
])('app start evaluates no %s code', (_, pattern) => {
  const matchingPaths = listStaticDependencies('index.js').filter(
    modulePath =>
      pattern.test(modulePath) && !START_UP_MODULES.includes(modulePath),
  );

  expect(matchingPaths).toEqual([]);
});

// esbuild hoists functions across a cycle, while Metro leaves the import undefined.
test('no module imports itself through a cycle', () => {
  const cyclicPaths = Object.keys(modulesByPath).filter(modulePath =>
    listStaticDependencies(modulePath).includes(modulePath),
  );

  expect(cyclicPaths).toEqual([]);
});
