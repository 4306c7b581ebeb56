import type { ErrorCode } from './types';

export interface ErrorDetails {
  fields?: Record<string, { code: string; message: string }[]>;
  retryAfterSeconds?: number;
  limit?: number;
  [key: string]: unknown;
}

/** The server answered with an error status. `code` is the translation key. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(status: number, code: ErrorCode, details: ErrorDetails = {}, message?: string) {
    super(message ?? `Request failed with status ${status} and code ${code}`);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** No complete response arrived, so the server may or may not have processed the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly isTimeout: boolean;

  constructor(isTimeout: boolean, cause?: unknown) {
    super(isTimeout ? 'Request timed out' : 'Request failed without a response', { cause });
    this.isTimeout = isTimeout;
  }
}

interface ErrorBody {
  error?: { code?: ErrorCode; message?: string; details?: ErrorDetails };
}

/** A reverse proxy sends these statuses with a body of its own. */
const PROXY_ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  401: 'unauthenticated',
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'service_unavailable',
};

export function createApiError(status: number, body: unknown): ApiError {
  const error = (body as ErrorBody | null | undefined)?.error;
  const code = error?.code ?? PROXY_ERROR_CODES[status] ?? 'internal_error';
  return new ApiError(status, code, error?.details ?? {}, error?.message);
}
