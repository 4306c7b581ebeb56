import { NetworkError } from '@lintel/api-client';

/** Reports an unlock request that timed out as the entrance's timeout. Other errors are unchanged. */
export function mapUnlockError(error: unknown): unknown {
  return error instanceof NetworkError && error.isTimeout ? 'entrance_timeout' : error;
}
