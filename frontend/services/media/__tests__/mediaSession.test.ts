import { INITIAL_MEDIA_STATE, MediaSession } from '../mediaSession';
import type { IncomingSignal } from '../peerLink';
import { StubMediaEngine } from '../testing/stubMediaEngine';

const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

function createSession({ hasCamera = true } = {}) {
  const engine = new StubMediaEngine();
  const signaling = {
    joinRoom: jest.fn().mockResolvedValue({ iceServers: [], iceTransportPolicy: 'all' }),
    waitUntilReady: jest.fn().mockResolvedValue(undefined),
    reconnect: jest.fn(),
    sendSignal: jest.fn().mockResolvedValue(undefined),
    createConnectionId: () => `connection-${engine.connections.length}`,
  };
  const onChange = jest.fn();
  const session = new MediaSession({ engine, signaling, hasCamera, onChange });
  const getState = () => onChange.mock.lastCall?.[0] ?? INITIAL_MEDIA_STATE;
  return { engine, signaling, session, getState };
}

async function createConnectedSession() {
  const context = createSession();
  context.session.connect('room');
  await advanceTime(0);
  context.engine.latestConnection.changeState('connected');
  return context;
}

function buildSignal(fields: Partial<IncomingSignal>): IncomingSignal {
  const defaults = { room: 'room', peerId: 'peer', connectionId: 'connection-1' };
  return { ...defaults, kind: 'answer', sdp: null, candidate: null, ...fields };
}

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('negotiation', () => {
  it.each([
    [true, ['audio:sendrecv', 'video:recvonly']],
    [false, ['audio:sendrecv']],
  ])('never offers to send video (hasCamera: %s)', async (hasCamera, expected) => {
    const { session, engine } = createSession({ hasCamera });

    session.connect('room');
    await advanceTime(0);

    expect(engine.latestConnection.transceivers).toEqual(expected);
  });

  it('does not offer before the event stream can deliver the answer', async () => {
    const { session, signaling } = createSession();
    signaling.waitUntilReady.mockReturnValue(new Promise(() => {}));

    session.connect('room');
    await advanceTime(5_000);

    expect(signaling.sendSignal).not.toHaveBeenCalled();
  });

  it.each([
    ['candidate then answer', [{ kind: 'candidate', candidate }, { sdp: 'answer-sdp' }]],
    ['answer then candidate', [{ sdp: 'answer-sdp' }, { kind: 'candidate', candidate }]],
  ] as const)('applies a remote candidate in the order %s', async (_order, signals) => {
    const { session, engine } = createSession();
    session.connect('room');
    await advanceTime(0);

    signals.forEach((fields) => session.receiveSignal(buildSignal(fields)));
    await advanceTime(0);

    expect(engine.latestConnection.remoteCandidates).toEqual([candidate]);
  });

  it('holds local candidates until the offer is delivered', async () => {
    const { session, engine, signaling } = createSession();
    signaling.sendSignal.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 500)));
    session.connect('room');
    await advanceTime(0);

    engine.latestConnection.emit('icecandidate', { candidate });

    expect(signaling.sendSignal).toHaveBeenCalledTimes(1);
    await advanceTime(500);
    expect(signaling.sendSignal.mock.lastCall[1]).toMatchObject({ kind: 'candidate', candidate });
  });

  it('offers on a new connection when no answer arrives in 2 s', async () => {
    const { session, engine } = createSession();

    session.connect('room');
    await advanceTime(2_000);

    expect(engine.connections.map((peer) => peer.connectionState)).toEqual(['closed', 'new']);
  });

  it('reconnects the event stream when an offer gets no answer', async () => {
    const { session, signaling } = createSession();

    session.connect('room');
    await advanceTime(2_000);

    expect(signaling.reconnect).toHaveBeenCalledTimes(1);
  });

  it('ignores the late answer to a replaced connection', async () => {
    const { session, engine } = createSession();
    session.connect('room');
    await advanceTime(2_000);

    session.receiveSignal(buildSignal({ connectionId: 'connection-1', sdp: 'answer-sdp' }));

    expect(engine.latestConnection.remoteSdp).toBeNull();
  });

  it('stops offering once closed', async () => {
    const { session, engine } = createSession();

    session.connect('room');
    session.close();
    await advanceTime(60_000);

    expect(engine.connections).toEqual([]);
  });
});

describe('the microphone', () => {
  it('stays closed before the call is won', async () => {
    const { session, engine } = await createConnectedSession();

    await session.openMicrophone();

    expect(engine.openMicrophones.size).toBe(0);
  });

  it('has an inactive encoding during the ring', async () => {
    const { engine } = await createConnectedSession();

    expect(engine.latestConnection.isSendingAudio).toBe(false);
  });

  it('is sent on the negotiated connection once the call is won', async () => {
    const { session, engine } = await createConnectedSession();

    session.startConversation();
    await advanceTime(0);

    expect(engine.connections).toMatchObject([
      { sentTrack: { kind: 'audio', enabled: true }, isSendingAudio: true },
    ]);
  });

  it('is sent muted when mute preceded it', async () => {
    const { session, engine } = await createConnectedSession();

    session.setMuted(true);
    session.startConversation();
    await advanceTime(0);

    expect(engine.latestConnection.sentTrack?.enabled).toBe(false);
  });

  it('is closed when it opens after the call has ended', async () => {
    const { session, engine } = await createConnectedSession();
    const microphone = await engine.openMicrophone();
    jest
      .spyOn(engine, 'openMicrophone')
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 500, microphone)));
    session.startConversation();
    await advanceTime(0);

    session.close();
    await advanceTime(500);

    expect(engine.openMicrophones.size).toBe(0);
  });

  it('does not delay the negotiation of a phone that woke late', async () => {
    const { session, engine, signaling } = createSession();
    jest.spyOn(engine, 'openMicrophone').mockReturnValue(new Promise(() => {}));

    session.startConversation();
    session.connect('room');
    await advanceTime(0);

    expect(signaling.sendSignal.mock.lastCall[1]).toMatchObject({ kind: 'offer' });
  });

  it('leaves the call connected when another app holds it', async () => {
    const { session, engine, getState } = await createConnectedSession();
    jest.spyOn(engine, 'openMicrophone').mockRejectedValue(new Error('NotReadableError'));

    session.startConversation();
    await advanceTime(0);

    expect(getState()).toMatchObject({ status: 'connected', microphone: 'unavailable' });
  });
});

describe('failures', () => {
  it('reports a failure 6 s after the win when the media endpoint is unreachable', async () => {
    const { session, signaling, getState } = createSession();
    signaling.joinRoom.mockRejectedValue(new Error('unreachable'));

    session.connect('room');
    session.startConversation();
    await advanceTime(6_000);

    expect(getState().status).toBe('failed');
  });

  it('moves the microphone to a new connection after ICE fails', async () => {
    const { session, engine } = await createConnectedSession();
    session.startConversation();
    await advanceTime(0);

    engine.latestConnection.changeState('failed');
    await advanceTime(0);

    expect(engine.connections[1]).toMatchObject({
      sentTrack: { kind: 'audio' },
      isSendingAudio: true,
    });
  });

  it('keeps a connection that recovers within 3 s', async () => {
    const { engine, getState } = await createConnectedSession();

    engine.latestConnection.changeState('disconnected');
    await advanceTime(2_999);
    engine.latestConnection.changeState('connected');
    await advanceTime(60_000);

    expect(engine.connections).toHaveLength(1);
    expect(getState().status).toBe('connected');
  });
});
