import fc from 'fast-check';

import { applyCallEvent, CALL_LIMIT_MS, findCall, INITIAL_CALL_STATE } from '../callMachine';
import type { CallEvent, CallState } from '../callTypes';
import { buildIncomingCall, buildServerCall, buildWonCall } from '../testing/callFixtures';

const nowMs = 1_000_000;

const eventArbitrary = fc
  .tuple(fc.constantFrom('a', 'b', 'c'), fc.integer({ min: -200_000, max: 4_000_000 }))
  .chain(([callId, offsetMs]) =>
    fc.constantFrom<CallEvent>(
      {
        type: 'push_received',
        call: buildIncomingCall({ callId, ringDeadlineMs: nowMs + offsetMs }),
        nowMs,
      },
      { type: 'call_fetched', call: buildServerCall({ id: callId }), nowMs },
      { type: 'call_fetched', call: buildWonCall({ id: callId }), nowMs },
      { type: 'call_cancelled', callId, reason: 'answered_elsewhere' },
      { type: 'snapshot_uploaded', callId, snapshotUrl: 'url' },
      { type: 'accept_requested', callId, nowMs },
      { type: 'hang_up_requested', callId },
      { type: 'deadline_reached', callId },
      { type: 'signed_out' },
      { type: 'ending_dismissed' },
    ),
  );

function traceEvents(events: CallEvent[]) {
  let state: CallState = INITIAL_CALL_STATE;
  return events.map((event) => {
    const before = state;
    const transition = applyCallEvent(before, event);
    state = transition.state;
    return { event, before, ...transition };
  });
}

function checkTraces(assertTrace: (steps: ReturnType<typeof traceEvents>) => void) {
  const events = fc.array(eventArbitrary, { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(events, (sample) => assertTrace(traceEvents(sample))),
    { seed: 2027, numRuns: 300 },
  );
}

describe('for any order of events', () => {
  it('keeps every call behind the first one ringing', () => {
    checkTraces((steps) => {
      const waitingCalls = steps.flatMap(({ state }) => state.calls.slice(1));
      expect(waitingCalls.filter((call) => call.phase !== 'ringing')).toEqual([]);
    });
  });

  it('rings each call at most once', () => {
    checkTraces((steps) => {
      const callIds = steps
        .flatMap((step) => step.effects)
        .flatMap((effect) => (effect.type === 'start_ringing' ? [effect.call.callId] : []));
      expect(callIds).toEqual([...new Set(callIds)]);
    });
  });

  it('starts a conversation only on a response that names this phone the winner', () => {
    checkTraces((steps) => {
      for (const { event, effects } of steps) {
        const start = effects.find((effect) => effect.type === 'start_conversation');
        if (start) expect(event).toMatchObject({ call: { id: start.callId, status: 'answered' } });
      }
    });
  });

  it('releases every call that leaves the state', () => {
    checkTraces((steps) => {
      for (const { before, state, effects } of steps) {
        const removedIds = before.calls
          .map((call) => call.callId)
          .filter((id) => !findCall(state, id));
        const releasedIds = effects.flatMap((effect) =>
          effect.type === 'release_call' ? [effect.callId] : [],
        );
        expect(releasedIds).toEqual(expect.arrayContaining(removedIds));
      }
    });
  });

  it('never revives an ended call', () => {
    checkTraces((steps) => {
      const reactivatedCalls = steps.flatMap(({ state }) =>
        state.endedCalls.filter(({ callId }) => findCall(state, callId)),
      );
      expect(reactivatedCalls).toEqual([]);
    });
  });

  it('never shows an ending over a live call', () => {
    checkTraces((steps) => {
      expect(steps.filter(({ state }) => state.ending && state.calls.length > 0)).toEqual([]);
    });
  });

  it('gives every live call a deadline within the call limit', () => {
    checkTraces((steps) => {
      const calls = steps.flatMap(({ state }) => state.calls);
      expect(calls.filter((call) => call.deadlineMs > nowMs + CALL_LIMIT_MS)).toEqual([]);
    });
  });
});
