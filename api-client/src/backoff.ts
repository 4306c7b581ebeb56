const INITIAL_DELAY_MS = 500;
export const MAX_BACKOFF_DELAY_MS = 10_000;

/** Exponential, with jitter so that clients do not return together after a server restart. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_BACKOFF_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
  return ceilingMs * (0.5 + Math.random() / 2);
}
