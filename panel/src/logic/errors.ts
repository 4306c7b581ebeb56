import { ApiError, type ErrorCode, getBackoffDelayMs } from '@lintel/api-client';

const MAX_ATTEMPT_COUNT = 4;

export type FailureCode = ErrorCode | 'network_error';

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'network_error';
}

/** For idempotent requests only. A 4xx response is final. */
export async function retryRequest<Data>(sendRequest: () => Promise<Data>): Promise<Data> {
  for (let failureCount = 0; ; failureCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      const isRefused = error instanceof ApiError && error.status < 500;
      if (isRefused || failureCount + 1 === MAX_ATTEMPT_COUNT) throw error;
      await new Promise((resolve) => setTimeout(resolve, getBackoffDelayMs(failureCount)));
    }
  }
}
