import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Cached data takes precedence over a failed refetch, so that screens stay readable offline. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return skeleton;
}
