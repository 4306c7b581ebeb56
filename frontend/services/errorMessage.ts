import { ApiError, NetworkError } from '@lintel/api-client';

import { i18n } from '../locales';
import errors from '../locales/en/errors';

type ErrorKey = keyof typeof errors;

function getErrorKey(error: unknown): ErrorKey {
  if (error instanceof NetworkError) return error.isTimeout ? 'request_timeout' : 'network_error';
  const code = error instanceof ApiError ? error.code : error;
  // A newer server may send a code that this build does not have.
  return typeof code === 'string' && code in errors ? (code as ErrorKey) : 'internal_error';
}

/** Translates a thrown error or an `ErrorCode`. The server's own `message` is never shown. */
export function getErrorMessage(error: unknown): string {
  const retryAfterSeconds = error instanceof ApiError ? error.details.retryAfterSeconds : undefined;
  if (retryAfterSeconds && getErrorKey(error) === 'rate_limited') {
    return i18n.t('common:rateLimited', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  return i18n.t(getErrorKey(error), { ns: 'errors' });
}
