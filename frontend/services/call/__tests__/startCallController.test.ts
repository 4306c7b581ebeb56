import { createAudioPlayer } from 'expo-audio';

import { useCallStore } from '../../../stores/call';
import { useSessionStore } from '../../../stores/session';
import { buildErrorResponse } from '../../../testing/fixtures';
import { endSession } from '../../session';
import { acceptCall, hangUpCall } from '../callActions';
import {
  buildIncomingCall,
  buildServerCall,
  buildWonCall,
  CALL_ID,
  SECOND_CALL_ID,
} from '../testing/callFixtures';
import { advanceTime, startCallHarness } from '../testing/callHarness';

jest.mock('expo-audio', () => require('../testing/stubAudio'));

const ACCEPT_ROUTE = `POST /api/v1/calls/${CALL_ID}/accept`;
const GET_CALL_ROUTE = `GET /api/v1/calls/${CALL_ID}`;
const END_ROUTE = `POST /api/v1/calls/${CALL_ID}/end`;

const getPhases = () => useCallStore.getState().calls.map((call) => call.phase);
const getEndReason = () => useCallStore.getState().ending?.reason;
const getPlayer = () => jest.mocked(createAudioPlayer).mock.results.at(-1)?.value;

describe('ringing', () => {
  it('plays one ringtone for a call that arrives by push and by stream', async () => {
    const harness = await startCallHarness();

    harness.gateway.emitRing(buildIncomingCall());
    await harness.emitRingEvent();

    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  });

  it('plays no ringtone while the system call UI plays one', async () => {
    const harness = await startCallHarness();
    jest.spyOn(harness.gateway.callUi, 'reportIncoming').mockResolvedValue(true);

    await harness.emitRingEvent();

    expect(getPhases()).toEqual(['ringing']);
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  it('stops ringing within 2 s of a lost cancel', async () => {
    const harness = await startCallHarness();
    await harness.emitRingEvent();

    harness.routes[GET_CALL_ROUTE] = buildServerCall({ cancelReason: 'answered_elsewhere' });
    await advanceTime(2_000);

    expect(getPlayer().pause).toHaveBeenCalled();
    expect(harness.gateway.getSystemCallStatus(CALL_ID)).toBe('answered_elsewhere');
  });

  it('stops ringing at the deadline when the server is unreachable', async () => {
    const harness = await startCallHarness();
    harness.routes[GET_CALL_ROUTE] = () => Promise.reject(new TypeError('Network request failed'));

    await harness.emitRingEvent();
    await advanceTime(45_000);

    expect(getEndReason()).toBe('missed');
  });

  it('rings for a call that began while the stream was down', async () => {
    const harness = await startCallHarness();
    harness.routes['GET /api/v1/calls/active'] = [buildServerCall()];

    await harness.emitEvent({ type: 'ready' });

    expect(getPhases()).toEqual(['ringing']);
  });

  it('negotiates media during the ring without opening the microphone', async () => {
    const harness = await startCallHarness();

    await harness.emitRingEvent();

    expect(harness.countRequests(`POST /api/v1/media/room-${CALL_ID}/signals`)).toBe(1);
    expect(harness.engine.openMicrophones.size).toBe(0);
  });

  it('makes no call request for a test ring', async () => {
    const harness = await startCallHarness();

    harness.gateway.emitRing(buildIncomingCall({ isTest: true }));
    await advanceTime(5_000);

    expect(getPhases()).toEqual(['ringing']);
    expect(harness.countRequests(GET_CALL_ROUTE)).toBe(0);
  });

  it('clears a push from the system call UI when nobody is signed in', async () => {
    const harness = await startCallHarness();
    await endSession();

    harness.gateway.emitRing(buildIncomingCall());

    expect(getPhases()).toEqual([]);
    expect(harness.gateway.getSystemCallStatus(CALL_ID)).toBe('remote_ended');
  });
});

describe('a launch by push', () => {
  it('sends an accept that preceded the launch, with no screen mounted', async () => {
    const harness = await startCallHarness((gateway) => {
      gateway.emitRing(buildIncomingCall());
      gateway.emitAction({ type: 'accept', callId: CALL_ID });
    });

    expect(harness.countRequests(ACCEPT_ROUTE)).toBe(1);
    expect(harness.gateway.getSystemCallStatus(CALL_ID)).toBe('connected');
  });

  it('never rings for a call whose cancel was queued behind its ring', async () => {
    await startCallHarness((gateway) => {
      gateway.emitRing(buildIncomingCall());
      gateway.emitAnsweredElsewhere(CALL_ID);
    });

    expect(useCallStore.getState()).toMatchObject({ calls: [], ending: null });
  });

  it('rings without signing out while the keychain is unreadable', async () => {
    const harness = await startCallHarness();
    harness.lockKeychain();

    harness.gateway.emitRing(buildIncomingCall());
    await advanceTime(3_000);

    expect(getPhases()).toEqual(['ringing']);
    expect(useSessionStore.getState().status).toBe('unreadable');
  });

  it('reads the keychain again on accept', async () => {
    const harness = await startCallHarness();
    const unlockKeychain = harness.lockKeychain();
    harness.gateway.emitRing(buildIncomingCall());
    await advanceTime(0);

    unlockKeychain();
    harness.gateway.emitAction({ type: 'accept', callId: CALL_ID });
    await advanceTime(0);

    expect(getPhases()).toEqual(['active']);
  });
});

describe('accepting', () => {
  it('never opens the microphone of a phone that loses', async () => {
    const harness = await startCallHarness();
    const openMicrophone = jest.spyOn(harness.engine, 'openMicrophone');
    harness.routes[ACCEPT_ROUTE] = () =>
      buildErrorResponse(409, 'call_already_answered', { cancelReason: 'answered_elsewhere' });

    await harness.answer();

    expect(getEndReason()).toBe('answered_elsewhere');
    expect(openMicrophone).not.toHaveBeenCalled();
  });

  it('repeats an accept that failed in transit', async () => {
    const harness = await startCallHarness();
    harness.routes[ACCEPT_ROUTE] = jest
      .fn()
      .mockRejectedValueOnce(new TypeError('Network request failed'))
      .mockReturnValue(buildWonCall());

    await harness.answer();
    await advanceTime(1_000);

    expect(getPhases()).toEqual(['active']);
  });

  it('resumes muted a call that this phone won before a restart', async () => {
    const harness = await startCallHarness();
    harness.routes['GET /api/v1/calls/active'] = [buildWonCall()];

    await harness.emitEvent({ type: 'ready' });

    expect(harness.engine.latestConnection.sentTrack).toMatchObject({ enabled: false });
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });
});

describe('an active call', () => {
  it('follows the mute button of the system call UI', async () => {
    const harness = await startCallHarness();
    await harness.answer();

    harness.gateway.emitAction({ type: 'mute', callId: CALL_ID, isMuted: true });

    expect(harness.engine.latestConnection.sentTrack?.enabled).toBe(false);
  });

  it('is not interrupted by the ringtone of a second call', async () => {
    const harness = await startCallHarness();
    await harness.answer();
    jest.mocked(createAudioPlayer).mockClear();

    await harness.emitRingEvent({ id: SECOND_CALL_ID });

    expect(getPhases()).toEqual(['active', 'ringing']);
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  it('ends on the server when the second call is accepted', async () => {
    const harness = await startCallHarness();
    await harness.answer();
    await harness.emitRingEvent({ id: SECOND_CALL_ID });

    acceptCall(SECOND_CALL_ID);
    await advanceTime(0);

    expect(harness.countRequests(END_ROUTE)).toBe(1);
    expect(harness.engine.connections.map((peer) => peer.connectionState)).toEqual([
      'closed',
      'new',
    ]);
  });

  it('closes the microphone and the connection on sign-out', async () => {
    const harness = await startCallHarness();
    await harness.answer();

    await endSession();

    expect(harness.engine.openMicrophones.size).toBe(0);
    expect(harness.engine.latestConnection.connectionState).toBe('closed');
  });

  it('ends when the call becomes a 404 for a removed member', async () => {
    const harness = await startCallHarness();
    await harness.answer();

    harness.routes[GET_CALL_ROUTE] = () => buildErrorResponse(404, 'not_found');
    await advanceTime(5_000);

    expect(getEndReason()).toBe('access_ended');
  });

  it('leaves the lock screen when its ending goes away', async () => {
    const harness = await startCallHarness();
    const leaveLockScreen = jest.spyOn(harness.gateway.callUi, 'leaveLockScreen');
    await harness.answer();

    hangUpCall(CALL_ID);

    expect(leaveLockScreen).not.toHaveBeenCalled();
    await advanceTime(1_500);
    expect(leaveLockScreen).toHaveBeenCalledTimes(1);
  });
});
