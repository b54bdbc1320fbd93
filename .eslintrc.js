const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/*', 'test/*', 'node:*', 'react-native-web', 'react-dom'],
  message: 'Application code runs on a device, without development tooling.',
};

const DEVICE_IMPORTS = {
  group: [
    'expo',
    'expo-*',
    '@dr.pogodin/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-keychain',
    'react-native-share',
    'react-native-webview',
    '**/modules/*',
  ],
  message:
    'index.js imports device libraries and passes them to createServices.',
};

const UI_IMPORTS = {
  group: [
    'react',
    'react-native',
    'components/*',
    'common/*',
    'navigation/*',
    '!navigation/routes',
    'hooks/*',
  ],
  message: 'Imports point from components to store to services.',
};

const STORE_IMPORTS = {
  group: ['store/*', '@reduxjs/toolkit', 'react-redux', 'redux-saga'],
  message: 'Imports point from components to store to services.',
};

const SCREEN_IMPORTS = {
  group: ['components/*', 'navigation/*'],
  message: 'Shared controls do not depend on screens.',
};

const restrictImports = (files, patterns) => ({
  files,
  excludedFiles: ['*.test.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      {patterns: [DEVELOPMENT_IMPORTS, DEVICE_IMPORTS, ...patterns]},
    ],
  },
});

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'crypto',
      'WebAssembly',
      'Iterator',
      'document',
      'window',
    ].map(name => ({name, message: HERMES_MESSAGE})),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      {property: 'toSorted'},
      {object: 'Object', property: 'groupBy'},
      {object: 'Map', property: 'groupBy'},
      {object: 'Array', property: 'fromAsync'},
      {object: 'Intl', property: 'RelativeTimeFormat'},
      {object: 'Intl', property: 'PluralRules'},
      {object: 'Intl', property: 'ListFormat'},
      {object: 'Intl', property: 'Segmenter'},
      // React Native's AbortSignal polyfill has none of these.
      {property: 'throwIfAborted'},
      {object: 'AbortSignal', property: 'any'},
      {object: 'AbortSignal', property: 'timeout'},
    ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
  ],
  'no-restricted-syntax': [
    'error',
    {selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE},
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|some|every|find|forEach|reduce|toArray)$/]' +
        '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
        '[object.callee.object.name!="Object"]',
      message:
        'Hermes has no iterator helpers; spread the iterator into an array.',
    },
  ],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  globals: {
    TextDecoder: 'readonly',
    TextEncoder: 'readonly',
    structuredClone: 'readonly',
  },
  ignorePatterns: ['build/', 'generated/', '/dev/samples/', '**/fixtures/'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-bitwise': 'off',
    'no-div-regex': 'off',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
  },
  overrides: [
    restrictImports(['src/**'], []),
    restrictImports(['src/common/**'], [SCREEN_IMPORTS, STORE_IMPORTS]),
    restrictImports(['src/store/**'], [UI_IMPORTS]),
    restrictImports(
      ['src/{services,http,languages,utils,webviews}/**'],
      [UI_IMPORTS, STORE_IMPORTS],
    ),
    {
      files: ['src/**'],
      excludedFiles: ['src/webviews/**', '*.test.js'],
      rules: hermesRules,
    },
    {
      files: ['src/webviews/**', 'dev/**', 'test/**', 'bench/**'],
      env: {browser: true},
    },
    {
      files: ['*.test.js', '*.config.js', '{dev,test,bench,scripts}/**'],
      env: {node: true},
    },
    {files: ['test/**'], env: {jest: true}},
  ],
};
