import type { ErrorCode, Schemas } from './types';

type UnlockOutcome = Pick<Schemas['UnlockEvent'], 'result' | 'messageKey'>;

const DEFAULT_CODES = {
  denied: 'not_granted',
  offline: 'entrance_offline',
  timeout: 'entrance_timeout',
} as const;

/** Returns the reason why the entrance did not open, or null when it did. */
export function getUnlockFailure({ result, messageKey }: UnlockOutcome): ErrorCode | null {
  return result === 'ok' ? null : (messageKey ?? DEFAULT_CODES[result]);
}
