const babelAliasPlugin = require('./scripts/babelAliasPlugin');

// Packages that publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  'react-redux',
  '@reduxjs/toolkit',
  'immer',
  '@codemirror/language-data',
  'isomorphic-git',
  'detect-indent',
  'fuzzysort',
  'image-dimensions',
  'nanoid',
  'yaml',
];

const SCREEN_TESTS = [
  '<rootDir>/index.test.js',
  '<rootDir>/src/App.test.js',
  '<rootDir>/src/{common,components,hooks,navigation}/**/*.test.js',
];

const sharedConfig = {
  setupFiles: ['<rootDir>/test/setUpGlobals.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // The device runs joi's browser build, which lacks some of the Node build's rules.
  moduleNameMapper: {
    '^joi$': '<rootDir>/node_modules/joi/dist/joi-browser.min.js',
  },
  modulePathIgnorePatterns: [
    '<rootDir>/dev/samples/',
    '<rootDir>/.preview-data/',
  ],
};

const nodeBabelConfig = {
  configFile: false,
  plugins: [
    babelAliasPlugin,
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-modules-commonjs',
    '@babel/plugin-transform-dynamic-import',
  ],
};

const createScreenProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: SCREEN_TESTS,
  setupFilesAfterEnv: [
    '<rootDir>/test/setUpCleanup.js',
    '<rootDir>/test/setUpScreenTests.js',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      restoreMocks: true,
      testMatch: [
        '<rootDir>/{src,dev,test,scripts,modules}/**/*.test.js',
        // Jest does not expand <rootDir> in a negated pattern.
        ...SCREEN_TESTS.map(pattern =>
          pattern.replace('<rootDir>', `!${__dirname}`),
        ),
      ],
      transform: {'\\.[cm]?js$': ['babel-jest', nodeBabelConfig]},
      setupFilesAfterEnv: ['<rootDir>/test/setUpCleanup.js'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
