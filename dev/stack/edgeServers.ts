import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Certificate } from './certificates';
import { readDeployFile } from './deployFiles';
import { LOOPBACK_HOST } from './network';
import type { Supervisor } from './processes';

const NGINX_TEMP_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

export interface ProxyOptions {
  stateDirectory: string;
  logDirectory: string;
  certificate: Certificate;
  ports: { api: number; http: number; https: number };
}

/** Runs nginx on loopback with deploy/nginx.conf. */
export async function startProxy(supervisor: Supervisor, options: ProxyOptions): Promise<void> {
  const { stateDirectory, logDirectory, certificate, ports } = options;
  const siteConfig = readDeployFile('nginx.conf', [
    [/^ *listen \[::\].*\n/gm, ''],
    ['127.0.0.1:8000', `${LOOPBACK_HOST}:${ports.api}`],
    ['listen 80;', `listen ${LOOPBACK_HOST}:${ports.http};`],
    ['listen 443 ', `listen ${LOOPBACK_HOST}:${ports.https} `],
    ['/etc/letsencrypt/live/lintel.example.com', path.dirname(certificate.keyPath)],
    ['/var/log/nginx', logDirectory],
    ['https://lintel.example.com', `https://${LOOPBACK_HOST}:${ports.https}`],
    ['lintel.example.com', LOOPBACK_HOST],
  ]);
  const configPath = path.join(stateDirectory, 'nginx.conf');
  const mainConfig = [
    // Without a master process, nginx keeps this user and can write to the state directory.
    'daemon off; master_process off; pid nginx.pid;',
    'events { worker_connections 30000; }',
    'http {',
    ...NGINX_TEMP_PATHS.map((name) => `${name}_temp_path nginx-${name};`),
    siteConfig,
    '}',
  ];
  await writeFile(configPath, mainConfig.join('\n'));
  const args = ['-p', stateDirectory, '-c', configPath, '-e', 'stderr'];
  await supervisor.start({ name: 'nginx', command: 'nginx', args }).waitForPort(ports.https);
}

export interface TurnOptions {
  stateDirectory: string;
  port: number;
  secret: string;
}

/** Runs coturn on loopback with deploy/turnserver.conf. */
export async function startTurnServer(supervisor: Supervisor, options: TurnOptions): Promise<void> {
  const { stateDirectory, port, secret } = options;
  const config = readDeployFile('turnserver.conf', [
    ['203.0.113.10', LOOPBACK_HOST],
    ['listening-port=3478', `listening-port=${port}`],
    [/^syslog$/gm, 'log-file=stdout'],
  ]);
  const configPath = path.join(stateDirectory, 'turnserver.conf');
  await writeFile(configPath, `${config}static-auth-secret=${secret}\n`);
  const args = [
    ...['-c', configPath, '--pidfile', path.join(stateDirectory, 'turnserver.pid')],
    ...['--userdb', path.join(stateDirectory, 'turndb')],
    // Both peers' relayed addresses are this server's own, which here is loopback.
    ...['--allow-loopback-peers', `--allowed-peer-ip=${LOOPBACK_HOST}`],
  ];
  await supervisor.start({ name: 'coturn', command: 'turnserver', args }).waitForPort(port);
}
