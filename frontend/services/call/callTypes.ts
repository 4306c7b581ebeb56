import type { Schemas } from '@lintel/api-client';

import type { CancelReason, IncomingCall } from '../push/pushGateway';

export type ServerCall = Schemas['Call'];

export type EndReason =
  | CancelReason
  | 'declined_locally'
  | 'ended_locally'
  | 'connection_failed'
  | 'signed_out'
  | 'test_completed';

/** `accepting` lasts from the tap on Accept until the server names the winner. */
export type CallPhase = 'ringing' | 'accepting' | 'active';

export interface LiveCall extends Omit<IncomingCall, 'ringDeadlineMs'> {
  phase: CallPhase;
  /** When the current phase times out, in epoch milliseconds on the phone's clock. */
  deadlineMs: number;
  /** When the call was answered, on the phone's clock. Null before the `active` phase. */
  answeredAtMs: number | null;
  /** Null until the server has described the call: a push does not carry the room. */
  mediaRoom: string | null;
  canUnlock: boolean;
  /** Increments on each `snapshot_uploaded`, since the URL is a 404 before the upload. */
  snapshotVersion: number;
}

export interface CallEnding {
  call: LiveCall;
  reason: EndReason;
}

export interface CallState {
  /** The call on screen, then the waiting calls. Only the first can be past `ringing`. */
  calls: readonly LiveCall[];
  /** The ending on screen. Always null while `calls` has an entry. */
  ending: CallEnding | null;
  /** The most recent ended calls, so that their late events are dropped. */
  endedCalls: readonly { callId: string; reason: EndReason }[];
}

export type CallEvent =
  | { type: 'push_received'; call: IncomingCall; nowMs: number }
  | { type: 'call_fetched'; call: ServerCall; nowMs: number }
  | { type: 'call_cancelled'; callId: string; reason: CancelReason }
  | { type: 'snapshot_uploaded'; callId: string; snapshotUrl: string }
  | { type: 'accept_requested'; callId: string; nowMs: number }
  | { type: 'hang_up_requested'; callId: string }
  | { type: 'deadline_reached'; callId: string }
  | { type: 'signed_out' }
  | { type: 'ending_dismissed' };

export type CallEffect =
  | { type: 'start_ringing'; call: LiveCall }
  | { type: 'start_conversation'; callId: string; isResumed: boolean }
  | { type: 'release_call'; callId: string; reason: EndReason }
  | { type: 'start_accepting' | 'fetch_call' | 'send_decline' | 'send_end'; callId: string };

export interface CallTransition {
  state: CallState;
  effects: readonly CallEffect[];
}
