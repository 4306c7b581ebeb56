import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';

import type { LiveCall } from '../../services/call/callTypes';

const RETRY_COUNT = 6;
const RETRY_DELAY_MS = 1_000;

export interface Snapshot {
  /** Null until the picture is in the image cache. */
  url: string | null;
  isLoading: boolean;
}

async function prefetchSnapshot(url: string): Promise<string> {
  // Memory only: a visitor's picture must not outlive the server's retention on this phone.
  if (!(await Image.prefetch(url, 'memory'))) throw new Error('The snapshot failed to load.');
  return url;
}

/** The ring precedes the upload, and `snapshot_uploaded` can be lost, so the load is retried. */
export function useSnapshot({ callId, snapshotUrl, snapshotVersion }: LiveCall): Snapshot {
  const { data, isFetching } = useQuery({
    queryKey: ['callSnapshot', callId, snapshotUrl, snapshotVersion],
    queryFn: snapshotUrl ? () => prefetchSnapshot(snapshotUrl) : skipToken,
    placeholderData: keepPreviousData,
    retry: RETRY_COUNT,
    retryDelay: RETRY_DELAY_MS,
    retryOnMount: false,
    staleTime: 'static',
    gcTime: 60_000,
    meta: { isLocal: true },
  });
  return { url: data ?? null, isLoading: !data && isFetching };
}
