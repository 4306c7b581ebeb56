import { startBuiltPreview } from '../../dev/stack/clients';
import { DATABASE_URL, getDatabaseName, replaceDatabase } from '../../dev/stack/dataServers';
import { assertPortsFree, getLoopbackUrl, readPortSetting } from '../../dev/stack/network';
import { startProductionStack, type ProductionStack } from '../../dev/stack/productionStack';
import { E2E_REDIS_URL } from '../stack/addresses';
import { test as base } from '../support/fixtures';
import { Mailbox } from '../support/mailbox';

export { expect } from '@playwright/test';

const PORT_VARIABLE = 'PRODUCTION_TEST_PORT';
const BASE_PORT = readPortSetting(PORT_VARIABLE, 9410);
const PREVIEW_PORT = BASE_PORT + 4;
const START_TIMEOUT_MS = 300_000;

export const test = base.extend<object, { stack: ProductionStack; previewUrl: string }>({
  stack: [
    async ({}, use) => {
      const stack = await startProductionStack({
        name: 'production',
        basePort: BASE_PORT,
        portVariable: PORT_VARIABLE,
        databaseUrl: replaceDatabase(DATABASE_URL, `${getDatabaseName(DATABASE_URL)}_deploy_test`),
        redisUrl: E2E_REDIS_URL,
        environment: { ICE_TRANSPORT_POLICY: 'relay' },
      });
      await use(stack);
      await stack.supervisor.stop();
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],
  previewUrl: [
    async ({ stack: { supervisor, publicUrl, stateDirectory } }, use) => {
      await assertPortsFree([PREVIEW_PORT], PORT_VARIABLE);
      await startBuiltPreview(supervisor, {
        apiUrl: publicUrl,
        port: PREVIEW_PORT,
        stateDirectory,
      });
      await use(getLoopbackUrl(PREVIEW_PORT));
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],
  baseURL: ({ stack }, use) => use(stack.publicUrl),
  clientUrls: ({ stack, previewUrl }, use) => use({ preview: previewUrl, panel: stack.publicUrl }),
  mailbox: ({ stack }, use) => use(new Mailbox(async () => stack.mailSink.mails)),
});
