import * as v from 'valibot';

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
const booleanString = v.pipe(
  v.picklist(['true', 'false']),
  v.transform((value) => value === 'true'),
);
const callIdSchema = v.pipe(v.string(), v.nonEmpty());

// A reason that a newer server added must still stop the ringing.
const cancelReasonSchema = v.fallback(v.picklist(CANCEL_REASONS), 'ended');

const ringSchema = v.pipe(
  v.object({
    type: v.literal('call_ring'),
    callId: callIdSchema,
    entranceName: v.string(),
    propertyName: v.string(),
    unitName: v.string(),
    hasCamera: booleanString,
    ringDeadline: v.pipe(v.string(), v.isoTimestamp()),
    snapshotUrl: v.string(),
    isTest: booleanString,
  }),
  v.transform(({ type, ringDeadline, snapshotUrl, ...call }) => ({
    type,
    call: { ...call, ringDeadlineMs: Date.parse(ringDeadline), snapshotUrl: snapshotUrl || null },
  })),
);

const cancelSchema = v.pipe(
  v.object({ type: v.literal('call_cancel'), callId: callIdSchema, reason: cancelReasonSchema }),
  v.transform(({ type, ...cancellation }) => ({ type, cancellation })),
);

const messageSchema = v.pipe(
  v.object({
    type: v.literal('message'),
    kind: v.string(),
    title: v.string(),
    body: v.string(),
    // A second slash would make the path an external URL.
    path: v.pipe(v.string(), v.regex(/^\/(?!\/)/)),
    isSilent: booleanString,
  }),
  v.transform(({ type, ...message }) => ({ type, message })),
);

const payloadSchema = v.union([ringSchema, cancelSchema, messageSchema]);

export function parseCancelReason(value: unknown): CancelReason {
  return v.parse(cancelReasonSchema, value);
}

/** Parses FCM `message.data` or an APNs body. Returns null for a malformed or unknown payload. */
export function parsePushPayload(rawPayload: unknown): PushPayload | null {
  const result = v.safeParse(payloadSchema, rawPayload);
  return result.success ? result.output : null;
}
