import { type Schemas, unwrapResponse } from '@lintel/api-client';
import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getApi } from '../services/api';
import { queryClient } from './queryClient';

const sessionsQuery = queryOptions({
  queryKey: ['sessions'],
  queryFn: ({ signal }) => unwrapResponse(getApi().GET('/api/v1/sessions', { signal })),
  staleTime: 0,
});

export function useSessions(): UseQueryResult<Schemas['Session'][]> {
  return useQuery(sessionsQuery);
}

export function useRevokeSession(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      unwrapResponse(getApi().DELETE('/api/v1/sessions/{id}', { params: { path: { id } } })),
    onSettled: () => void queryClient.invalidateQueries(sessionsQuery),
  });
}
