const babelAliasPlugin = require('./scripts/babelAliasPlugin');

const isProjectFile = filePath => !filePath?.includes('node_modules');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [{test: isProjectFile, plugins: [babelAliasPlugin]}],
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
