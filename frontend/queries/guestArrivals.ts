import { type Schemas, unwrapResponse } from '@lintel/api-client';
import { queryOptions } from '@tanstack/react-query';

import { getApi } from '../services/api';
import { queryClient } from './queryClient';

/** `expiresAtMs` is on the phone's clock, so a wrong date does not change the countdown. */
export type GuestArrival = Omit<Schemas['GuestArrival'], 'remainingMs'> & { expiresAtMs: number };

export const guestArrivalsQuery = queryOptions({
  queryKey: ['passes', 'arrivals'],
  // Each return to the foreground refetches: a suspended app receives no events.
  staleTime: 0,
  queryFn: async ({ signal }): Promise<GuestArrival[]> => {
    const arrivals = await unwrapResponse(getApi().GET('/api/v1/guest-arrivals', { signal }));
    return arrivals.map(({ remainingMs, ...arrival }) => ({
      ...arrival,
      expiresAtMs: Date.now() + remainingMs,
    }));
  },
});

/** Invalidation alone would reuse a first request that is still in flight. */
export async function refetchGuestArrivals(): Promise<void> {
  await queryClient.cancelQueries(guestArrivalsQuery);
  await queryClient.invalidateQueries(guestArrivalsQuery);
}

export function requestAdmission(
  id: string,
  idempotencyKey: string,
): Promise<Schemas['UnlockEvent']> {
  return unwrapResponse(
    getApi().POST('/api/v1/guest-arrivals/{id}/admit', {
      params: { path: { id }, header: { 'Idempotency-Key': idempotencyKey } },
    }),
  );
}
