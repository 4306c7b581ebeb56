import { z } from 'zod';

import type { CallCancellation, CancelReason, IncomingCall, PushMessage } from './pushGateway';

export type PushPayload =
  | { type: 'call_ring'; call: IncomingCall }
  | { type: 'call_cancel'; cancellation: CallCancellation }
  | { type: 'message'; message: PushMessage };

const CANCEL_REASONS = [
  'answered_elsewhere',
  'answered_on_other_device',
  'declined',
  'missed',
  'visitor_left',
  'ended',
  'time_limit',
  'access_ended',
] as const satisfies readonly CancelReason[];

// FCM data values are strings only, and the server sends the same strings to APNs.
const booleanString = z.enum(['true', 'false']).transform((value) => value === 'true');

// A reason that a newer server added must still stop the ringing.
export const cancelReasonSchema = z.enum(CANCEL_REASONS).catch('ended');

const ringSchema = z
  .object({
    type: z.literal('call_ring'),
    callId: z.string().min(1),
    entranceName: z.string(),
    propertyName: z.string(),
    unitName: z.string(),
    hasCamera: booleanString,
    ringDeadline: z.iso.datetime({ offset: true }),
    snapshotUrl: z.string(),
    isTest: booleanString,
  })
  .transform(({ type, ringDeadline, snapshotUrl, ...call }) => ({
    type,
    call: { ...call, ringDeadlineMs: Date.parse(ringDeadline), snapshotUrl: snapshotUrl || null },
  }));

const cancelSchema = z
  .object({ type: z.literal('call_cancel'), callId: z.string().min(1), reason: cancelReasonSchema })
  .transform(({ type, ...cancellation }) => ({ type, cancellation }));

const messageSchema = z
  .object({
    type: z.literal('message'),
    kind: z.string(),
    title: z.string(),
    body: z.string(),
    // A second slash would make the path an external URL.
    path: z.string().regex(/^\/(?!\/)/),
    isSilent: booleanString,
  })
  .transform(({ type, ...message }) => ({ type, message }));

const payloadSchema = z.union([ringSchema, cancelSchema, messageSchema]);

/** Parses FCM `message.data` or an APNs body. Returns null for a malformed or unknown payload. */
export function parsePushPayload(rawPayload: unknown): PushPayload | null {
  return payloadSchema.safeParse(rawPayload).data ?? null;
}
