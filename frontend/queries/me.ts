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

type User = Schemas['User'];
type UserUpdate = Partial<Pick<User, 'displayName' | 'locale'>>;

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: ({ signal }) => unwrapResponse(getApi().GET('/api/v1/me', { signal })),
});

export function useMe(): UseQueryResult<User> {
  return useQuery(meQuery);
}

export function useUpdateMe(): UseMutationResult<User, Error, UserUpdate> {
  return useMutation({
    mutationFn: (body) => unwrapResponse(getApi().PATCH('/api/v1/me', { body })),
    onSuccess: (user) => {
      queryClient.setQueryData(meQuery.queryKey, user);
      void queryClient.invalidateQueries({ queryKey: ['household'] });
    },
  });
}
