const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

module.exports = defineConfig(baseConfig, {
  testDir: '.',
  testIgnore: [],
  outputDir: '../../dist/screenshot-results',
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
});
