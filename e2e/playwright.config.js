const { defineConfig } = require('@playwright/test');
const which = require('which');

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) {
  throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
}

module.exports = defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: '../test-results',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'flows', testDir: './flows', use: { locale: 'en-US' } },
    { name: 'benchmarks', testDir: './benchmarks', use: { locale: 'en-US' } },
    { name: 'screenshots-zh', testDir: './screens', use: { locale: 'zh-TW' } },
    { name: 'screenshots-en', testDir: './screens', use: { locale: 'en-US' } },
  ],
});
