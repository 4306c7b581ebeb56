import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

type Falsy = false | null | undefined;

/** Polls `getValue`, and resolves to its first truthy result. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | Falsy> | Value | Falsy,
  timeoutMs = 120_000,
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (performance.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
