import { type Schemas, unwrapResponse } from '@lintel/api-client';
import {
  type InfiniteData,
  infiniteQueryOptions,
  queryOptions,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getApi } from '../services/api';
import { extendFirstPage } from '../services/historyPages';
import { queryClient } from './queryClient';

type HistoryPage = Schemas['HistoryPage'];

export interface HistoryFilter {
  type?: Schemas['HistoryType'];
  propertyId?: string;
  passId?: string;
}

interface HistoryScope {
  filter: HistoryFilter;
  /** Part of each key, so that no page outlives the access that it was loaded with. */
  membershipIds: string[];
}

// Below the hour for which a snapshot URL is valid at least.
const OLDER_PAGE_LIFETIME_MS = 30 * 60_000;
const ENTRY_LIFETIME_MS = 60_000;

function fetchPage(
  query: HistoryFilter & { cursor?: string },
  signal: AbortSignal,
): Promise<HistoryPage> {
  return unwrapResponse(getApi().GET('/api/v1/history', { params: { query }, signal }));
}

/** The key is outside `['history']`, so a live event does not invalidate these pages. */
function getOlderPageQuery(scope: HistoryScope, cursor: string) {
  return queryOptions({
    queryKey: ['olderHistoryPage', scope, cursor],
    queryFn: ({ signal }) => fetchPage({ ...scope.filter, cursor }, signal),
    staleTime: OLDER_PAGE_LIFETIME_MS,
    gcTime: OLDER_PAGE_LIFETIME_MS,
    retry: false,
  });
}

function hasFreshOlderPage(scope: HistoryScope, cursor: string | null): boolean {
  if (!cursor) return false;
  const { queryKey } = getOlderPageQuery(scope, cursor);
  const query = queryClient.getQueryCache().find({ queryKey });
  return query !== undefined && !query.isStaleByTime(OLDER_PAGE_LIFETIME_MS);
}

/**
 * A refetch runs `queryFn` for every loaded page. The first page keeps its cursor by growing,
 * so the older pages come from the cache and a live event costs one request.
 */
export function getHistoryQuery(scope: HistoryScope) {
  const queryKey = ['history', 'list', scope];
  return infiniteQueryOptions({
    queryKey,
    initialPageParam: '',
    getNextPageParam: (page: HistoryPage) => page.nextCursor,
    queryFn: async ({ pageParam, signal }): Promise<HistoryPage> => {
      if (pageParam) return queryClient.query(getOlderPageQuery(scope, pageParam));
      const latestPage = await fetchPage(scope.filter, signal);
      const cachedPage = queryClient.getQueryData<InfiniteData<HistoryPage>>(queryKey)?.pages[0];
      return cachedPage && hasFreshOlderPage(scope, cachedPage.nextCursor)
        ? extendFirstPage(cachedPage, latestPage)
        : latestPage;
    },
  });
}

export function useHistoryEntry(id: string | null): UseQueryResult<Schemas['HistoryEntry']> {
  return useQuery({
    queryKey: ['history', 'entry', id],
    queryFn: id
      ? ({ signal }) =>
          unwrapResponse(getApi().GET('/api/v1/history/{id}', { params: { path: { id } }, signal }))
      : skipToken,
    gcTime: ENTRY_LIFETIME_MS,
  });
}
