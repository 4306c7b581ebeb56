import path from 'node:path';

import { startPushServers } from '../../dev/push-servers/startPushServers';
import { Backend, createDevEnvironment } from '../../dev/stack/backend';
import { startBuiltPanel, startBuiltPreview } from '../../dev/stack/clients';
import { assertRedisReachable, recreateDatabase } from '../../dev/stack/dataServers';
import { sendJson, startHttpServer } from '../../dev/stack/httpServer';
import { startMailSink } from '../../dev/stack/mailSink';
import { assertPortsFree } from '../../dev/stack/network';
import { getStateDirectory } from '../../dev/stack/paths';
import type { Supervisor } from '../../dev/stack/processes';
import { runUntilSignal } from '../../dev/stack/runUntilSignal';
import {
  BASE_PORT,
  E2E_DATABASE_URL,
  E2E_REDIS_URL,
  PORT_VARIABLE,
  PORTS,
  URLS,
} from './addresses';

const stateDirectory = getStateDirectory(`e2e-${BASE_PORT}`);
const logDirectory = path.join(stateDirectory, 'logs');

async function startE2eStack(supervisor: Supervisor): Promise<void> {
  await assertPortsFree(Object.values(PORTS), PORT_VARIABLE);
  await assertRedisReachable(E2E_REDIS_URL);
  await recreateDatabase(E2E_DATABASE_URL);

  const mailSink = supervisor.add(await startMailSink(0));
  const pushServers = supervisor.add(await startPushServers(path.join(stateDirectory, 'push')));
  const backend = new Backend(supervisor, {
    ...pushServers.backendEnvironment,
    ...createDevEnvironment({
      settingsModule: 'lintel_dev.e2e_settings',
      databaseUrl: E2E_DATABASE_URL,
      redisUrl: E2E_REDIS_URL,
      publicUrl: URLS.api,
      smtpPort: mailSink.port,
      stateDirectory,
    }),
  });

  async function startServer(): Promise<void> {
    await backend.runCommand('migrate');
    backend.startBeat();
    await Promise.all([backend.startWorker(), backend.startApi(PORTS.api)]);
  }

  const clientOptions = { apiUrl: URLS.api, stateDirectory };
  await Promise.all([
    startServer(),
    startBuiltPreview(supervisor, { ...clientOptions, port: PORTS.preview }),
    startBuiltPanel(supervisor, { ...clientOptions, port: PORTS.panel }),
  ]);

  // Tests run in other processes and read the fakes through this server. It starts last, so
  // Playwright also takes its first reply as the sign that the stack is ready.
  const resources: Record<string, unknown> = {
    '/mails': mailSink.mails,
    '/pushes': pushServers.log,
  };
  supervisor.add(
    await startHttpServer(PORTS.inspector, (request, response) =>
      sendJson(response, resources[request.url ?? ''] ?? {}),
    ),
  );
  console.log(`The end-to-end stack is ready at ${URLS.api}. Logs: ${logDirectory}`);
}

runUntilSignal({ logDirectory }, startE2eStack);
