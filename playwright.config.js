const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./e2e/support/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  outputDir: 'dist/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: getLaunchOptions(),
  },
});
