import type { Schemas } from '@lintel/api-client';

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
  let remoteDescriptionSet: Promise<void> | null = null;
  const queuedCandidates: IceCandidate[] = [];

  const { sender } = connection.addTransceiver('audio', { direction: 'sendrecv' });
  if (options.hasCamera) connection.addTransceiver('video', { direction: 'recvonly' });

  function reportError(): void {
    if (!isClosed) options.onError();
  }

  // ICE needs only one working pair, and reports `failed` by itself when it has none.
  function ignoreCandidateError(): void {}

  async function sendOffer(): Promise<void> {
    const { sdp = '' } = await connection.createOffer();
    await connection.setLocalDescription({ type: 'offer', sdp });
    if (!isClosed) await options.sendSignal({ kind: 'offer', connectionId, sdp });
  }

  async function sendCandidate({ candidate, sdpMid, sdpMLineIndex }: IceCandidate): Promise<void> {
    // Requests can overtake each other, and the panel learns `connectionId` from the offer.
    await offerSent;
    if (isClosed) return;
    const fields = { candidate, sdpMid: sdpMid ?? null, sdpMLineIndex: sdpMLineIndex ?? null };
    await options.sendSignal({ kind: 'candidate', connectionId, candidate: fields });
  }

  function addCandidate(candidate: IceCandidate): void {
    if (!remoteDescriptionSet) return void queuedCandidates.push(candidate);
    remoteDescriptionSet
      .then(() => connection.addIceCandidate(candidate))
      .catch(ignoreCandidateError);
  }

  function applyAnswer(sdp: string): void {
    if (remoteDescriptionSet) return;
    remoteDescriptionSet = connection.setRemoteDescription({ type: 'answer', sdp });
    remoteDescriptionSet.catch(reportError);
    queuedCandidates.splice(0).forEach(addCandidate);
    options.onAnswer();
  }

  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate?.candidate) sendCandidate(candidate).catch(ignoreCandidateError);
  });
  connection.addEventListener('track', ({ track }) => {
    if (!isClosed && track?.kind === 'video') options.onVideoTrack(track);
  });
  connection.addEventListener('connectionstatechange', () => {
    if (!isClosed) options.onStateChange(connection.connectionState);
  });

  const offerSent = sendOffer();
  offerSent.catch(reportError);

  return {
    receiveSignal(signal) {
      if (isClosed || signal.connectionId !== connectionId) return;
      if (signal.kind === 'answer' && signal.sdp) applyAnswer(signal.sdp);
      if (signal.kind === 'candidate' && signal.candidate) addCandidate(signal.candidate);
    },
    sendTrack(track) {
      sender.replaceTrack(track).catch(reportError);
    },
    close() {
      isClosed = true;
      connection.close();
    },
  };
}
