import type { Peer, PeerOptions } from './types';

/**
 * At the initial bitrate estimate, the encoder drops larger frames until the source has adapted,
 * which about doubles the time to the first frame.
 */
const INITIAL_PIXEL_COUNT = 640 * 480;
const FULL_RESOLUTION_DELAY_MS = 3_000;

function setVideoScale(sender: RTCRtpSender, scale: number): Promise<void> {
  const parameters = sender.getParameters();
  for (const encoding of parameters.encodings) encoding.scaleResolutionDownBy = scale;
  return sender.setParameters(parameters).catch(console.warn);
}

export function createWebRtcPeer({ room, onCandidate, onStateChange }: PeerOptions): Peer {
  const connection = new RTCPeerConnection({
    iceServers: room.iceServers,
    iceTransportPolicy: room.iceTransportPolicy,
  });
  const speaker = new Audio();
  const attachedTracks = new Set<MediaStreamTrack>();
  let resolutionTimer: ReturnType<typeof setTimeout> | undefined;

  connection.addEventListener('connectionstatechange', onStateChange);
  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (!candidate?.candidate) return;
    const { sdpMid, sdpMLineIndex } = candidate;
    onCandidate({ candidate: candidate.candidate, sdpMid, sdpMLineIndex });
  });

  function findTransceiver(kind: string): RTCRtpTransceiver | undefined {
    return connection.getTransceivers().find(({ receiver }) => receiver.track.kind === kind);
  }

  async function attachTrack(track: MediaStreamTrack): Promise<void> {
    const sender = findTransceiver(track.kind)?.sender;
    if (!sender || attachedTracks.has(track)) return;
    attachedTracks.add(track);
    const { width = 0, height = 0 } = track.getSettings();
    if (width * height > INITIAL_PIXEL_COUNT) {
      resolutionTimer = setTimeout(() => setVideoScale(sender, 1), FULL_RESOLUTION_DELAY_MS);
      // Not awaited: the sender applies both calls in order, and a render could come between them.
      void setVideoScale(sender, Math.ceil(Math.sqrt((width * height) / INITIAL_PIXEL_COUNT)));
    }
    await sender.replaceTrack(track);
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
      for (const track of stream.getTracks()) attachTrack(track).catch(console.warn);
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
      clearTimeout(resolutionTimer);
      speaker.srcObject = null;
      connection.close();
    },
  };
}
