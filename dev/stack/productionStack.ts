import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { startPushServers, type PushServers } from '../push-servers/startPushServers';
import { Backend, findPython, WORKER_READY_PATTERN } from './backend';
import { createLoopbackCertificate, type Certificate } from './certificates';
import { assertRedisReachable, recreateDatabase } from './dataServers';
import { readExampleEnvironment, readUnitSpec, type Substitutions } from './deployFiles';
import { startProxy, startTurnServer } from './edgeServers';
import { startMailSink, type MailSink } from './mailSink';
import { assertPortsFree, LOOPBACK_HOST } from './network';
import { getStateDirectory, resolveFromRoot } from './paths';
import { Supervisor, type ManagedProcess } from './processes';

export interface ProductionStackOptions {
  name: string;
  /** The stack uses this port and the next three. */
  basePort: number;
  portVariable: string;
  /** Dropped and created again. */
  databaseUrl: string;
  redisUrl: string;
  /** Overrides of deploy/lintel.env.example. */
  environment?: Record<string, string>;
}

export interface ProductionStack {
  /** Stop it to stop the whole stack. */
  supervisor: Supervisor;
  publicUrl: string;
  httpPort: number;
  stateDirectory: string;
  logDirectory: string;
  certificate: Certificate;
  backend: Backend;
  api: ManagedProcess;
  mailSink: MailSink;
  pushServers: PushServers;
}

async function startServices(
  supervisor: Supervisor,
  options: ProductionStackOptions,
  directories: { stateDirectory: string; logDirectory: string },
): Promise<ProductionStack> {
  const { basePort, databaseUrl, redisUrl } = options;
  const { stateDirectory } = directories;
  const ports = { https: basePort, http: basePort + 1, api: basePort + 2, turn: basePort + 3 };
  await assertPortsFree(Object.values(ports), options.portVariable);
  await assertRedisReachable(redisUrl);
  await recreateDatabase(databaseUrl);

  const publicUrl = `https://${LOOPBACK_HOST}:${ports.https}`;
  const certificate = await createLoopbackCertificate(path.join(stateDirectory, 'tls'));
  const mailSink = supervisor.add(await startMailSink(0));
  const pushServers = supervisor.add(await startPushServers(path.join(stateDirectory, 'push')));
  const turnSecret = randomBytes(32).toString('hex');
  const substitutions: Substitutions = [
    ['/opt/lintel/backend/.venv/bin', path.dirname(findPython())],
    ['/opt/lintel/backend', resolveFromRoot('backend')],
    ['/var/lib/lintel', stateDirectory],
    ['https://lintel.example.com', publicUrl],
    ['lintel.example.com:3478', `${LOOPBACK_HOST}:${ports.turn}`],
    [/^8000$/g, String(ports.api)],
  ];
  const env = {
    ...readExampleEnvironment(substitutions),
    ...pushServers.backendEnvironment,
    PYTHONPATH: '',
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    EMAIL_URL: `smtp://${LOOPBACK_HOST}:${mailSink.port}`,
    SECRET_KEY: randomBytes(32).toString('hex'),
    TURN_SECRET: turnSecret,
    ...options.environment,
  };
  const backend = new Backend(supervisor, env);
  const startUnit = (name: string): ManagedProcess =>
    supervisor.start({ ...readUnitSpec(name, substitutions), env });

  await Promise.all([
    supervisor.run({ name: 'build-panel', command: 'npm', args: ['run', 'build', '-w', 'panel'] }),
    backend.runCommand('migrate'),
  ]);
  const api = startUnit('lintel-api');
  startUnit('lintel-beat');
  await Promise.all([
    api.waitForOutput(/Uvicorn running/),
    startUnit('lintel-worker').waitForOutput(WORKER_READY_PATTERN),
    startUnit('lintel-push-worker').waitForOutput(WORKER_READY_PATTERN),
    startProxy(supervisor, { ...directories, certificate, ports }),
    startTurnServer(supervisor, { stateDirectory, port: ports.turn, secret: turnSecret }),
  ]);
  await api.waitForPort(ports.api);

  const services = { supervisor, backend, api, mailSink, pushServers };
  return { ...services, ...directories, publicUrl, httpPort: ports.http, certificate };
}

/** Runs the files of deploy/ on loopback, from an empty database. The server loads nothing of dev/. */
export async function startProductionStack(
  options: ProductionStackOptions,
): Promise<ProductionStack> {
  const stateDirectory = getStateDirectory(`${options.name}-${options.basePort}`);
  const logDirectory = path.join(stateDirectory, 'logs');
  await rm(stateDirectory, { recursive: true, force: true });
  const supervisor = new Supervisor({ logDirectory, onUnexpectedExit: console.error });
  try {
    return await startServices(supervisor, options, { stateDirectory, logDirectory });
  } catch (error) {
    await supervisor.stop();
    throw error;
  }
}
