const { availableParallelism } = require('node:os');
const { defineConfig } = require('@playwright/test');
const which = require('which');

const port = process.env.PORT ?? '8091';
const baseURL = `http://127.0.0.1:${port}`;

const DISABLED_FEATURES = [
  // Chromium otherwise renders its address bar's popups for every test.
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, which turns off these network features.
  'DialMediaRouteProvider',
  'MediaRouter',
  'OptimizationHints',
  'Translate',
];

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: availableParallelism(),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  projects: [
    { name: 'tests', testMatch: 'e2e/*.spec.js' },
    { name: 'layout', testMatch: 'layout/*.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.js' },
  ],
  use: {
    baseURL,
    actionTimeout: 30_000,
    timezoneId: 'America/New_York',
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [`--disable-features=${DISABLED_FEATURES.join(',')}`],
    },
  },
  webServer: {
    command: 'node dev/server.js',
    env: { PORT: port },
    url: `${baseURL}/dev/index.bundle`,
    timeout: 300_000,
  },
});
