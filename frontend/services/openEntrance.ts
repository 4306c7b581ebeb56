import { getUnlockFailure, NetworkError, unwrapResponse } from '@lintel/api-client';
import { randomUUID } from 'expo-crypto';

import { queryClient } from '../queries/queryClient';
import { setServerReachable } from '../stores/connection';
import { recordEntranceUse } from '../stores/entranceUsage';
import { setUnlockStatus, useUnlockStore } from '../stores/unlocks';
import { getApi } from './api';
import type { EntranceAccess } from './entranceAccess';
import { reportFailure } from './feedback';
import { playHaptic } from './haptics';
import { mapUnlockError } from './unlockError';

/** Returns the failure, or null when the entrance opened. */
async function requestUnlock({ entrance, membership }: EntranceAccess): Promise<unknown> {
  try {
    const event = await unwrapResponse(
      getApi().POST('/api/v1/entrances/{id}/unlock', {
        params: { path: { id: entrance.id }, header: { 'Idempotency-Key': randomUUID() } },
        body: { membershipId: membership.id },
      }),
    );
    return getUnlockFailure(event);
  } catch (error) {
    if (error instanceof NetworkError && !error.isTimeout) setServerReachable(false);
    return mapUnlockError(error);
  }
}

/** Sends one unlock, never retried or queued, and resolves to whether the entrance opened. */
export async function openEntrance(access: EntranceAccess): Promise<boolean> {
  const entranceId = access.entrance.id;
  if (useUnlockStore.getState()[entranceId] === 'opening') return false;

  setUnlockStatus(entranceId, 'opening');
  const failure = await requestUnlock(access);
  void queryClient.invalidateQueries({ queryKey: ['history'] });

  if (failure) {
    setUnlockStatus(entranceId, 'idle');
    reportFailure(failure);
    return false;
  }
  setUnlockStatus(entranceId, 'opened');
  playHaptic('success');
  recordEntranceUse(entranceId);
  return true;
}
