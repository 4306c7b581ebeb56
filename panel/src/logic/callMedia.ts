import {
  type ApiClient,
  type CandidateQueue,
  createCandidateQueue,
  type Schemas,
  unwrapResponse,
} from '@lintel/api-client';

import { stopStream } from '../adapters/mediaStreams';
import type { PanelAdapters, Peer } from '../adapters/types';
import { retryRequest } from './errors';

export interface MediaState {
  isConnected: boolean;
  hasMicrophoneFailed: boolean;
}

export interface CallMedia {
  handleSignal: (signal: Schemas['MediaSignal']) => void;
  /** Starts media on this phone's connection, present or future, and closes all others. */
  setWinner: (peerId: string) => void;
  close: () => void;
}

interface Connection {
  peerId: string;
  candidates: CandidateQueue<Schemas['IceCandidate']>;
  peer?: Peer;
  isNegotiated?: boolean;
}

type OutgoingSignal =
  { kind: 'answer'; sdp: string } | { kind: 'candidate'; candidate: Schemas['IceCandidate'] };

export function createCallMedia(
  api: ApiClient,
  { camera, createPeer, openMicrophone }: PanelAdapters,
  room: string,
  onChange: (state: MediaState) => void,
): CallMedia {
  const params = { path: { room } };
  const connectionsById = new Map<string, Connection>();
  const currentConnections = new Map<string, Connection>();
  let winnerPeerId: string | null = null;
  let microphone: MediaStream | null = null;
  let hasMicrophoneFailed = false;
  let isClosed = false;

  const joinRoom = (): Promise<Schemas['MediaRoom'] | null> =>
    unwrapResponse(api.POST('/api/v1/media/{room}/join', { params })).catch(() => null);
  const initialJoin = joinRoom();

  function updateWinner(): void {
    if (isClosed || winnerPeerId === null) return;
    const connection = currentConnections.get(winnerPeerId);
    const peer = connection?.isNegotiated ? connection.peer : undefined;
    for (const stream of [camera.store.getState().stream, microphone]) {
      if (stream) peer?.sendStream(stream);
    }
    peer?.playRemoteAudio();
    onChange({ isConnected: peer?.isConnected() ?? false, hasMicrophoneFailed });
  }
  const unsubscribeFromCamera = camera.store.subscribe(updateWinner);

  function closeConnection(peerId: string): void {
    currentConnections.get(peerId)?.peer?.close();
    currentConnections.delete(peerId);
  }

  /** Candidates travel in separate requests, so they can arrive before their offer. */
  function getConnection({ connectionId, peerId }: Schemas['MediaSignal']): Connection {
    const connection: Connection = connectionsById.get(connectionId) ?? {
      peerId,
      candidates: createCandidateQueue((candidate) => {
        if (isCurrent(connection)) connection.peer?.addCandidate(candidate);
      }),
    };
    connectionsById.set(connectionId, connection);
    return connection;
  }

  function isCurrent(connection: Connection): boolean {
    return currentConnections.get(connection.peerId) === connection;
  }

  async function answerOffer(offer: Schemas['MediaSignal'], offerSdp: string): Promise<void> {
    const { connectionId, peerId } = offer;
    const connection = getConnection(offer);
    if (connection.peer || isCurrent(connection)) return;
    closeConnection(peerId);
    currentConnections.set(peerId, connection);
    const mediaRoom = (await initialJoin) ?? (await joinRoom());
    if (!mediaRoom || !isCurrent(connection)) return;

    const sendSignal = (signal: OutgoingSignal): void => {
      const body = { ...signal, connectionId, peerId };
      retryRequest(() =>
        unwrapResponse(api.POST('/api/v1/media/{room}/signals', { params, body })),
      ).catch(console.warn);
    };
    connection.peer = createPeer({
      room: mediaRoom,
      onCandidate: (candidate) => sendSignal({ kind: 'candidate', candidate }),
      onStateChange: updateWinner,
    });
    const sdp = await connection.peer.createAnswer(offerSdp);
    if (!isCurrent(connection)) return;
    sendSignal({ kind: 'answer', sdp });
    connection.isNegotiated = true;
    connection.candidates.flush();
    updateWinner();
  }

  async function startMicrophone(): Promise<void> {
    try {
      microphone = await openMicrophone();
      if (isClosed) stopStream(microphone);
    } catch {
      hasMicrophoneFailed = true;
    }
    updateWinner();
  }

  return {
    handleSignal: (signal) => {
      const isOtherPeer = winnerPeerId !== null && signal.peerId !== winnerPeerId;
      if (isClosed || isOtherPeer || signal.room !== room) return;
      // A phone that gets no answer offers again, so a failure needs no recovery here.
      if (signal.kind === 'offer' && signal.sdp)
        answerOffer(signal, signal.sdp).catch(console.warn);
      if (signal.candidate) getConnection(signal).candidates.add(signal.candidate);
    },
    setWinner: (peerId) => {
      if (winnerPeerId !== null) return;
      winnerPeerId = peerId;
      // Video goes first: it must wait neither for the microphone nor for the cleanup.
      updateWinner();
      void startMicrophone();
      for (const id of currentConnections.keys()) if (id !== peerId) closeConnection(id);
    },
    close: () => {
      isClosed = true;
      unsubscribeFromCamera();
      stopStream(microphone);
      for (const id of currentConnections.keys()) closeConnection(id);
    },
  };
}
