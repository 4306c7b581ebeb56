import { randomUUID } from 'node:crypto';

import { describeError } from './logger';
import type { PulseResult, Relay } from './relays/relayDriver';

export interface CommandResult extends PulseResult {
  pulseId?: string;
}

/** `deadlineMs` is on the `performance.now()` clock. Never rejects. */
export type RequestPulse = (deadlineMs: number) => Promise<CommandResult>;

/** Serializes one relay's commands and merges them, since a second pulse can close a garage. */
export function createPulseCoordinator({ driver, holdMs }: Relay): RequestPulse {
  let previousCommand: Promise<unknown> = Promise.resolve();
  let lastPulse: { result: CommandResult; holdEndMs: number } | undefined;

  async function executeCommand(deadlineMs: number): Promise<CommandResult> {
    const hasTimeLeft = (): boolean => performance.now() < deadlineMs;
    if (lastPulse && performance.now() < lastPulse.holdEndMs) return lastPulse.result;
    if (!hasTimeLeft()) return { outcome: 'expired' };

    const pulseResult = await driver.pulse(hasTimeLeft).catch((error: unknown): PulseResult => ({
      outcome: 'unknown',
      detail: describeError(error),
    }));
    if (pulseResult.outcome === 'relay_error' || pulseResult.outcome === 'expired') {
      return pulseResult;
    }
    // The relay switched at some point before its reply, so the hold time starts at the reply.
    const result = { ...pulseResult, pulseId: randomUUID() };
    lastPulse = { result, holdEndMs: performance.now() + holdMs };
    return result;
  }

  return async (deadlineMs) => {
    if (performance.now() >= deadlineMs) return { outcome: 'expired' };
    const command = previousCommand.then(() => executeCommand(deadlineMs));
    previousCommand = command;
    return command;
  };
}
