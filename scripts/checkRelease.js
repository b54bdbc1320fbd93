// Checks what can be checked of a release without the platform SDKs: both
// Metro bundles compile with hermesc and hold no development code, and
// autolinking finds the app's own modules.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/release');
const AUTOLINKING_PLATFORMS = {ios: 'apple', android: 'android'};
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE =
  /^\/?(?:dev|test|bench)\/|\/node_modules\/(?:react-native-web|react-dom)\/|^\/?src\/.*\.test\.js$/;

function runNodeScript(moduleName, args) {
  return execFileSync(
    process.execPath,
    [require.resolve(moduleName), ...args],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
      },
    },
  );
}

function createBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runNodeScript('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function checkSources(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const projectPaths = sources.map(source =>
    source.replace(ROOT_DIRECTORY, '').replaceAll('\\', '/'),
  );
  // This also proves that the paths have the form that DEVELOPMENT_SOURCE expects.
  assert.ok(
    projectPaths.includes('/src/App.js'),
    `${bundlePath} lacks /src/App.js`,
  );
  assert.deepEqual(
    projectPaths.filter(source => DEVELOPMENT_SOURCE.test(source)),
    [],
    `${bundlePath} contains development code`,
  );
}

// The optimiser is off: it takes most of the time and rejects no further syntax.
function compileBundle(bundlePath) {
  const packageDirectory = path.dirname(
    require.resolve('hermes-compiler/package.json'),
  );
  const hermescPath = path.join(
    packageDirectory,
    'hermesc',
    HERMESC_PATHS[process.platform],
  );
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  execFileSync(
    hermescPath,
    ['-emit-binary', '-O0', '-w', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}

function checkAutolinking(platform) {
  const runAutolinking = (command, platformName) =>
    JSON.parse(
      runNodeScript('expo/bin/autolinking', [
        command,
        '--json',
        '--platform',
        platformName,
      ]),
    );
  const expoPlatform = AUTOLINKING_PLATFORMS[platform];
  const linkedNames = [
    ...runAutolinking('resolve', expoPlatform).modules.map(
      module => module.packageName,
    ),
    ...Object.keys(
      runAutolinking('react-native-config', platform).dependencies,
    ),
  ];

  const ownNames = fs
    .readdirSync(path.join(ROOT_DIRECTORY, 'modules'))
    .filter(name =>
      fs.existsSync(path.join(ROOT_DIRECTORY, 'modules', name, platform)),
    );
  const libraryNames = Object.keys(
    require('../package.json').dependencies,
  ).filter(
    name =>
      name !== 'react-native' &&
      fs.existsSync(path.join(ROOT_DIRECTORY, 'node_modules', name, platform)),
  );
  assert.deepEqual(
    [...ownNames, ...libraryNames].filter(name => !linkedNames.includes(name)),
    [],
    `modules are not linked on ${platform}`,
  );
  assert.deepEqual(
    runAutolinking('verify', expoPlatform).duplicates,
    [],
    `modules are installed twice on ${platform}`,
  );
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of Object.keys(AUTOLINKING_PLATFORMS)) {
  checkAutolinking(platform);
  const bundlePath = createBundle(platform);
  checkSources(bundlePath);
  compileBundle(bundlePath);
  console.log(`${platform}: release check passed`);
}
