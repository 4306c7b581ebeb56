import type { ManagedProcess, ProcessSpec, Supervisor } from '../../dev/stack/processes';

export class RestartableProcess {
  private child?: ManagedProcess;

  constructor(
    private readonly supervisor: Supervisor,
    private readonly spec: ProcessSpec,
    private readonly readyPattern?: RegExp,
  ) {}

  async start(): Promise<this> {
    this.child = this.supervisor.start(this.spec);
    if (this.readyPattern) await this.child.waitForOutput(this.readyPattern);
    return this;
  }

  async kill(): Promise<void> {
    await this.child?.kill();
  }
}
