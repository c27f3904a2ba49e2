import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS, findChromium } from './test/support/chromium';

// A test's page lives for a few seconds, so V8's optimizing compilers cost more time than they save.
const SHORT_LIVED_PAGE_FLAGS =
  '--js-flags=--no-turbofan --no-maglev --single-threaded-gc --min-semi-space-size=32';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/support/globalSetup.ts',
  fullyParallel: true,
  // A test often waits for an animation or the database, so three workers fill two cores.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [...CHROMIUM_ARGS, SHORT_LIVED_PAGE_FLAGS],
    },
  },
});
