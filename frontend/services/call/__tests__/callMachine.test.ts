import { applyCallEvent, INITIAL_CALL_STATE } from '../callMachine';
import type { CallEffect, CallEvent, CallTransition } from '../callTypes';
import {
  buildIncomingCall,
  buildServerCall,
  buildWonCall,
  CALL_ID,
  SECOND_CALL_ID,
} from '../testing/callFixtures';

const nowMs = 1_000_000;
const callId = CALL_ID;

function createPush(overrides = {}): CallEvent {
  const call = buildIncomingCall({ ringDeadlineMs: nowMs + 44_000, ...overrides });
  return { type: 'push_received', call, nowMs };
}

const push = createPush();
const ring: CallEvent = { type: 'call_fetched', call: buildServerCall(), nowMs };
const accept: CallEvent = { type: 'accept_requested', callId, nowMs };
const win: CallEvent = { type: 'call_fetched', call: buildWonCall(), nowMs };
const lose: CallEvent = { type: 'call_cancelled', callId, reason: 'answered_elsewhere' };
const visitorLeft: CallEvent = { type: 'call_cancelled', callId, reason: 'visitor_left' };
const hangUp: CallEvent = { type: 'hang_up_requested', callId };
const deadline: CallEvent = { type: 'deadline_reached', callId };
const secondRing: CallEvent = { ...ring, call: buildServerCall({ id: SECOND_CALL_ID }) };

function applyEvents(...events: CallEvent[]): CallTransition {
  return events.reduce<CallTransition>(
    (previous, event) => {
      const { state, effects } = applyCallEvent(previous.state, event);
      return { state, effects: [...previous.effects, ...effects] };
    },
    { state: INITIAL_CALL_STATE, effects: [] },
  );
}

function countEffects({ effects }: CallTransition, type: CallEffect['type']) {
  return effects.filter((effect) => effect.type === type).length;
}

describe('ringing', () => {
  it.each([
    ['push then stream', [push, ring]],
    ['stream then push', [ring, push]],
  ])('rings once for the same call by %s', (_order, events) => {
    const result = applyEvents(...events);

    expect(countEffects(result, 'start_ringing')).toBe(1);
    expect(result.state.calls).toMatchObject([{ mediaRoom: 'room-call-1' }]);
  });

  it('does not ring for a push that is 120 s late, and clears it from the system UI', () => {
    const result = applyEvents(createPush({ ringDeadlineMs: nowMs + 45_000 - 120_000 }));

    expect(result.state).toEqual(INITIAL_CALL_STATE);
    expect(result.effects).toContainEqual({ type: 'release_call', callId, reason: 'missed' });
  });

  it('rings on a phone whose clock is ahead once the server confirms the call', () => {
    const result = applyEvents(createPush({ ringDeadlineMs: nowMs - 3_600_000 }), ring);

    expect(result.effects).toContainEqual({ type: 'fetch_call', callId });
    expect(result.state.calls).toMatchObject([{ deadlineMs: nowMs + 45_000 }]);
  });

  it('rings for at most 45 s on a phone whose clock is behind', () => {
    const { state } = applyEvents(createPush({ ringDeadlineMs: nowMs + 3_600_000 }));

    expect(state.calls).toMatchObject([{ deadlineMs: nowMs + 45_000 }]);
  });

  it.each([
    ['push', push],
    ['stream ring', ring],
  ])('does not ring when the cancel arrives before its %s', (_source, event) => {
    const result = applyEvents(lose, event);

    expect(countEffects(result, 'start_ringing')).toBe(0);
    expect(result.state.ending).toBeNull();
  });

  it('ends with the reason that a poll reports', () => {
    const call = buildServerCall({ cancelReason: 'answered_on_other_device' });

    const { state } = applyEvents(ring, { type: 'call_fetched', call, nowMs });

    expect(state.ending?.reason).toBe('answered_on_other_device');
  });

  it('declines on the server and shows no ending', () => {
    const { state, effects } = applyEvents(ring, hangUp);

    expect(effects).toContainEqual({ type: 'send_decline', callId });
    expect(state).toMatchObject({ calls: [], ending: null });
  });

  it('reloads the snapshot when it is uploaded', () => {
    const { state } = applyEvents(ring, { type: 'snapshot_uploaded', callId, snapshotUrl: 'url' });

    expect(state.calls).toMatchObject([{ snapshotUrl: 'url', snapshotVersion: 1 }]);
  });

  it('replaces an ending with the next ring', () => {
    expect(applyEvents(ring, lose, secondRing).state.ending).toBeNull();
  });
});

describe('accepting', () => {
  it('starts the conversation only when the server names this phone the winner', () => {
    expect(countEffects(applyEvents(ring, accept), 'start_conversation')).toBe(0);
    expect(countEffects(applyEvents(ring, accept, win), 'start_conversation')).toBe(1);
  });

  it('sends one accept for a double tap', () => {
    expect(countEffects(applyEvents(ring, accept, accept), 'start_accepting')).toBe(1);
  });

  it.each([
    ['accept then cancel', [accept, lose]],
    ['cancel then accept', [lose, accept]],
  ])('loses to another member in the order %s', (_order, events) => {
    const result = applyEvents(ring, ...events);

    expect(result.state.ending?.reason).toBe('answered_elsewhere');
    expect(countEffects(result, 'start_conversation')).toBe(0);
  });

  it.each([
    ['poll then win', [ring, win]],
    ['win then poll', [win, ring]],
  ])('is active with the 10-minute limit in the order %s', (_order, events) => {
    const { state } = applyEvents(ring, accept, ...events);

    expect(state.calls).toMatchObject([{ phase: 'active', deadlineMs: nowMs + 600_000 }]);
  });

  it.each([
    ['win then hang-up', [win, hangUp]],
    ['hang-up then win', [hangUp, win]],
  ])('ends the call on the server in the order %s', (_order, events) => {
    const result = applyEvents(ring, accept, ...events);

    expect(countEffects(result, 'send_end')).toBe(1);
    expect(result.state.ending?.reason).toBe('ended_locally');
  });

  it.each([
    ['win then cancel', [win, visitorLeft]],
    ['cancel then win', [visitorLeft, win]],
  ])('shows that the visitor left in the order %s', (_order, events) => {
    const { state } = applyEvents(ring, accept, ...events);

    expect(state).toMatchObject({ calls: [], ending: { reason: 'visitor_left' } });
  });

  it('keeps waiting for an accept that was sent just before the ring deadline', () => {
    const lastPoll: CallEvent = { ...ring, call: buildServerCall({ remainingMs: 10 }) };

    const { state } = applyEvents(ring, accept, lastPoll);

    expect(state.calls).toMatchObject([{ deadlineMs: nowMs + 15_000 }]);
  });

  it('resumes a won call after a restart, with its elapsed time', () => {
    const { state, effects } = applyEvents({
      ...win,
      call: buildWonCall({ remainingMs: 540_000 }),
    });

    expect(effects).toContainEqual({ type: 'start_conversation', callId, isResumed: true });
    expect(state.calls).toMatchObject([{ answeredAtMs: nowMs - 60_000 }]);
  });
});

describe('endings', () => {
  it.each([
    ['missed', [ring]],
    ['connection_failed', [ring, accept]],
    ['time_limit', [ring, accept, win]],
  ])('ends as %s at the deadline of its phase', (reason, events) => {
    expect(applyEvents(...events, deadline).state.ending?.reason).toBe(reason);
  });

  it.each([
    ['missed', [deadline, visitorLeft]],
    ['visitor_left', [visitorLeft, deadline]],
  ])('keeps %s when it is the first of two endings', (reason, events) => {
    expect(applyEvents(ring, ...events).state.ending?.reason).toBe(reason);
  });

  it('ends the active and the waiting call on sign-out', () => {
    const { state } = applyEvents(ring, accept, win, secondRing, { type: 'signed_out' });

    expect(state).toMatchObject({ calls: [], ending: { reason: 'signed_out' } });
  });
});

describe('a second call', () => {
  it('waits behind the active call', () => {
    const { state } = applyEvents(ring, accept, win, secondRing);

    expect(state.calls.map((call) => call.phase)).toEqual(['active', 'ringing']);
  });

  it('ends the active call when it is accepted', () => {
    const acceptSecond: CallEvent = { ...accept, callId: SECOND_CALL_ID };

    const { state, effects } = applyEvents(ring, accept, win, secondRing, acceptSecond);

    expect(effects).toContainEqual({ type: 'send_end', callId });
    expect(state.calls).toMatchObject([{ callId: SECOND_CALL_ID, phase: 'accepting' }]);
  });

  it('takes the screen when the active call ends', () => {
    const { state } = applyEvents(ring, accept, win, secondRing, hangUp);

    expect(state).toMatchObject({ calls: [{ callId: SECOND_CALL_ID }], ending: null });
  });

  it('leaves the active call on screen when it is cancelled', () => {
    const cancelSecond: CallEvent = { ...lose, callId: SECOND_CALL_ID };

    const { state } = applyEvents(ring, accept, win, secondRing, cancelSecond);

    expect(state).toMatchObject({ calls: [{ callId, phase: 'active' }], ending: null });
  });
});

describe('a test ring', () => {
  it.each([
    ['accept', accept],
    ['decline', hangUp],
    ['its deadline', deadline],
  ])('ends with a confirmation and no request on %s', (_name, event) => {
    const { state, effects } = applyEvents(createPush({ isTest: true }), event);

    expect(state.ending?.reason).toBe('test_completed');
    expect(effects.map((effect) => effect.type)).toEqual(['start_ringing', 'release_call']);
  });
});
