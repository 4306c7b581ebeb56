import { type Schemas, unwrapResponse } from '@lintel/api-client';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getApi } from '../services/api';
import { queryClient } from './queryClient';

type Member = Schemas['HouseholdMember'];

interface Removal {
  id: string;
  revokePasses: boolean;
}

// Also after an error: the usual cause is a list that changed on another phone.
function invalidateHousehold(): void {
  void queryClient.invalidateQueries({ queryKey: ['household'] });
}

export function useHousehold(membershipId: string): UseQueryResult<Schemas['Household']> {
  return useQuery({
    queryKey: ['household', membershipId],
    queryFn: ({ signal }) =>
      unwrapResponse(
        getApi().GET('/api/v1/household', { params: { query: { membershipId } }, signal }),
      ),
  });
}

export function useInviteMember(): UseMutationResult<Member, Error, Schemas['InvitationRequest']> {
  return useMutation({
    mutationFn: (body) => unwrapResponse(getApi().POST('/api/v1/household/invites', { body })),
    onSettled: invalidateHousehold,
  });
}

export function useResendInvite(): UseMutationResult<Member, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      unwrapResponse(
        getApi().POST('/api/v1/household/invites/{id}/resend', { params: { path: { id } } }),
      ),
    onSettled: invalidateHousehold,
  });
}

/** Removes a member or cancels an invite. */
export function useRemoveMember(): UseMutationResult<unknown, Error, Removal> {
  return useMutation({
    mutationFn: ({ id, revokePasses }) =>
      unwrapResponse(
        getApi().DELETE('/api/v1/household/{id}', {
          params: { path: { id }, query: { revokePasses } },
        }),
      ),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['passes'] }),
    onSettled: invalidateHousehold,
  });
}
