const {defineConfig} = require('@playwright/test');
const endToEndConfig = require('../../playwright.config');

module.exports = defineConfig({
  ...endToEndConfig,
  testDir: '.',
  globalSetup: '../e2e/globalSetup.js',
  outputDir: '../../test-results/screens',
  timeout: 600_000,
});
