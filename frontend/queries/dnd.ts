import { type Schemas, unwrapResponse } from '@lintel/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getApi } from '../services/api';
import { membershipsQuery, patchCachedMembership } from './memberships';
import { queryClient } from './queryClient';

type DndSetting = Schemas['DndSetting'];

const MUTATION_KEY = ['dnd'];

/** Shows the new setting at once, and restores the previous one when the save fails. */
export function useUpdateDnd(): UseMutationResult<
  DndSetting,
  Error,
  DndSetting,
  DndSetting | undefined
> {
  return useMutation({
    mutationKey: MUTATION_KEY,
    // One scope sends rapid changes in order.
    scope: { id: 'dnd' },
    mutationFn: (body) => unwrapResponse(getApi().PUT('/api/v1/dnd', { body })),
    onMutate: async (dnd) => {
      await queryClient.cancelQueries(membershipsQuery);
      const memberships = queryClient.getQueryData(membershipsQuery.queryKey);
      patchCachedMembership(dnd.membershipId, { dnd });
      return memberships?.find(({ id }) => id === dnd.membershipId)?.dnd;
    },
    onError: (_error, { membershipId }, previousDnd) => {
      if (previousDnd) patchCachedMembership(membershipId, { dnd: previousDnd });
      void queryClient.invalidateQueries(membershipsQuery);
    },
    onSuccess: (dnd) => {
      const isLatestChange = queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1;
      if (isLatestChange) patchCachedMembership(dnd.membershipId, { dnd });
    },
  });
}
