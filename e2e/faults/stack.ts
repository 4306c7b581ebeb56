import { randomBytes } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import type { PushLog } from '../../dev/push-servers/pushServer';
import { startPushServers } from '../../dev/push-servers/startPushServers';
import { Backend, findPython, WORKER_READY_PATTERN } from '../../dev/stack/backend';
import { createLoopbackCertificate, type Certificate } from '../../dev/stack/certificates';
import {
  readExampleEnvironment,
  readUnitSpec,
  type Substitutions,
} from '../../dev/stack/deployFiles';
import { startProxy } from '../../dev/stack/edgeServers';
import { startMailSink, type MailSink } from '../../dev/stack/mailSink';
import { assertPortsFree, LOOPBACK_HOST, readPortSetting } from '../../dev/stack/network';
import { getStateDirectory, resolveFromRoot } from '../../dev/stack/paths';
import { Supervisor } from '../../dev/stack/processes';
import type { ServiceGroup } from '../../dev/stack/serviceGroup';
import { startDataServers, type DataServers } from './dataServers';
import { RestartableProcess } from './restartableProcess';
import type { SiteManifest } from './site';
import { TcpProxy } from './tcpProxy';

const BASE_PORT = readPortSetting('FAULTS_PORT', 8700);
const PORTS = {
  https: BASE_PORT,
  http: BASE_PORT + 1,
  api: BASE_PORT + 2,
  firstApi: BASE_PORT + 3,
  secondApi: BASE_PORT + 4,
  gatewayLink: BASE_PORT + 5,
  postgres: BASE_PORT + 6,
  redis: BASE_PORT + 7,
};
const STATE_DIRECTORY = getStateDirectory(`faults-${BASE_PORT}`);
export const LOG_DIRECTORY = path.join(STATE_DIRECTORY, 'logs');
export const PUBLIC_URL = `https://${LOOPBACK_HOST}:${PORTS.https}`;
export const GATEWAY_LINK_URL = `https://${LOOPBACK_HOST}:${PORTS.gatewayLink}`;

// The workload sends one building's traffic of several days in two minutes.
const RAISED_RATE_LIMITS = { call_unit: '10000/minute', entry_panel: '10000/minute' };

export interface FaultStack extends DataServers {
  firstApi: RestartableProcess;
  secondApi: RestartableProcess;
  /** Both workers and beat. */
  jobProcesses: RestartableProcess[];
  gatewayLink: TcpProxy;
  certificate: Certificate;
  mailSink: MailSink;
  pushLog: PushLog;
  manifest: SiteManifest;
}

async function seedSite(
  supervisor: Supervisor,
  env: Record<string, string>,
): Promise<SiteManifest> {
  const manifestPath = path.join(STATE_DIRECTORY, 'site.json');
  const backend = new Backend(supervisor, {
    ...env,
    PYTHONPATH: [__dirname, resolveFromRoot('dev/backend')].join(path.delimiter),
  });
  await backend.runCommand('migrate');
  const source = `import seed_site; seed_site.write_manifest(${JSON.stringify(manifestPath)})`;
  await backend.runCommand('shell', ['--no-imports', '--command', source]);
  return JSON.parse(await readFile(manifestPath, 'utf8')) as SiteManifest;
}

/** Runs the files of deploy/ with two API processes, on data servers of their own. */
export async function startFaultStack(
  services: ServiceGroup,
  onUnexpectedExit: (error: Error) => void,
): Promise<FaultStack> {
  await assertPortsFree(Object.values(PORTS), 'FAULTS_PORT');
  await rm(STATE_DIRECTORY, { recursive: true, force: true });
  // With two supervisors the data servers stop last, whatever was restarted.
  const createSupervisor = (logDirectory: string): Supervisor =>
    services.add(new Supervisor({ logDirectory, onUnexpectedExit }));
  const dataSupervisor = createSupervisor(path.join(LOG_DIRECTORY, 'data'));
  const logDirectory = path.join(LOG_DIRECTORY, 'server');
  const supervisor = createSupervisor(logDirectory);

  const dataServers = await startDataServers(dataSupervisor, PORTS);
  const certificate = await createLoopbackCertificate(path.join(STATE_DIRECTORY, 'tls'));
  const mailSink = supervisor.add(await startMailSink(0));
  const pushServers = supervisor.add(await startPushServers(path.join(STATE_DIRECTORY, 'push')));
  const substitutions: Substitutions = [
    ['/opt/lintel/backend/.venv/bin', path.dirname(findPython())],
    ['/opt/lintel/backend', resolveFromRoot('backend')],
    ['/var/lib/lintel', STATE_DIRECTORY],
    ['https://lintel.example.com', PUBLIC_URL],
    ['lintel.example.com', LOOPBACK_HOST],
  ];
  const env = {
    ...readExampleEnvironment(substitutions),
    ...pushServers.backendEnvironment,
    PYTHONPATH: '',
    WEB_CONCURRENCY: '1',
    DATABASE_URL: dataServers.databaseUrl,
    REDIS_URL: dataServers.redisUrl,
    EMAIL_URL: `smtp://${LOOPBACK_HOST}:${mailSink.port}`,
    SECRET_KEY: randomBytes(32).toString('hex'),
    TURN_SECRET: randomBytes(32).toString('hex'),
    RATE_LIMITS: JSON.stringify(RAISED_RATE_LIMITS),
  };
  const manifest = await seedSite(supervisor, env);

  function startApi(port: number): Promise<RestartableProcess> {
    const unit = readUnitSpec('lintel-api', [...substitutions, [/^8000$/g, `${port}`]]);
    const spec = { ...unit, name: `${unit.name}-${port}`, env };
    return new RestartableProcess(supervisor, spec, /Uvicorn running/).start();
  }

  function startUnit(name: string, readyPattern?: RegExp): Promise<RestartableProcess> {
    const spec = { ...readUnitSpec(name, substitutions), env };
    return new RestartableProcess(supervisor, spec, readyPattern).start();
  }

  const [firstApi, secondApi, ...jobProcesses] = await Promise.all([
    startApi(PORTS.firstApi),
    startApi(PORTS.secondApi),
    startUnit('lintel-worker', WORKER_READY_PATTERN),
    startUnit('lintel-push-worker', WORKER_READY_PATTERN),
    startUnit('lintel-beat'),
  ]);
  // Replaces the listening socket that uvicorn's workers share, so that each can be killed alone.
  services.add(await new TcpProxy([PORTS.firstApi, PORTS.secondApi]).listen(PORTS.api));
  const proxyOptions = { stateDirectory: STATE_DIRECTORY, logDirectory, certificate, ports: PORTS };
  await startProxy(supervisor, proxyOptions);
  const gatewayLink = services.add(await new TcpProxy([PORTS.https]).listen(PORTS.gatewayLink));

  const processes = { ...dataServers, firstApi, secondApi, jobProcesses };
  return { ...processes, gatewayLink, certificate, mailSink, pushLog: pushServers.log, manifest };
}
