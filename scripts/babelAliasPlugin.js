const path = require('node:path');
const {compilerOptions} = require('../jsconfig.json');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

// jsconfig.json defines the import aliases. esbuild and Playwright read it
// directly; this plugin entry gives the same aliases to Metro and Jest.
const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    `^${pattern.replace('*', '(.+)')}$`,
    target.replace('*', '\\1'),
  ]),
);

module.exports = ['module-resolver', {alias, cwd: ROOT_DIRECTORY}];
