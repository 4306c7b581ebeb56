import { randomBytes } from 'node:crypto';

import type { PushLog, ReceivedPush } from '../../dev/push-servers/pushServer';
import { waitUntil } from '../../dev/stack/waitUntil';
import { readInspector } from './server';

const DELIVERY_TIMEOUT_MS = 15_000;

/** Valid for both APNs and FCM. */
export function createPushToken(): string {
  return randomBytes(32).toString('hex');
}

export async function findRingPush(token: string): Promise<ReceivedPush | undefined> {
  const { accepted } = await readInspector<PushLog>('pushes');
  return accepted.find((push) => push.token === token && push.payload.type === 'call_ring');
}

export function waitForRingPush(token: string): Promise<ReceivedPush> {
  return waitUntil(`a ring push reaches ${token}`, () => findRingPush(token), DELIVERY_TIMEOUT_MS);
}

/** Returns the contract violations that the push fakes have seen, from any test. */
export async function listRejectedPushes(): Promise<string[]> {
  return (await readInspector<PushLog>('pushes')).rejected;
}
