import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

export async function waitUntil(
  description: string,
  checkCondition: () => Promise<boolean> | boolean,
  timeoutMs = 120_000,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (performance.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
