import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from '../../dev/stack/chromium';

const launchOptions = createLaunchOptions();
// The browser preview has another origin than the API. Phones are not subject to CORS, so the
// production settings allow none.
launchOptions.args?.push('--disable-web-security');

export default defineConfig({
  outputDir: '../../test-results/production',
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions,
    ignoreHTTPSErrors: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
