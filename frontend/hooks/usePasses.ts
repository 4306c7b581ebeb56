import { ApiError, type Schemas } from '@lintel/api-client';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPassesQuery, getPassQuery } from '../queries/passes';
import { useActiveMemberships } from './useActiveMemberships';

type Pass = Schemas['Pass'];

interface PassQuery {
  /** Null when the server does not know the pass. */
  data: Pass | null | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** One list for each active membership. Observing them also keeps them in the offline cache. */
export function usePassLists(): UseQueryResult<Pass[]>[] {
  return useQueries({ queries: useActiveMemberships().map(({ id }) => getPassesQuery(id)) });
}

/** Reads a listed pass from its list, so that the two never disagree, online or offline. */
export function usePass(passId: string): PassQuery {
  const isMatch = ({ id }: Pass): boolean => id === passId;
  const list = usePassLists().find(({ data }) => data?.some(isMatch));
  const { data, error, refetch } = useQuery({ ...getPassQuery(passId), enabled: !list });
  if (list) return { data: list.data?.find(isMatch), error: list.error, refetch: list.refetch };
  return { data: error instanceof ApiError && error.status === 404 ? null : data, error, refetch };
}
