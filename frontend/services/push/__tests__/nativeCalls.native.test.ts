import { AppState, Platform } from 'react-native';

import { useCallStore } from '../../../stores/call';
import { useSessionStore } from '../../../stores/session';
import { SESSION } from '../../../testing/fixtures';
import { installServices } from '../../../testing/installServices';
import { createMemoryStorage } from '../../../testing/stubAdapters';
import { startCallController } from '../../call/startCallController';
import {
  buildServerCall,
  buildWonCall,
  CALL_ID,
  SECOND_CALL_ID,
} from '../../call/testing/callFixtures';
import { restoreSession } from '../../session';
import {
  callUiMocks,
  enqueueNativeEvent,
  enqueueRing,
  resetNativeModules,
} from '../testing/stubNativeModules';
import { createNativePushGateway } from '../nativePushGateway';

jest.mock('../../../modules/call-ui', () => require('../testing/stubNativeModules'));
jest.mock('../../call/ringtone', () => ({ startRingtoneWatcher: () => () => undefined }));

const CALL_PATH = `/api/v1/calls/${CALL_ID}`;
const SECOND_CALL_PATH = `/api/v1/calls/${SECOND_CALL_ID}`;

let stopController = () => {};

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeModules();
});

afterEach(() => {
  stopController();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function advanceTime(durationMs = 10) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the app in the order of registerApp, with the session still in the token store. */
async function launchApp(routes = {}, tokenStore = createMemoryStorage()) {
  tokenStore.items.set('lintel.session', JSON.stringify(SESSION));
  const app = installServices({
    isSignedIn: false,
    services: { pushGateway: createNativePushGateway(), tokenStore },
    routes: {
      [`GET ${CALL_PATH}`]: buildServerCall(),
      [`POST ${CALL_PATH}/accept`]: buildWonCall(),
      [`GET ${SECOND_CALL_PATH}`]: buildServerCall({ id: SECOND_CALL_ID }),
      [`POST ${SECOND_CALL_PATH}/accept`]: buildWonCall({ id: SECOND_CALL_ID }),
      ...Object.fromEntries(
        [CALL_ID, SECOND_CALL_ID].map((id) => [
          `POST /api/v1/media/room-${id}/join`,
          { iceServers: [], iceTransportPolicy: 'all' },
        ]),
      ),
      ...routes,
    },
  });
  useSessionStore.setState({ status: 'loading' });
  stopController = startCallController();
  void restoreSession();
  await advanceTime();
  const listPosts = () =>
    app.requests.filter(({ method }) => method === 'POST').map(({ path }) => path);
  return { ...app, listPosts };
}

async function launchIntoCall() {
  enqueueRing();
  enqueueNativeEvent({ type: 'accept', callId: CALL_ID });
  return launchApp({ [`GET ${CALL_PATH}`]: buildWonCall() });
}

function getPhases() {
  return useCallStore.getState().calls.map(({ callId, phase }) => [callId, phase]);
}

describe('ringing', () => {
  it('rings for the push that launched the app', async () => {
    enqueueRing();
    await launchApp();

    expect(getPhases()).toEqual([[CALL_ID, 'ringing']]);
  });

  it('shows a ring from the event stream on the system call UI', async () => {
    const { server } = await launchApp();

    server.sendEvent({ type: 'call_ringing', call: buildServerCall({ remainingMs: 40_000 }) });
    const expectedDeadline = new Date(Date.now() + 40_000).toISOString();
    await advanceTime();

    expect(callUiMocks.reportIncoming).toHaveBeenCalledWith({
      callId: CALL_ID,
      entranceName: 'Lobby door',
      propertyName: 'Cedar Court',
      unitName: '4B',
      hasCamera: 'true',
      ringDeadline: expectedDeadline,
      snapshotUrl: '',
      language: 'en',
    });
  });

  it('does not ring for a push that is 120 s late', async () => {
    enqueueRing({ remainingMs: 45_000 - 120_000 });
    await launchApp({
      [`GET ${CALL_PATH}`]: buildServerCall({ status: 'missed', cancelReason: 'missed' }),
    });

    expect(callUiMocks.reportIncoming).not.toHaveBeenCalled();
    expect(callUiMocks.reportEnded).toHaveBeenCalledWith(CALL_ID, 'unanswered');
    expect(getPhases()).toEqual([]);
  });

  it('rings for a push that only a fast clock makes look late', async () => {
    enqueueRing({ remainingMs: 45_000 - 120_000 });
    await launchApp();

    expect(callUiMocks.reportIncoming).toHaveBeenCalledTimes(1);
    expect(getPhases()).toEqual([[CALL_ID, 'ringing']]);
  });

  it('does not ring when the cancel arrives before its ring', async () => {
    const payload = { type: 'call_cancel', callId: CALL_ID, reason: 'answered_elsewhere' };
    enqueueNativeEvent({ type: 'push', payload });
    enqueueRing();
    await launchApp();

    expect(callUiMocks.reportIncoming).not.toHaveBeenCalled();
    expect(callUiMocks.reportEnded).toHaveBeenLastCalledWith(CALL_ID, 'answered_elsewhere');
    expect(getPhases()).toEqual([]);
  });

  it.each([
    ['push', 'stream'],
    ['stream', 'push'],
  ])('rings once for the same call by %s and then by %s', async (...transports) => {
    const { server } = await launchApp();

    for (const transport of transports) {
      if (transport === 'push') enqueueRing();
      else server.sendEvent({ type: 'call_ringing', call: buildServerCall() });
      await advanceTime();
    }

    expect(callUiMocks.reportIncoming).toHaveBeenCalledTimes(1);
    expect(getPhases()).toEqual([[CALL_ID, 'ringing']]);
  });

  it('stops ringing within 2 s when the cancel push is lost', async () => {
    enqueueRing();
    const { routes } = await launchApp();

    routes[`GET ${CALL_PATH}`] = buildServerCall({
      status: 'answered',
      cancelReason: 'answered_elsewhere',
    });
    await advanceTime(2_000);

    expect(callUiMocks.reportEnded).toHaveBeenCalledWith(CALL_ID, 'answered_elsewhere');
  });

  it.each([
    ['active', true],
    ['background', false],
  ] as const)(
    'when the system refuses the ring and the app is %s, sets needsRingtone to %s',
    async (appState, needsRingtone) => {
      AppState.currentState = appState;
      callUiMocks.reportIncoming.mockResolvedValue(false);
      enqueueRing();
      await launchApp();

      expect(useCallStore.getState().audioVideoByCallId[CALL_ID]).toMatchObject({ needsRingtone });
    },
  );

  it('handles the events that follow a malformed push', async () => {
    enqueueNativeEvent({ type: 'push', payload: { type: 'call_ring' } });
    enqueueRing();
    await launchApp();

    expect(getPhases()).toEqual([[CALL_ID, 'ringing']]);
  });
});

describe('system call UI actions', () => {
  it('sends an Accept that preceded JavaScript to the server, with no screen mounted', async () => {
    enqueueRing();
    enqueueNativeEvent({ type: 'accept', callId: CALL_ID });
    const { requests } = await launchApp();

    const acceptRequest = requests.find(({ path }) => path === `${CALL_PATH}/accept`);
    expect(acceptRequest?.headers.get('Authorization')).toBe(`Bearer ${SESSION.token}`);
    expect(callUiMocks.reportConnected).toHaveBeenCalledWith(CALL_ID);
    expect(getPhases()).toEqual([[CALL_ID, 'active']]);
  });

  it('sends a Decline that preceded JavaScript to the server', async () => {
    enqueueRing();
    enqueueNativeEvent({ type: 'decline', callId: CALL_ID });
    const { listPosts } = await launchApp();

    expect(listPosts()).toContain(`${CALL_PATH}/decline`);
    expect(getPhases()).toEqual([]);
  });

  it('mutes the call', async () => {
    await launchIntoCall();

    enqueueNativeEvent({ type: 'mute', callId: CALL_ID, isMuted: true });
    await advanceTime();

    expect(useCallStore.getState().audioVideoByCallId[CALL_ID]?.isMuted).toBe(true);
  });

  it('ends the call and, on Android, returns to the lock screen', async () => {
    const { listPosts } = await launchIntoCall();

    enqueueNativeEvent({ type: 'end', callId: CALL_ID });
    await advanceTime(10_000);

    expect(listPosts()).toContain(`${CALL_PATH}/end`);
    expect(callUiMocks.leaveLockScreen.mock.calls.length > 0).toBe(Platform.OS === 'android');
  });
});

describe('a second call during a call', () => {
  it('rings without interrupting the first', async () => {
    await launchIntoCall();

    enqueueRing({ callId: SECOND_CALL_ID });
    await advanceTime();

    expect(callUiMocks.reportEnded).not.toHaveBeenCalled();
    expect(getPhases()).toEqual([
      [CALL_ID, 'active'],
      [SECOND_CALL_ID, 'ringing'],
    ]);
  });

  it('ends the first when it is accepted, and stays over the lock screen', async () => {
    const { listPosts } = await launchIntoCall();

    enqueueRing({ callId: SECOND_CALL_ID });
    enqueueNativeEvent({ type: 'accept', callId: SECOND_CALL_ID });
    await advanceTime();

    expect(listPosts()).toContain(`${CALL_PATH}/end`);
    expect(callUiMocks.reportEnded.mock.calls).toEqual([[CALL_ID, 'local_ended']]);
    expect(callUiMocks.leaveLockScreen).not.toHaveBeenCalled();
    expect(getPhases()).toEqual([[SECOND_CALL_ID, 'active']]);
  });
});

describe('an unreadable keychain', () => {
  async function launchWithUnreadableKeychain() {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const tokenStore = createMemoryStorage();
    const readItem = jest.spyOn(tokenStore, 'getItem').mockRejectedValue(new Error('Locked'));
    enqueueRing();
    return { ...(await launchApp({}, tokenStore)), tokenStore, readItem };
  }

  it('rings, sends no request without a token and does not sign out', async () => {
    const { requests, tokenStore } = await launchWithUnreadableKeychain();

    await advanceTime(5_000);

    expect(getPhases()).toEqual([[CALL_ID, 'ringing']]);
    expect(requests).toEqual([]);
    expect(useSessionStore.getState().status).toBe('unreadable');
    expect(tokenStore.items.has('lintel.session')).toBe(true);
  });

  it('answers the call once the keychain is readable', async () => {
    const { readItem } = await launchWithUnreadableKeychain();

    readItem.mockRestore();
    enqueueNativeEvent({ type: 'accept', callId: CALL_ID });
    await advanceTime();

    expect(getPhases()).toEqual([[CALL_ID, 'active']]);
  });
});
