import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST } from './network';
import { resolveFromRoot } from './paths';
import type { ManagedProcess, ProcessSpec, Supervisor } from './processes';
import { SetupError } from './setupError';

const BACKEND_DIRECTORY = resolveFromRoot('backend');
const DEV_BACKEND_DIRECTORY = resolveFromRoot('dev/backend');
export const WORKER_READY_PATTERN = /celery@\S+ ready/;
const CELERY_ARGS = ['-m', 'celery', '--app', 'config', '--quiet'];

export interface DevEnvironmentOptions {
  settingsModule: 'lintel_dev.settings' | 'lintel_dev.e2e_settings';
  databaseUrl: string;
  redisUrl: string;
  publicUrl: string;
  smtpPort: number;
  stateDirectory: string;
}

export function createDevEnvironment(options: DevEnvironmentOptions): Record<string, string> {
  mkdirSync(options.stateDirectory, { recursive: true });
  return {
    DJANGO_SETTINGS_MODULE: options.settingsModule,
    PYTHONPATH: DEV_BACKEND_DIRECTORY,
    DATABASE_URL: options.databaseUrl,
    REDIS_URL: options.redisUrl,
    PUBLIC_URL: options.publicUrl,
    EMAIL_URL: `smtp://${LOOPBACK_HOST}:${options.smtpPort}`,
    LINTEL_STATE_DIRECTORY: options.stateDirectory,
  };
}

/** Returns the interpreter of Poetry's environment, so that signals reach Python directly. */
export function findPython(): string {
  try {
    const args = ['run', 'python', '-c', 'import django, sys; print(sys.executable)'];
    return execFileSync('poetry', args, { cwd: BACKEND_DIRECTORY, stdio: 'pipe' })
      .toString()
      .trim();
  } catch {
    throw new SetupError('The server has no Python packages. Run `poetry -C backend install`.');
  }
}

/** Starts the server's processes with one set of environment variables. */
export class Backend {
  private readonly python = findPython();

  constructor(
    private readonly supervisor: Supervisor,
    private readonly env: Record<string, string>,
  ) {}

  runCommand(command: string, args: string[] = [], input = ''): Promise<void> {
    return this.supervisor.run({
      ...this.createSpec(command, ['manage.py', command, ...args]),
      input,
    });
  }

  async startApi(
    port: number,
    { host = LOOPBACK_HOST, reload = false } = {},
  ): Promise<ManagedProcess> {
    const args = [
      ...['-m', 'uvicorn', 'lintel_dev.asgi:application', '--host', host, '--port', String(port)],
      ...['--lifespan', 'off', '--no-access-log', '--log-level', 'warning'],
      // Event streams never finish, so a graceful shutdown needs a limit.
      ...['--timeout-keep-alive', '90', '--timeout-graceful-shutdown', '1'],
      ...(reload ? ['--reload', '--reload-exclude', path.join(BACKEND_DIRECTORY, '.venv')] : []),
    ];
    const api = this.supervisor.start(this.createSpec(`api-${port}`, args));
    await api.waitForPort(port);
    return api;
  }

  async startWorker(queues = ['celery', 'push']): Promise<ManagedProcess> {
    const args = [
      ...[...CELERY_ARGS, 'worker', '--queues', queues.join(','), '--pool', 'threads'],
      ...['--loglevel', 'INFO', '--concurrency', '8'],
      ...['--without-mingle', '--without-gossip', '--without-heartbeat'],
    ];
    const worker = this.supervisor.start(this.createSpec(`worker-${queues.join('-')}`, args));
    await worker.waitForOutput(WORKER_READY_PATTERN);
    return worker;
  }

  startBeat(): ManagedProcess {
    // The in-memory scheduler leaves no state file behind.
    const args = [...CELERY_ARGS, 'beat', '--scheduler', 'celery.beat:Scheduler'];
    return this.supervisor.start(this.createSpec('beat', args));
  }

  private createSpec(name: string, args: string[]): ProcessSpec {
    const env = { PYTHONUNBUFFERED: '1', ...this.env };
    return { name, command: this.python, args, cwd: BACKEND_DIRECTORY, env };
  }
}
