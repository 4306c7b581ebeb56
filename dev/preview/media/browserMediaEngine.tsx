import { type ReactElement, useEffect, useRef } from 'react';

import type {
  MediaEngine,
  Microphone,
  PeerConfiguration,
  PeerConnection,
  VideoViewProps,
} from '../../../frontend/services/media/mediaEngine';
import type { PermissionStatus } from '../../../frontend/services/push/pushGateway';
import { createFakePermission } from '../../fakes/fakePermission';

export interface FakeMediaScript {
  microphonePermission?: PermissionStatus;
}

declare global {
  var lintelFakeMedia: FakeMediaScript | undefined;
}

const TONE_FREQUENCY_HZ = 330;
const TONE_GAIN = 0.04;

function createPeerConnection(configuration: PeerConfiguration): PeerConnection {
  const connection = new RTCPeerConnection({ ...configuration, bundlePolicy: 'max-bundle' });
  // react-native-webrtc plays remote audio by itself; a browser needs an element.
  connection.addEventListener('track', ({ track }) => {
    if (track.kind !== 'audio') return;
    const audio = new Audio();
    audio.autoplay = true;
    audio.srcObject = new MediaStream([track]);
  });
  return connection;
}

function toMicrophone(stream: MediaStream, release?: () => void): Microphone {
  const [track] = stream.getAudioTracks();
  if (!track) throw new Error('The microphone stream has no audio track.');
  return {
    track,
    close() {
      track.stop();
      release?.();
    },
  };
}

function generateTone(): Microphone {
  const context = new AudioContext();
  const oscillator = new OscillatorNode(context, { frequency: TONE_FREQUENCY_HZ });
  const destination = context.createMediaStreamDestination();
  oscillator.connect(new GainNode(context, { gain: TONE_GAIN })).connect(destination);
  oscillator.start();
  return toMicrophone(destination.stream, () => void context.close());
}

/** Opens the computer's microphone, or generates a tone on a computer that offers none. */
function openMicrophone(): Promise<Microphone> {
  return navigator.mediaDevices.getUserMedia({ audio: true }).then(toMicrophone, generateTone);
}

function BrowserVideoView({ track, fit }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = new MediaStream([track as MediaStreamTrack]);
  }, [track]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}

/** expo-audio's web player drops the promise of `play()`, which autoplay rules and `pause()` reject. */
function ignoreRingtoneRejection(event: PromiseRejectionEvent): void {
  if (!(event.reason instanceof DOMException && event.reason.message.includes('play()'))) return;
  event.preventDefault();
  event.stopImmediatePropagation();
}

export function createBrowserMediaEngine(): MediaEngine {
  window.addEventListener('unhandledrejection', ignoreRingtoneRejection, { capture: true });
  const permission = createFakePermission(
    'microphone',
    globalThis.lintelFakeMedia?.microphonePermission,
  );
  return {
    createPeerConnection,
    getMicrophonePermission: permission.getStatus,
    requestMicrophonePermission: permission.requestAccess,
    openMicrophone,
    VideoView: BrowserVideoView,
  };
}
