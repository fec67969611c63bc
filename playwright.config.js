import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/browser.js';
import { findTestBrowser } from './scripts/findBrowser.js';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: { ...launchOptions, executablePath: findTestBrowser() },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  // Every test runs at a phone's size; those tagged @wide run at a desktop's too, and those tagged @desktop only there.
  projects: [
    { name: 'phone', grepInvert: /@desktop/, use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
    { name: 'desktop', grep: /@wide|@desktop/, use: { viewport: { width: 1440, height: 900 } } },
  ],
});
