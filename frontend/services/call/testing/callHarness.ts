import type { StreamEvent } from '@lintel/api-client';
import { act } from '@testing-library/react-native';

import { createFakePushGateway, type FakePushGateway } from '../../../../dev/fakes/fakePushGateway';
import { useSessionStore } from '../../../stores/session';
import { SESSION } from '../../../testing/fixtures';
import { installServices } from '../../../testing/installServices';
import type { Routes } from '../../../testing/stubServer';
import { StubMediaEngine } from '../../media/testing/stubMediaEngine';
import { acceptCall } from '../callActions';
import type { ServerCall } from '../callTypes';
import { startCallController } from '../startCallController';
import { buildServerCall, buildWonCall, CALL_ID, SECOND_CALL_ID } from './callFixtures';

let stopController: (() => void) | undefined;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => {
  act(() => stopController?.());
  jest.clearAllTimers();
});

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function buildCallRoutes(id: string): Routes {
  return {
    [`GET /api/v1/calls/${id}`]: buildServerCall({ id }),
    [`POST /api/v1/calls/${id}/accept`]: buildWonCall({ id }),
    [`POST /api/v1/calls/${id}/decline`]: null,
    [`POST /api/v1/calls/${id}/end`]: null,
    [`POST /api/v1/calls/${id}/replies`]: null,
    [`POST /api/v1/media/room-${id}/join`]: { iceServers: [], iceTransportPolicy: 'all' },
    [`POST /api/v1/media/room-${id}/signals`]: null,
  };
}

/** Starts the call controller on stubs and fake timers, signed in and with a ready stream. */
export async function startCallHarness(beforeStart?: (gateway: FakePushGateway) => void) {
  const gateway = createFakePushGateway({});
  const engine = new StubMediaEngine();
  const routes: Routes = {
    'GET /api/v1/calls/active': [],
    ...buildCallRoutes(CALL_ID),
    ...buildCallRoutes(SECOND_CALL_ID),
  };
  const app = installServices({ routes, services: { pushGateway: gateway, mediaEngine: engine } });

  async function runAction(action: () => unknown): Promise<void> {
    await act(async () => void action());
    await advanceTime(0);
  }

  const emitEvent = (event: StreamEvent) => runAction(() => app.server.sendEvent(event));
  const emitRingEvent = (overrides: Partial<ServerCall> = {}) =>
    emitEvent({ type: 'call_ringing', call: buildServerCall(overrides) });
  const getRequestBodies = (route: string) =>
    app.requests
      .filter(({ method, path }) => `${method} ${path}` === route)
      .map(({ body }) => body);

  beforeStart?.(gateway);
  stopController = startCallController();
  await advanceTime(0);
  await emitEvent({ type: 'ready' });

  return {
    gateway,
    engine,
    routes,
    runAction,
    emitEvent,
    emitRingEvent,
    getRequestBodies,
    countRequests: (route: string) => getRequestBodies(route).length,

    async answer(overrides?: Partial<ServerCall>) {
      if (overrides) routes[`POST /api/v1/calls/${CALL_ID}/accept`] = buildWonCall(overrides);
      await emitRingEvent();
      await runAction(() => acceptCall(CALL_ID));
    },

    connectMedia: () =>
      runAction(() => {
        engine.latestConnection.emit('track', { track: { kind: 'video', enabled: true } });
        engine.latestConnection.changeState('connected');
      }),

    /** Returns the function that makes the keychain readable again. */
    lockKeychain() {
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      const getItem = jest.spyOn(app.services.tokenStore, 'getItem');
      getItem.mockRejectedValue(new Error('errSecInteractionNotAllowed'));
      useSessionStore.setState({ status: 'unreadable', session: null });
      return () => getItem.mockResolvedValue(JSON.stringify(SESSION));
    },
  };
}
