import { ApiError, type Schemas, unwrapResponse } from '@lintel/api-client';
import { randomUUID } from 'expo-crypto';

import { getApi } from '../api';
import { reconnectEventStream, waitForEventStream } from '../liveEvents';
import type { MediaSignaling } from '../media/mediaSession';
import type { CancelReason } from '../push/pushGateway';
import { parseCancelReason } from '../push/pushPayload';
import type { ServerCall } from './callTypes';

export type ReplyPreset = NonNullable<Schemas['CallReply']['preset']>;
export type Reply = { preset: ReplyPreset } | { text: string };

function buildCallParams(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}

export function fetchActiveCalls(): Promise<ServerCall[]> {
  return unwrapResponse(getApi().GET('/api/v1/calls/active'));
}

export function fetchCall(callId: string): Promise<ServerCall> {
  return unwrapResponse(getApi().GET('/api/v1/calls/{id}', buildCallParams(callId)));
}

export function postAccept(callId: string): Promise<ServerCall> {
  return unwrapResponse(getApi().POST('/api/v1/calls/{id}/accept', buildCallParams(callId)));
}

export async function postDecline(callId: string): Promise<void> {
  await unwrapResponse(getApi().POST('/api/v1/calls/{id}/decline', buildCallParams(callId)));
}

export async function postEnd(callId: string): Promise<void> {
  await unwrapResponse(getApi().POST('/api/v1/calls/{id}/end', buildCallParams(callId)));
}

export async function postReply(callId: string, body: Reply): Promise<void> {
  const options = { ...buildCallParams(callId), body };
  await unwrapResponse(getApi().POST('/api/v1/calls/{id}/replies', options));
}

export function postUnlock(callId: string): Promise<Schemas['UnlockEvent']> {
  const params = { path: { id: callId }, header: { 'Idempotency-Key': randomUUID() } };
  return unwrapResponse(getApi().POST('/api/v1/calls/{id}/unlock', { params }));
}

/** Returns why `error` ends the call, or null when the request is worth repeating. */
export function getCancelReason(error: unknown): CancelReason | null {
  if (!(error instanceof ApiError)) return null;
  if (error.status === 409) return parseCancelReason(error.details.cancelReason);
  return error.status === 403 || error.status === 404 ? 'access_ended' : null;
}

export const mediaSignaling: MediaSignaling = {
  joinRoom: (room) =>
    unwrapResponse(getApi().POST('/api/v1/media/{room}/join', { params: { path: { room } } })),
  waitUntilReady: waitForEventStream,
  reconnect: reconnectEventStream,
  async sendSignal(room, body) {
    const options = { params: { path: { room } }, body };
    await unwrapResponse(getApi().POST('/api/v1/media/{room}/signals', options));
  },
  createConnectionId: () => randomUUID(),
};
