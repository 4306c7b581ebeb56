import { createStore } from 'zustand/vanilla';

import type { CameraState } from '../adapters/types';
import { createPanel } from '../logic/panel';

export const unit = { id: 'unit-1', name: '4B', residentNames: [] };
export const ringingCall = {
  id: 'call-1',
  unitName: '4B',
  status: 'ringing',
  answeredPeerId: null,
  mediaRoom: 'room-1',
  remainingMs: 45_000,
  canLeaveMessage: false,
  reply: null,
};

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

export function createFakeStream() {
  const track = Object.assign(new EventTarget(), { stop: jest.fn() });
  return { track, stream: { getTracks: () => [track] } as unknown as MediaStream };
}

function createFakePeer() {
  return {
    createAnswer: jest.fn(async (offerSdp: string) => `answer to ${offerSdp}`),
    addCandidate: jest.fn(),
    sendStream: jest.fn(),
    playRemoteAudio: jest.fn(),
    isConnected: () => true,
    close: jest.fn(),
  };
}

/** A paired, connected panel over a fake server. Requires Jest's fake timers. */
export async function createTestPanel(initialToken: string | null = 'token') {
  let token = initialToken;
  let eventStream: ReadableStreamDefaultController | undefined;
  const requests: { route: string; body: string }[] = [];
  const enqueueEvent = (event: object) =>
    eventStream?.enqueue(Buffer.from(`data: ${JSON.stringify(event)}\n\n`));
  const routes: Record<string, () => unknown> = {
    'GET /events': () => {
      const body = new ReadableStream({ start: (controller) => (eventStream = controller) });
      enqueueEvent({ type: 'ready' });
      return new Response(body);
    },
    'GET /panel': () => ({ hasCamera: true }),
    'POST /panel/calls': () => ringingCall,
    'GET /panel/calls/call-1': () => ringingCall,
  };
  const cameraStream = createFakeStream().stream;
  const microphone = createFakeStream();
  const peers: ReturnType<typeof createFakePeer>[] = [];
  const adapters = {
    baseUrl: 'https://api.test',
    defaultLanguage: 'en' as const,
    fetch: async (request: Request) => {
      const route = `${request.method} ${new URL(request.url).pathname.replace('/api/v1', '')}`;
      requests.push({ route, body: await request.text() });
      const result = (await routes[route]?.()) ?? {};
      return result instanceof Response ? result : Response.json(result);
    },
    tokenStore: { getToken: () => token, setToken: (value: string | null) => (token = value) },
    camera: {
      store: createStore<CameraState>(() => ({ status: 'ready', stream: cameraStream })),
      setEnabled: jest.fn(),
      captureSnapshot: jest.fn().mockResolvedValue(null),
      readQrCode: jest.fn().mockResolvedValue(null),
    },
    tones: { setRingback: jest.fn(), playChime: jest.fn() },
    openMicrophone: jest.fn().mockResolvedValue(microphone.stream),
    createPeer: () => {
      const peer = createFakePeer();
      peers.push(peer);
      return peer;
    },
  };
  const panel = createPanel(adapters);
  await flushPromises();

  const sendEvent = (event: object) => {
    enqueueEvent(event);
    return flushPromises();
  };
  return {
    panel,
    adapters,
    routes,
    peers,
    cameraStream,
    microphone,
    sendEvent,
    sendCallUpdate: (changes: object) =>
      sendEvent({ type: 'panel_call_updated', call: { ...ringingCall, ...changes } }),
    sendSignal: (signal: object) =>
      sendEvent({ type: 'media_signal', signal: { room: 'room-1', ...signal } }),
    getRequestBodies: (route: string) =>
      requests.filter((request) => request.route === route).map(({ body }) => body),
  };
}

export type TestPanel = Awaited<ReturnType<typeof createTestPanel>>;
