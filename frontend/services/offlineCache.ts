import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { queryClient } from '../queries/queryClient';
import { getServices } from './appServices';

const CACHED_RESOURCES = ['me', 'memberships', 'entrances', 'history', 'passes', 'household'];
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// Every restored page is refetched in sequence at launch.
const MAX_PAGE_COUNT = 2;
/** Change this when a cached response changes its shape. */
const CACHE_VERSION = '1';

let stopPersisting: (() => void) | undefined;

function getCacheKey(userId: string): string {
  return `lintel.cache.${userId}`;
}

// The default rule drops a query whose refetch failed, which would empty the cache while offline.
function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  return (
    CACHED_RESOURCES.includes(String(queryKey[0])) &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < MAX_AGE_MS
  );
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, isInvalidated: true },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores the account's queries, then saves each change. A storage error leaves it empty. */
export async function openOfflineCache(userId: string): Promise<void> {
  const storage = getServices().cacheStorage;
  let isOpen = true;
  const options = {
    queryClient,
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery, serializeData: truncatePages },
    persister: createAsyncStoragePersister({
      key: getCacheKey(userId),
      serialize: serializeClient,
      storage: {
        getItem: (key) => storage.getItem(key),
        removeItem: (key) => storage.removeItem(key),
        // Writes are throttled, so one can still be due after sign-out.
        setItem: (key, value) => (isOpen ? storage.setItem(key, value) : undefined),
      },
    }),
  };

  await persistQueryClientRestore(options).catch((error: unknown) =>
    console.warn('Offline cache restore failed', error),
  );
  const unsubscribe = persistQueryClientSubscribe(options);
  stopPersisting = () => {
    isOpen = false;
    unsubscribe();
  };
}

/** Stops saving and deletes the account's cache. */
export async function closeOfflineCache(userId: string): Promise<void> {
  stopPersisting?.();
  await getServices().cacheStorage.removeItem(getCacheKey(userId));
}
