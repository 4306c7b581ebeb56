import type { IncomingCall } from '../push/pushGateway';
import type {
  CallEffect,
  CallEvent,
  CallState,
  CallTransition,
  EndReason,
  LiveCall,
  ServerCall,
} from './callTypes';

const RING_DURATION_MS = 45_000;
const ACCEPT_TIMEOUT_MS = 15_000;
export const CALL_LIMIT_MS = 600_000;
const MAX_ENDED_CALL_COUNT = 50;

export const INITIAL_CALL_STATE: CallState = { calls: [], ending: null, endedCalls: [] };

/** Returns the next state and the effects to run. Pure: the time comes in with the event. */
export function applyCallEvent(state: CallState, event: CallEvent): CallTransition {
  switch (event.type) {
    case 'push_received':
      return applyPush(state, event.call, event.nowMs);
    case 'call_fetched':
      return applyServerCall(state, event.call, event.nowMs);
    case 'call_cancelled':
      return endCall(state, event.callId, event.reason);
    case 'snapshot_uploaded':
      return applySnapshot(state, event.callId, event.snapshotUrl);
    case 'accept_requested':
      return applyAccept(state, event.callId, event.nowMs);
    case 'hang_up_requested':
      return applyHangUp(state, event.callId);
    case 'deadline_reached':
      return applyDeadline(state, event.callId);
    case 'signed_out':
      return state.calls.reduce(
        (transition, { callId }) =>
          chainTransitions(transition, (next) => endCall(next, callId, 'signed_out')),
        toTransition(state),
      );
    case 'ending_dismissed':
      return toTransition({ ...state, ending: null });
  }
}

export function findCall(state: CallState, callId: string): LiveCall | undefined {
  return state.calls.find((call) => call.callId === callId);
}

function findEndReason(state: CallState, callId: string): EndReason | undefined {
  return state.endedCalls.find((call) => call.callId === callId)?.reason;
}

function toTransition(state: CallState, ...effects: CallEffect[]): CallTransition {
  return { state, effects };
}

function chainTransitions(
  first: CallTransition,
  step: (state: CallState) => CallTransition,
): CallTransition {
  const second = step(first.state);
  return toTransition(second.state, ...first.effects, ...second.effects);
}

function replaceCall(state: CallState, call: LiveCall): CallState {
  return {
    ...state,
    calls: state.calls.map((other) => (other.callId === call.callId ? call : other)),
  };
}

function createRingingCall({ ringDeadlineMs, ...details }: IncomingCall): LiveCall {
  return {
    ...details,
    phase: 'ringing',
    deadlineMs: ringDeadlineMs,
    answeredAtMs: null,
    mediaRoom: null,
    canUnlock: true,
    snapshotVersion: 0,
  };
}

function startRinging(state: CallState, call: LiveCall): CallTransition {
  const calls = [...state.calls, call];
  return toTransition({ ...state, calls, ending: null }, { type: 'start_ringing', call });
}

function applyPush(state: CallState, push: IncomingCall, nowMs: number): CallTransition {
  const { callId } = push;
  if (findCall(state, callId)) return toTransition(state);

  // The system call UI has already shown this push, so a dropped one must be released there.
  const reason = findEndReason(state, callId);
  if (reason) return toTransition(state, { type: 'release_call', callId, reason });

  // The phone's clock may be wrong, so the server decides whether an expired push still rings.
  const verification: CallEffect[] = push.isTest ? [] : [{ type: 'fetch_call', callId }];
  if (push.ringDeadlineMs <= nowMs) {
    return toTransition(state, { type: 'release_call', callId, reason: 'missed' }, ...verification);
  }
  const ringDeadlineMs = Math.min(push.ringDeadlineMs, nowMs + RING_DURATION_MS);
  const ringing = startRinging(state, createRingingCall({ ...push, ringDeadlineMs }));
  return toTransition(ringing.state, ...ringing.effects, ...verification);
}

function applyServerCall(state: CallState, serverCall: ServerCall, nowMs: number): CallTransition {
  const callId = serverCall.id;
  if (serverCall.cancelReason) return endCall(state, callId, serverCall.cancelReason);

  const hasWon = serverCall.status === 'answered';
  if (findEndReason(state, callId)) {
    // An accept won after the user had left, or the end request was lost.
    return hasWon ? toTransition(state, { type: 'send_end', callId }) : toTransition(state);
  }

  const existingCall = findCall(state, callId);
  if (existingCall?.phase === 'active') {
    return toTransition(replaceCall(state, { ...existingCall, canUnlock: serverCall.canUnlock }));
  }

  const deadlineMs = nowMs + serverCall.remainingMs;
  const call: LiveCall = {
    ...(existingCall ?? createRingingCall(toIncomingCall(serverCall, deadlineMs))),
    deadlineMs: existingCall?.phase === 'accepting' ? existingCall.deadlineMs : deadlineMs,
    mediaRoom: serverCall.mediaRoom,
    canUnlock: serverCall.canUnlock,
  };
  const transition = existingCall
    ? toTransition(replaceCall(state, call))
    : startRinging(state, call);
  return hasWon
    ? chainTransitions(transition, (next) => activateCall(next, call, deadlineMs))
    : transition;
}

function toIncomingCall(serverCall: ServerCall, ringDeadlineMs: number): IncomingCall {
  const { id: callId, entranceName, propertyName, unitName, hasCamera, snapshotUrl } = serverCall;
  const details = { callId, entranceName, propertyName, unitName, hasCamera, snapshotUrl };
  return { ...details, ringDeadlineMs, isTest: false };
}

/** Puts `call` on screen, and hangs up the conversation that was there. */
function moveToForeground(state: CallState, call: LiveCall): CallTransition {
  const previous = state.calls.find(
    (other) => other.callId !== call.callId && other.phase !== 'ringing',
  );
  const hangUp = previous ? applyHangUp(state, previous.callId) : toTransition(state);
  const waitingCalls = hangUp.state.calls.filter((other) => other.callId !== call.callId);
  return toTransition({ ...hangUp.state, calls: [call, ...waitingCalls] }, ...hangUp.effects);
}

function activateCall(state: CallState, call: LiveCall, deadlineMs: number): CallTransition {
  const answeredAtMs = deadlineMs - CALL_LIMIT_MS;
  // Only a restart of the app finds a won call that it did not see being accepted.
  const isResumed = call.phase === 'ringing';
  return chainTransitions(
    moveToForeground(state, { ...call, phase: 'active', deadlineMs, answeredAtMs }),
    (next) => toTransition(next, { type: 'start_conversation', callId: call.callId, isResumed }),
  );
}

function applySnapshot(state: CallState, callId: string, snapshotUrl: string): CallTransition {
  const call = findCall(state, callId);
  if (!call) return toTransition(state);
  const snapshotVersion = call.snapshotVersion + 1;
  return toTransition(replaceCall(state, { ...call, snapshotUrl, snapshotVersion }));
}

function applyAccept(state: CallState, callId: string, nowMs: number): CallTransition {
  const ringing = findCall(state, callId);
  if (ringing?.phase !== 'ringing') return toTransition(state);
  if (ringing.isTest) return endCall(state, callId, 'test_completed');

  const call: LiveCall = { ...ringing, phase: 'accepting', deadlineMs: nowMs + ACCEPT_TIMEOUT_MS };
  return chainTransitions(moveToForeground(state, call), (next) =>
    toTransition(next, { type: 'start_accepting', callId }),
  );
}

function applyHangUp(state: CallState, callId: string): CallTransition {
  const call = findCall(state, callId);
  if (!call) return toTransition(state);
  if (call.isTest) return endCall(state, callId, 'test_completed');

  const reason = call.phase === 'ringing' ? 'declined_locally' : 'ended_locally';
  const type = call.phase === 'active' ? 'send_end' : 'send_decline';
  return chainTransitions(endCall(state, callId, reason), (next) =>
    toTransition(next, { type, callId }),
  );
}

const DEADLINE_END_REASONS = {
  ringing: 'missed',
  accepting: 'connection_failed',
  active: 'time_limit',
} as const;

function applyDeadline(state: CallState, callId: string): CallTransition {
  const call = findCall(state, callId);
  if (!call) return toTransition(state);
  return endCall(state, callId, call.isTest ? 'test_completed' : DEADLINE_END_REASONS[call.phase]);
}

/** Also records a call that has not rung yet, since a cancel can overtake its ring. */
function endCall(state: CallState, callId: string, reason: EndReason): CallTransition {
  if (findEndReason(state, callId)) return toTransition(state);

  const endedCalls = [...state.endedCalls, { callId, reason }].slice(-MAX_ENDED_CALL_COUNT);
  const release: CallEffect = { type: 'release_call', callId, reason };
  const call = findCall(state, callId);
  if (!call) return toTransition({ ...state, endedCalls }, release);

  const calls = state.calls.filter((other) => other !== call);
  const hasEnding = calls.length === 0 && reason !== 'declined_locally';
  return toTransition({ calls, ending: hasEnding ? { call, reason } : null, endedCalls }, release);
}
