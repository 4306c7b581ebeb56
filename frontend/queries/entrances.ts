import { type Schemas, unwrapResponse } from '@lintel/api-client';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getApi } from '../services/api';

/** The entrances of every property, so that switching property needs no request. */
export const entrancesQuery = queryOptions({
  queryKey: ['entrances'],
  queryFn: ({ signal }) => unwrapResponse(getApi().GET('/api/v1/entrances', { signal })),
});

export function useEntrances(): UseQueryResult<Schemas['Entrance'][]> {
  return useQuery(entrancesQuery);
}
