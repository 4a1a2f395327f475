import { defineConfig } from '@playwright/test';
import { launchOptions } from './browser';

export default defineConfig({
  testDir: 'specs',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    // Far from every railway in the tests, so that a time in the device's zone shows up as wrong.
    timezoneId: 'Asia/Singapore',
    // A region with the 24-hour clock. The 12-hour clock has tests of its own.
    locale: 'en-GB',
  },
});
