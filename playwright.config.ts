import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './dev/stack/chromium';
import { BASE_PORT, URLS } from './e2e/stack/addresses';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  testIgnore: ['production/**', 'faults/**'],
  outputDir: `test-results/${BASE_PORT}`,
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: createLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx e2e/stack/main.ts',
    url: `${URLS.inspector}/ready`,
    // Lets repeated runs share the stack that `npm run e2e:serve` started.
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    timeout: 300_000,
  },
});
