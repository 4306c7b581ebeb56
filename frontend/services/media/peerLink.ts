import { createCandidateQueue, type Schemas } from '@lintel/api-client';

import type { IceCandidate, MediaTrack, PeerConnection } from './mediaEngine';

export type IncomingSignal = Schemas['MediaSignal'];
export type OutgoingSignal = { connectionId: string } & (
  { kind: 'offer'; sdp: string } | { kind: 'candidate'; candidate: IceCandidate }
);

interface PeerLinkOptions {
  connection: PeerConnection;
  connectionId: string;
  hasCamera: boolean;
  sendSignal(signal: OutgoingSignal): Promise<void>;
  onAnswer(): void;
  onVideoTrack(track: MediaTrack): void;
  onStateChange(state: PeerConnection['connectionState']): void;
  onError(): void;
}

export interface PeerLink {
  receiveSignal(signal: IncomingSignal): void;
  sendTrack(track: MediaTrack): void;
  close(): void;
}

/** Negotiates one peer connection as the offerer, with no local track. */
export function openPeerLink(options: PeerLinkOptions): PeerLink {
  const { connection, connectionId } = options;
  let isClosed = false;

  const remoteCandidates = createCandidateQueue<IceCandidate>((candidate) => {
    if (!isClosed) connection.addIceCandidate(candidate).catch(ignoreCandidateError);
  });
  // Requests can overtake each other, and the panel learns `connectionId` from the offer.
  const localCandidates = createCandidateQueue<IceCandidate>((candidate) => {
    if (isClosed) return;
    options.sendSignal({ kind: 'candidate', connectionId, candidate }).catch(ignoreCandidateError);
  });

  // Native libwebrtc records and sends the microphone on an active encoding even without a track.
  const { sender } = connection.addTransceiver('audio', {
    direction: 'sendrecv',
    sendEncodings: [{ active: false }],
  });
  if (options.hasCamera) connection.addTransceiver('video', { direction: 'recvonly' });

  function reportError(): void {
    if (!isClosed) options.onError();
  }

  // ICE needs only one working pair, and reports `failed` by itself when it has none.
  function ignoreCandidateError(): void {}

  async function createLocalOffer(): Promise<string> {
    const { sdp = '' } = await connection.createOffer();
    await connection.setLocalDescription({ type: 'offer', sdp });
    return sdp;
  }

  async function startSending(track: MediaTrack): Promise<void> {
    // setLocalDescription replaces the sender's parameters.
    await localOffer;
    await sender.replaceTrack(track);
    const parameters = sender.getParameters();
    for (const encoding of parameters.encodings) encoding.active = true;
    await sender.setParameters(parameters);
  }

  async function sendOffer(sdp: string): Promise<void> {
    if (!isClosed) await options.sendSignal({ kind: 'offer', connectionId, sdp });
    localCandidates.flush();
  }

  async function applyAnswer(sdp: string): Promise<void> {
    options.onAnswer();
    await connection.setRemoteDescription({ type: 'answer', sdp });
    remoteCandidates.flush();
  }

  connection.addEventListener('icecandidate', (event) => {
    if (!event.candidate?.candidate) return;
    const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate;
    localCandidates.add({ candidate, sdpMid, sdpMLineIndex });
  });
  connection.addEventListener('track', ({ track }) => {
    if (!isClosed && track?.kind === 'video') options.onVideoTrack(track);
  });
  connection.addEventListener('connectionstatechange', () => {
    if (!isClosed) options.onStateChange(connection.connectionState);
  });

  const localOffer = createLocalOffer();
  localOffer.then(sendOffer).catch(reportError);

  return {
    receiveSignal(signal) {
      if (isClosed || signal.connectionId !== connectionId) return;
      if (signal.kind === 'answer' && signal.sdp) applyAnswer(signal.sdp).catch(reportError);
      if (signal.kind === 'candidate' && signal.candidate) remoteCandidates.add(signal.candidate);
    },
    sendTrack(track) {
      startSending(track).catch(reportError);
    },
    close() {
      isClosed = true;
      connection.close();
    },
  };
}
