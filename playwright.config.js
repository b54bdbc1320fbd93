const os = require('node:os');
const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./scripts/findChromium');

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.js',
  globalSetup: './test/e2e/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(2, Math.floor(os.availableParallelism() * 0.75)),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: {executablePath: findChromium()},
  },
  // A test tagged @phone or @tablet runs at that size only.
  projects: [
    {
      name: 'phone',
      grepInvert: /@tablet/,
      use: {viewport: {width: 390, height: 844}},
    },
    {
      name: 'tablet',
      grepInvert: /@phone/,
      use: {viewport: {width: 1194, height: 834}},
    },
  ],
});
