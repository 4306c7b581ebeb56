import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { ManagerConsole } from '../../e2e/production/managerConsole';
import { E2E_DATABASE_URL, E2E_REDIS_URL, URLS } from '../../e2e/stack/addresses';
import { createDevEnvironment, findPython } from '../stack/backend';
import { createLaunchOptions } from '../stack/chromium';
import { startFakeSite } from '../stack/fakeSite';
import type { SeedManifest } from '../stack/manifest';
import { resolveFromRoot } from '../stack/paths';
import { CONSOLE_SESSION_PATH, MAIL_DIRECTORY, MANIFEST_PATH, STATE_DIRECTORY } from './paths';

export function readManifest(): SeedManifest {
  return JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as SeedManifest;
}

function runCommand(...args: string[]): void {
  const environment = createDevEnvironment({
    settingsModule: 'lintel_dev.e2e_settings',
    databaseUrl: E2E_DATABASE_URL,
    redisUrl: E2E_REDIS_URL,
    publicUrl: URLS.api,
    smtpPort: 0,
    stateDirectory: STATE_DIRECTORY,
  });
  execFileSync(findPython(), ['manage.py', ...args], {
    cwd: resolveFromRoot('backend'),
    env: { ...process.env, ...environment },
  });
}

async function saveConsoleSession(password: string): Promise<void> {
  const browser = await chromium.launch(createLaunchOptions());
  const page = await browser.newPage({ baseURL: URLS.api });
  await new ManagerConsole(page).signIn('manager@example.com', password);
  await page.context().storageState({ path: CONSOLE_SESSION_PATH });
  await browser.close();
}

/** Seeds the end-to-end stack and renders the mails. Returns the function that ends the run. */
export default async function prepareData(): Promise<() => Promise<unknown>> {
  runCommand('seed', MANIFEST_PATH);
  runCommand('render_mails', MAIL_DIRECTORY);
  const { password, properties, offlineEntranceNames } = readManifest();
  await saveConsoleSession(password);
  const sites = properties.map(({ gatewayToken, entrances }) =>
    startFakeSite({
      apiUrl: URLS.api,
      gatewayToken,
      entrances: entrances.map(({ id, name }) => ({
        id,
        isOnline: !offlineEntranceNames.includes(name),
      })),
      holdMs: 0,
    }),
  );
  return () => Promise.all(sites.map((site) => site.stop()));
}
