import type { Schemas } from '@lintel/api-client';
import { noop, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { getHistoryQuery, type HistoryFilter } from '../queries/history';
import { queryClient } from '../queries/queryClient';
import { useActiveMemberships } from './useActiveMemberships';
import { useIsOffline } from './useIsOffline';

type HistoryEntry = Schemas['HistoryEntry'];

export interface History {
  /** Newest first. Undefined until the first page is available. */
  entries: HistoryEntry[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  hasOlder: boolean;
  isLoadingOlder: boolean;
  loadOlder: () => void;
}

function useMembershipIds(): string[] {
  const memberships = useActiveMemberships();
  return useMemo(() => memberships.map(({ id }) => id), [memberships]);
}

function matchesFilter(entry: HistoryEntry, { type, propertyId, passId }: HistoryFilter): boolean {
  return (
    (!type || entry.type === type) &&
    (!propertyId || entry.propertyId === propertyId) &&
    (!passId || entry.passId === passId)
  );
}

/** Lets a filter that was never used online work offline, on the unfiltered cache. */
function filterCachedEntries(
  filter: HistoryFilter,
  membershipIds: string[],
): HistoryEntry[] | undefined {
  const { queryKey } = getHistoryQuery({ filter: {}, membershipIds });
  const entries = queryClient
    .getQueryData(queryKey)
    ?.pages.flatMap(({ results }) => results.filter((entry) => matchesFilter(entry, filter)));
  // Older entries may match, so an empty result must not be shown as "nothing matches".
  return entries?.length ? entries : undefined;
}

/** Remount the caller when `filter` changes: the number of requested pages is its state. */
export function useHistory(filter: HistoryFilter): History {
  const membershipIds = useMembershipIds();
  const isOffline = useIsOffline();
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    ...getHistoryQuery({ filter, membershipIds }),
    enabled: membershipIds.length > 0,
  });
  const pageCount = data?.pages.length ?? 0;
  const isPageRequested = hasNextPage && pageCount < requestedPageCount;

  // A refetch and a next-page request cancel each other, so the latter waits for an idle query.
  useEffect(() => {
    if (isPageRequested && !isFetching && !error) void fetchNextPage({ cancelRefetch: false });
  }, [isPageRequested, isFetching, error, fetchNextPage]);

  const entries = useMemo(() => data?.pages.flatMap(({ results }) => results), [data]);
  return {
    entries: entries ?? (isOffline ? filterCachedEntries(filter, membershipIds) : undefined),
    error,
    refetch,
    hasOlder: hasNextPage || !data,
    isLoadingOlder: isPageRequested && (isFetching || !error),
    loadOlder: () => {
      setRequestedPageCount(pageCount + 1);
      if (error && isPageRequested) void refetch({ cancelRefetch: false });
    },
  };
}

/** Fills the offline cache for a user who has not opened History since launch. */
export function usePrefetchHistory(): void {
  const membershipIds = useMembershipIds();
  useEffect(() => {
    if (membershipIds.length === 0) return;
    // The query keeps its error, which the screen shows.
    queryClient.infiniteQuery(getHistoryQuery({ filter: {}, membershipIds })).catch(noop);
  }, [membershipIds]);
}
