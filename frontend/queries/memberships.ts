import { type Schemas, unwrapResponse } from '@lintel/api-client';
import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getApi } from '../services/api';
import { reportFailure } from '../services/feedback';
import { selectMembership } from '../stores/preferences';
import { entrancesQuery } from './entrances';
import { queryClient } from './queryClient';

type Membership = Schemas['Membership'];
type MembershipUpdate = Pick<Membership, 'id' | 'showNameOnPanel'>;

/** Active and invited memberships. */
export const membershipsQuery = queryOptions({
  queryKey: ['memberships'],
  queryFn: ({ signal }) => unwrapResponse(getApi().GET('/api/v1/memberships', { signal })),
});

export function useMemberships(): UseQueryResult<Membership[]> {
  return useQuery(membershipsQuery);
}

export function patchCachedMembership(id: string, changes: Partial<Membership>): void {
  queryClient.setQueryData(membershipsQuery.queryKey, (memberships) =>
    memberships?.map((membership) =>
      membership.id === id ? { ...membership, ...changes } : membership,
    ),
  );
}

export function useUpdateMembership(): UseMutationResult<Membership, Error, MembershipUpdate> {
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      unwrapResponse(
        getApi().PATCH('/api/v1/memberships/{id}', { params: { path: { id } }, body }),
      ),
    onSuccess: (membership) => patchCachedMembership(membership.id, membership),
  });
}

export function useAcceptInvitation(): UseMutationResult<Membership, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      unwrapResponse(
        getApi().POST('/api/v1/memberships/{id}/accept', { params: { path: { id } } }),
      ),
    onSuccess: async (membership) => {
      await queryClient.invalidateQueries(entrancesQuery);
      selectMembership(membership.id);
      patchCachedMembership(membership.id, membership);
    },
    onError: (error) => {
      reportFailure(error);
      void queryClient.invalidateQueries(membershipsQuery);
    },
  });
}

export function useDeclineInvitation(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      unwrapResponse(
        getApi().POST('/api/v1/memberships/{id}/decline', { params: { path: { id } } }),
      ),
    onSettled: () => queryClient.invalidateQueries(membershipsQuery),
  });
}
