import { Supervisor, type SupervisorOptions } from './processes';
import { SetupError } from './setupError';

/** Runs a stack until SIGINT, SIGTERM, SIGHUP or the first failure, then stops all of it. */
export function runUntilSignal(
  options: Omit<SupervisorOptions, 'onUnexpectedExit'>,
  startStack: (supervisor: Supervisor) => Promise<void>,
): void {
  let isStopping = false;

  function stopStack(error?: unknown): void {
    if (isStopping) return;
    isStopping = true;
    if (error) console.error(error instanceof SetupError ? error.message : error);
    void supervisor.stop().finally(() => process.exit(error ? 1 : 0));
  }

  const supervisor = new Supervisor({
    ...options,
    onLine: (name, line) => {
      if (!isStopping) options.onLine?.(name, line);
    },
    onUnexpectedExit: (error) => stopStack(error.message),
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopStack());
  process.on('uncaughtException', stopStack);
  startStack(supervisor).catch(stopStack);
}
