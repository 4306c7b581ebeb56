import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { Backend, createDevEnvironment } from '../stack/backend';
import {
  createPanelServerSpec,
  createPhoneServerSpec,
  createPreviewServerSpec,
} from '../stack/clients';
import {
  assertRedisReachable,
  createDatabaseIfMissing,
  DATABASE_URL,
  getDatabaseName,
  recreateDatabase,
  REDIS_URL,
} from '../stack/dataServers';
import { startFakeSite, type FakeRelay } from '../stack/fakeSite';
import { startMailSink } from '../stack/mailSink';
import type { SeedManifest } from '../stack/manifest';
import { assertPortsFree, getLoopbackUrl, LOOPBACK_HOST } from '../stack/network';
import { getStateDirectory } from '../stack/paths';
import type { Supervisor } from '../stack/processes';
import { runUntilSignal } from '../stack/runUntilSignal';
import { startDevPage } from './devPage';
import { parseDevOptions, PORT_VARIABLE, type DevOptions } from './options';
import { createOverview, RELAY_HOLD_MS, type Overview } from './overview';

function getPublicUrl({ lanHost, ports }: DevOptions): string {
  return `http://${lanHost ?? LOOPBACK_HOST}:${ports.api}`;
}

async function startClients(supervisor: Supervisor, options: DevOptions): Promise<void> {
  const { clients, ports } = options;
  const specs = {
    preview: createPreviewServerSpec(getLoopbackUrl(ports.api), ports.preview),
    panel: createPanelServerSpec(getLoopbackUrl(ports.api), ports.panel),
    phone: createPhoneServerSpec(getPublicUrl(options), ports.phone),
  };
  await Promise.all(clients.map((name) => supervisor.start(specs[name]).waitForPort(ports[name])));
}

async function startServer(supervisor: Supervisor, options: DevOptions): Promise<SeedManifest> {
  const { lanHost, ports } = options;
  const stateDirectory = getStateDirectory(getDatabaseName(DATABASE_URL));
  const environment = createDevEnvironment({
    settingsModule: 'lintel_dev.settings',
    databaseUrl: DATABASE_URL,
    redisUrl: REDIS_URL,
    publicUrl: getPublicUrl(options),
    smtpPort: ports.smtp,
    stateDirectory,
  });
  const backend = new Backend(supervisor, {
    ...environment,
    LINTEL_PANEL_URL: `${getLoopbackUrl(ports.panel)}/panel/`,
  });
  const manifestPath = path.join(stateDirectory, 'seed.json');

  await backend.runCommand('migrate');
  await backend.runCommand('seed', [manifestPath]);
  const apiOptions = { host: lanHost ? '0.0.0.0' : LOOPBACK_HOST, reload: options.shouldReload };
  backend.startBeat();
  await Promise.all([backend.startWorker(), backend.startApi(ports.api, apiOptions)]);
  return JSON.parse(await readFile(manifestPath, 'utf8')) as SeedManifest;
}

function startGateways(
  supervisor: Supervisor,
  apiUrl: string,
  { properties, offlineEntranceNames }: SeedManifest,
): Map<string, FakeRelay> {
  const sites = properties.map(({ gatewayToken, entrances }) =>
    supervisor.add(
      startFakeSite({
        apiUrl,
        gatewayToken,
        holdMs: RELAY_HOLD_MS,
        entrances: entrances.map(({ id, name }) => ({
          id,
          isOnline: !offlineEntranceNames.includes(name),
        })),
      }),
    ),
  );
  return new Map(sites.flatMap(({ relays }) => [...relays]));
}

function printSummary(options: DevOptions, { links, logins, password }: Overview): void {
  const { clients, lanHost, ports } = options;
  const metroUrl = `http://${lanHost ?? LOOPBACK_HOST}:${ports.phone}`;
  const addresses = [
    { label: 'Start here', url: `${getLoopbackUrl(ports.page)} (sign-in codes, doors, links)` },
    ...links,
    { label: 'API', url: `${getPublicUrl(options)}/api/v1` },
    ...(clients.includes('phone') ? [{ label: 'Phone (Metro)', url: metroUrl }] : []),
  ];
  console.log('\nLintel is running. Ctrl-C stops everything.\n');
  for (const { label, url } of addresses) console.log(`  ${label.padEnd(15)}${url}`);
  console.log(`\nTest logins, by code or with the password ${password}:\n`);
  for (const { email, description } of logins) console.log(`  ${email.padEnd(23)}${description}`);
  console.log();
}

async function startDevStack(supervisor: Supervisor): Promise<void> {
  const options = parseDevOptions(process.argv.slice(2));
  const { clients, ports } = options;
  const usedPorts = [ports.api, ports.page, ports.smtp, ...clients.map((name) => ports[name])];
  await assertPortsFree(usedPorts, PORT_VARIABLE);
  await assertRedisReachable(REDIS_URL);
  await (options.shouldReset ? recreateDatabase : createDatabaseIfMissing)(DATABASE_URL);

  console.log(`Migrating and seeding the database ${getDatabaseName(DATABASE_URL)}...`);
  const mailSink = supervisor.add(await startMailSink(ports.smtp));
  const [manifest] = await Promise.all([
    startServer(supervisor, options),
    startClients(supervisor, options),
  ]);
  const relays = startGateways(supervisor, getLoopbackUrl(ports.api), manifest);
  const getOverview = (): Overview => createOverview(options, manifest, relays);
  supervisor.add(await startDevPage(ports.page, mailSink, getOverview));
  printSummary(options, getOverview());
}

runUntilSignal(
  {
    onLine: (name, line) => line.trim() && console.log(`[${name}] ${line}`),
  },
  startDevStack,
);
