import { execFileSync } from 'node:child_process';
import { chmod, chown, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOOPBACK_HOST } from '../../dev/stack/network';
import type { ProcessSpec, Supervisor } from '../../dev/stack/processes';
import { SetupError } from '../../dev/stack/setupError';
import { RestartableProcess } from './restartableProcess';

// PostgreSQL refuses to run as root, so root runs it as "nobody".
const NOBODY_USER_ID = 65_534;
const IS_ROOT = process.getuid?.() === 0;

export interface DataServers {
  postgres: RestartableProcess;
  redis: RestartableProcess;
  databaseUrl: string;
  redisUrl: string;
}

function findPostgresProgram(name: string): string {
  try {
    return path.join(execFileSync('pg_config', ['--bindir']).toString().trim(), name);
  } catch {
    throw new SetupError('Install the PostgreSQL server, with pg_config on PATH.');
  }
}

function createPostgresSpec(name: string, args: string[], cwd: string): ProcessSpec {
  const command = findPostgresProgram(name);
  if (!IS_ROOT) return { name, command, args, cwd };
  // Unlike runuser, setpriv does not fork, so SIGKILL reaches the server itself.
  const userArgs = [`--reuid=${NOBODY_USER_ID}`, `--regid=${NOBODY_USER_ID}`, '--clear-groups'];
  return { name, command: 'setpriv', args: [...userArgs, command, ...args], cwd };
}

/** Starts a new PostgreSQL cluster and an empty Redis. Stopping `supervisor` deletes both. */
export async function startDataServers(
  supervisor: Supervisor,
  ports: { postgres: number; redis: number },
): Promise<DataServers> {
  const directory = await mkdtemp(path.join(tmpdir(), 'lintel-faults-'));
  supervisor.add({ stop: () => rm(directory, { recursive: true, force: true }) });
  const clusterDirectory = path.join(directory, 'postgres');
  await mkdir(clusterDirectory);
  if (IS_ROOT) {
    await chmod(directory, 0o711);
    await chown(clusterDirectory, NOBODY_USER_ID, NOBODY_USER_ID);
  }

  const initArgs = ['-D', '.', '-U', 'lintel', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N'];
  await supervisor.run(createPostgresSpec('initdb', initArgs, clusterDirectory));
  // -F turns fsync off. A killed process loses nothing that it has passed to the kernel.
  const postgresArgs = ['-D', '.', '-h', LOOPBACK_HOST, '-p', `${ports.postgres}`, '-k', '', '-F'];
  const postgresSpec = createPostgresSpec('postgres', postgresArgs, clusterDirectory);
  const redisSpec = {
    name: 'redis',
    command: 'redis-server',
    args: ['--bind', LOOPBACK_HOST, '--port', `${ports.redis}`, '--save', ''],
    cwd: directory,
  };
  const readyPattern = /ready to accept connections/i;
  return {
    postgres: await new RestartableProcess(supervisor, postgresSpec, readyPattern).start(),
    redis: await new RestartableProcess(supervisor, redisSpec, readyPattern).start(),
    databaseUrl: `postgres://lintel@${LOOPBACK_HOST}:${ports.postgres}/postgres`,
    redisUrl: `redis://${LOOPBACK_HOST}:${ports.redis}/0`,
  };
}
