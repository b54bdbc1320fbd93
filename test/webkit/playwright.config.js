const {defineConfig} = require('@playwright/test');

// iPad runs WebKit. These tests use Playwright's runner only; WebKitWebDriver drives the browser.
module.exports = defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../../test-results/webkit',
  forbidOnly: true,
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
});
