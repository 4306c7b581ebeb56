import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';
import { BASE_PORT } from '../../e2e/stack/addresses';
import { resolveFromRoot, ROOT_DIRECTORY } from '../stack/paths';

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  outputDir: resolveFromRoot('test-results', `screenshots-${BASE_PORT}`),
  workers: '100%',
  reporter: 'dot',
  globalSetup: './prepareData.ts',
  webServer: [e2eConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: ROOT_DIRECTORY })),
  projects: [
    { name: 'all', testMatch: 'capture.ts', teardown: 'sheets' },
    { name: 'sheets', testMatch: 'contactSheets.ts' },
    { name: 'docs', testMatch: 'docsImages.ts' },
  ],
});
