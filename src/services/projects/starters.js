import {getParentPath} from 'utils/paths';

const GITIGNORE = 'node_modules/\n.env\n.DS_Store\n';

const createMainSource =
  declaration => `import {createGreeting} from './greeting.js';

${declaration} = ['world', 'tablet', 'phone'];

for (const name of names) {
  console.log(createGreeting(name));
}
`;

const createGreetingSource =
  signature => `export function createGreeting${signature} {
  return \`Hello, \${name}!\`;
}
`;

/** The files that a new project can start with. `entryPath` opens first. */
export const STARTERS = {
  empty: {entryPath: null, textsByPath: {}},
  javascript: {
    entryPath: 'src/main.js',
    textsByPath: {
      '.gitignore': GITIGNORE,
      'src/main.js': createMainSource('const names'),
      'src/greeting.js': createGreetingSource('(name)'),
    },
  },
  typescript: {
    entryPath: 'src/main.ts',
    textsByPath: {
      '.gitignore': GITIGNORE,
      'src/main.ts': createMainSource('const names: string[]'),
      'src/greeting.ts': createGreetingSource('(name: string): string'),
    },
  },
};

export async function writeStarter(files, starterId) {
  for (const [path, text] of Object.entries(STARTERS[starterId].textsByPath)) {
    await files.ensureDirectory(getParentPath(path));
    await files.writeBytes(path, new TextEncoder().encode(text));
  }
}
