import type { Peer, PeerOptions } from './types';

export function createWebRtcPeer({ room, onCandidate, onStateChange }: PeerOptions): Peer {
  const connection = new RTCPeerConnection({
    iceServers: room.iceServers,
    iceTransportPolicy: room.iceTransportPolicy,
  });
  const speaker = new Audio();

  connection.addEventListener('connectionstatechange', onStateChange);
  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (!candidate?.candidate) return;
    const { sdpMid, sdpMLineIndex } = candidate;
    onCandidate({ candidate: candidate.candidate, sdpMid, sdpMLineIndex });
  });

  function findTransceiver(kind: string): RTCRtpTransceiver | undefined {
    return connection.getTransceivers().find(({ receiver }) => receiver.track.kind === kind);
  }

  return {
    createAnswer: async (offerSdp) => {
      await connection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
      // One stream ID for both senders lets the phone synchronize audio with video.
      const stream = new MediaStream();
      for (const transceiver of connection.getTransceivers()) {
        transceiver.direction =
          transceiver.receiver.track.kind === 'audio' ? 'sendrecv' : 'sendonly';
        transceiver.sender.setStreams(stream);
      }
      await connection.setLocalDescription();
      return connection.localDescription?.sdp ?? '';
    },
    addCandidate: (candidate) => {
      connection.addIceCandidate(candidate).catch(console.warn);
    },
    sendStream: (stream) => {
      for (const track of stream.getTracks()) {
        findTransceiver(track.kind)?.sender.replaceTrack(track).catch(console.warn);
      }
    },
    playRemoteAudio: () => {
      const track = findTransceiver('audio')?.receiver.track;
      if (!track || speaker.srcObject) return;
      speaker.srcObject = new MediaStream([track]);
      // play() stays pending until audio arrives, and rejects if the call ends first.
      speaker.play().catch(() => {});
    },
    isConnected: () => connection.connectionState === 'connected',
    close: () => {
      speaker.srcObject = null;
      connection.close();
    },
  };
}
