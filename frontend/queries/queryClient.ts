import { ApiError, NetworkError } from '@lintel/api-client';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { setServerReachable, useConnectionStore } from '../stores/connection';

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 500;

function recordError(error: Error): void {
  if (error instanceof NetworkError) setServerReachable(false);
  if (error instanceof ApiError) setServerReachable(true);
}

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTransient =
    (error instanceof NetworkError && !error.isTimeout) ||
    (error instanceof ApiError && error.status >= 500);
  return isTransient && failureCount === 0 && useConnectionStore.getState().hasNetwork;
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: recordError,
    onSuccess: (_data, query) => !query.meta?.isLocal && setServerReachable(true),
  }),
  mutationCache: new MutationCache({
    onError: (error) => error instanceof NetworkError && !error.isTimeout && recordError(error),
  }),
  // With networkMode 'always' a request fails while offline. The default would queue it.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: STALE_TIME_MS,
      // Garbage collection would also remove the query from the offline cache.
      gcTime: Infinity,
      retry: shouldRetryQuery,
      retryDelay: RETRY_DELAY_MS,
    },
    mutations: { networkMode: 'always', retry: false },
  },
});
