import { spawn, type ChildProcess } from 'node:child_process';
import { appendFileSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { isPortListening } from './network';
import { ROOT_DIRECTORY } from './paths';
import { ServiceGroup, type Service } from './serviceGroup';
import { waitUntil } from './waitUntil';

const STOP_TIMEOUT_MS = 5_000;
const RETAINED_LINE_COUNT = 40;

export interface ProcessSpec {
  name: string;
  command: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
  /** Written to stdin. Without it, stdin stays open, because Vite exits when its stdin ends. */
  input?: string;
}

export interface SupervisorOptions {
  /** Emptied first, then receives one `<name>.log` file per process. */
  logDirectory?: string;
  onLine?: (name: string, line: string) => void;
  /** Called when a process from `start` exits without `stop` or `kill`. */
  onUnexpectedExit?: (error: Error) => void;
}

export class ManagedProcess implements Service {
  readonly exitCode: Promise<number | null>;
  isStopRequested = false;
  private readonly child: ChildProcess;
  private readonly recentLines: string[] = [];
  private hasExited = false;

  constructor(
    readonly spec: ProcessSpec,
    { logDirectory, onLine }: SupervisorOptions,
  ) {
    const logPath = logDirectory && path.join(logDirectory, `${spec.name}.log`);
    const recordLine = (line: string): void => {
      if (logPath) appendFileSync(logPath, `${line}\n`);
      this.recentLines.push(line);
      this.recentLines.splice(0, this.recentLines.length - RETAINED_LINE_COUNT);
      onLine?.(spec.name, line);
    };
    const child = spawn(spec.command, spec.args, {
      cwd: spec.cwd ?? ROOT_DIRECTORY,
      env: { ...process.env, ...spec.env },
    });
    if (spec.input !== undefined) child.stdin.end(spec.input);
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', recordLine);
    }
    child.on('error', (error) => recordLine(error.message));
    this.child = child;
    this.exitCode = new Promise((resolve) => {
      child.on('close', (code) => {
        this.hasExited = true;
        resolve(code);
      });
    });
  }

  get pid(): number | undefined {
    return this.child.pid;
  }

  createExitError(): Error {
    const reason = this.child.signalCode ?? `code ${this.child.exitCode}`;
    return new Error(`${this.spec.name} exited with ${reason}:\n${this.recentLines.join('\n')}`);
  }

  waitForPort(port: number): Promise<void> {
    return this.waitWhileRunning(`listens on port ${port}`, () => isPortListening(port));
  }

  waitForOutput(pattern: RegExp): Promise<void> {
    return this.waitWhileRunning(`prints ${pattern}`, () =>
      this.recentLines.some((line) => pattern.test(line)),
    );
  }

  /** Sends SIGTERM, then SIGKILL if the process outlives the stop timeout. */
  async stop(): Promise<void> {
    this.isStopRequested = true;
    this.child.kill('SIGTERM');
    const timer = setTimeout(() => void this.kill(), STOP_TIMEOUT_MS);
    await this.exitCode;
    clearTimeout(timer);
  }

  async kill(): Promise<void> {
    this.isStopRequested = true;
    this.child.kill('SIGKILL');
    // A surviving grandchild would keep the pipes open and so delay the close event.
    this.child.stdout?.destroy();
    this.child.stderr?.destroy();
    await this.exitCode;
  }

  private async waitWhileRunning(
    description: string,
    checkCondition: () => Promise<boolean> | boolean,
  ): Promise<void> {
    await waitUntil(`${this.spec.name} ${description}`, () => {
      if (this.hasExited) throw this.createExitError();
      return checkCondition();
    });
  }
}

/** Owns the child processes and in-process servers of one stack. */
export class Supervisor extends ServiceGroup {
  constructor(private readonly options: SupervisorOptions) {
    super();
    if (options.logDirectory) {
      rmSync(options.logDirectory, { recursive: true, force: true });
      mkdirSync(options.logDirectory, { recursive: true });
    }
  }

  /** Starts a long-running process. To restart one, pass its `spec` again. */
  start(spec: ProcessSpec): ManagedProcess {
    const child = this.add(new ManagedProcess(spec, this.options));
    void child.exitCode.then(() => {
      if (!child.isStopRequested) this.options.onUnexpectedExit?.(child.createExitError());
    });
    return child;
  }

  /** Runs a command to completion, and rejects with its last output unless it exits with 0. */
  async run(spec: ProcessSpec): Promise<void> {
    const child = this.add(new ManagedProcess(spec, { logDirectory: this.options.logDirectory }));
    if ((await child.exitCode) !== 0) throw child.createExitError();
  }
}
