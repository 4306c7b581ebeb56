import { type Schemas, unwrapResponse } from '@lintel/api-client';
import { queryOptions, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getApi } from '../services/api';
import { queryClient } from './queryClient';

type Pass = Schemas['Pass'];

interface Creation<Body> {
  body: Body;
  idempotencyKey: string;
}

const LIST_KEY = ['passes', 'list'];
const DELIVERY_POLL_INTERVAL_MS = 60_000;

/** A delivery PIN ends 10 minutes after its first use, and the server sends no event for that. */
function isDeliveryInProgress({ isDelivery, status, uses }: Pass): boolean {
  return isDelivery && status === 'active' && uses > 0;
}

export function getPassesQuery(membershipId: string): ReturnType<typeof queryOptions<Pass[]>> {
  return queryOptions<Pass[]>({
    queryKey: [...LIST_KEY, membershipId],
    refetchInterval: ({ state }) =>
      state.data?.some(isDeliveryInProgress) ? DELIVERY_POLL_INTERVAL_MS : false,
    queryFn: ({ signal }) =>
      unwrapResponse(
        getApi().GET('/api/v1/passes', { params: { query: { membershipId } }, signal }),
      ),
  });
}

export function getPassQuery(id: string): ReturnType<typeof queryOptions<Pass>> {
  return queryOptions<Pass>({
    queryKey: ['passes', 'detail', id],
    queryFn: ({ signal }) =>
      unwrapResponse(getApi().GET('/api/v1/passes/{id}', { params: { path: { id } }, signal })),
  });
}

// Also after an error: a request that timed out may have succeeded.
function invalidatePasses(): void {
  void queryClient.invalidateQueries({ queryKey: ['passes'] });
}

function storeCreatedPass(pass: Pass, membershipId: string): void {
  queryClient.setQueryData(getPassQuery(pass.id).queryKey, pass);
  queryClient.setQueryData(
    getPassesQuery(membershipId).queryKey,
    (passes) => passes && [pass, ...passes.filter(({ id }) => id !== pass.id)],
  );
}

function storeChangedPass(pass: Pass): void {
  queryClient.setQueryData(getPassQuery(pass.id).queryKey, pass);
  queryClient.setQueriesData<Pass[]>({ queryKey: LIST_KEY }, (passes) =>
    passes?.map((listedPass) => (listedPass.id === pass.id ? pass : listedPass)),
  );
}

export function useCreatePass(): UseMutationResult<
  Pass,
  Error,
  Creation<Schemas['NewPassRequest']>
> {
  return useMutation({
    mutationFn: ({ body, idempotencyKey }) =>
      unwrapResponse(
        getApi().POST('/api/v1/passes', {
          params: { header: { 'Idempotency-Key': idempotencyKey } },
          body,
        }),
      ),
    onSuccess: (pass, { body }) => storeCreatedPass(pass, body.membershipId),
    onSettled: invalidatePasses,
  });
}

export function useCreateDeliveryPass(): UseMutationResult<
  Pass,
  Error,
  Creation<Schemas['NewDeliveryPassRequest']>
> {
  return useMutation({
    mutationFn: ({ body, idempotencyKey }) =>
      unwrapResponse(
        getApi().POST('/api/v1/passes/delivery', {
          params: { header: { 'Idempotency-Key': idempotencyKey } },
          body,
        }),
      ),
    onSuccess: (pass, { body }) => storeCreatedPass(pass, body.membershipId),
    onSettled: invalidatePasses,
  });
}

export function useRevokePass(): UseMutationResult<Pass, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      unwrapResponse(getApi().POST('/api/v1/passes/{id}/revoke', { params: { path: { id } } })),
    onSuccess: storeChangedPass,
    onSettled: invalidatePasses,
  });
}
