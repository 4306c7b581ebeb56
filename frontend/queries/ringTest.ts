import { type Schemas, unwrapResponse } from '@lintel/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getApi } from '../services/api';
import { getServices } from '../services/appServices';
import type { PushTokens } from '../services/push/pushGateway';
import { permissionsQuery } from './permissions';
import { queryClient } from './queryClient';

export const DELIVERY_TIMEOUT_MS = 15_000;

export type RingBlocker =
  | NonNullable<Schemas['TestRing']['blocker']>
  | 'notifications_off'
  | 'full_screen_off'
  | 'not_delivered';

export type RingTestResult = { blocker: null; delayMs: number } | { blocker: RingBlocker };

async function findPermissionBlocker(): Promise<RingBlocker | null> {
  const { notifications, hasFullScreen } = await queryClient.fetchQuery(permissionsQuery);
  if (notifications !== 'granted') return 'notifications_off';
  return hasFullScreen ? null : 'full_screen_off';
}

/** Measures from the request to the arrival of its push, which can precede the response. */
async function measureTestRing(membershipId: string): Promise<RingTestResult> {
  const startMs = performance.now();
  const delaysByCallId = new Map<string, number>();
  let onRing: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = getServices().pushGateway.onIncomingCall(({ callId }) => {
    delaysByCallId.set(callId, performance.now() - startMs);
    onRing?.();
  });

  try {
    const { callId, blocker } = await unwrapResponse(
      getApi().POST('/api/v1/devices/test-ring', { body: { membershipId } }),
    );
    if (blocker) return { blocker };
    return await new Promise<RingTestResult>((resolve) => {
      timer = setTimeout(() => resolve({ blocker: 'not_delivered' }), DELIVERY_TIMEOUT_MS);
      onRing = () => {
        const delayMs = delaysByCallId.get(callId);
        if (delayMs !== undefined) resolve({ blocker: null, delayMs });
      };
      onRing();
    });
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}

/** The mutation takes a membership ID. */
export function useRingTest(): UseMutationResult<RingTestResult, Error, string> {
  return useMutation({
    mutationFn: async (membershipId) => {
      const blocker = await findPermissionBlocker();
      return blocker ? { blocker } : measureTestRing(membershipId);
    },
  });
}

/** Asks the system for a push token again, and registers the tokens that the phone has. */
export async function renewPushRegistration(): Promise<void> {
  const { pushGateway } = getServices();
  await pushGateway.requestNotificationPermission();
  let unsubscribe: (() => void) | undefined;
  const { deviceToken, voipToken } = await new Promise<PushTokens>((resolve) => {
    unsubscribe = pushGateway.onTokensChange(resolve);
  });
  unsubscribe?.();
  await pushGateway.register(deviceToken, voipToken);
}
