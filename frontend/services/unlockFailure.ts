import { type ErrorCode, NetworkError, type Schemas } from '@lintel/api-client';

type UnlockEvent = Schemas['UnlockEvent'];

const RESULT_CODES: Record<string, ErrorCode> = {
  denied: 'not_granted',
  offline: 'entrance_offline',
};

/** Returns the reason why the entrance did not open, or null when it did. */
export function getUnlockFailure({ result, messageKey }: UnlockEvent): ErrorCode | null {
  if (result === 'ok') return null;
  return messageKey ?? RESULT_CODES[result] ?? 'entrance_timeout';
}

/** Reports an unlock request that timed out as the entrance's timeout. Other errors are unchanged. */
export function mapUnlockError(error: unknown): unknown {
  return error instanceof NetworkError && error.isTimeout ? 'entrance_timeout' : error;
}
