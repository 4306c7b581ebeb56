import {
  getRecordingPermissionsAsync,
  type PermissionResponse,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  mediaDevices,
  MediaStream,
  type MediaStreamTrack,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';

import type { PermissionStatus } from '../push/pushGateway';
import type { MediaEngine, Microphone, VideoViewProps } from './mediaEngine';

function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function openMicrophone(): Promise<Microphone> {
  const stream = await mediaDevices.getUserMedia({ audio: true, video: false });
  const [track] = stream.getAudioTracks();
  if (!track) throw new Error('getUserMedia({ audio: true }) returned no audio track.');
  // In react-native-webrtc `track.stop()` only disables the track; `release()` frees the device.
  return { track, close: () => stream.release() };
}

function NativeVideoView({ track, fit }: VideoViewProps): ReactElement {
  // The panel's tracks belong to no stream, and RTCView renders only streams.
  const stream = useMemo(() => new MediaStream([track as MediaStreamTrack]), [track]);
  useEffect(() => () => stream.release(false), [stream]);

  return <RTCView streamURL={stream.toURL()} objectFit={fit} style={StyleSheet.absoluteFill} />;
}

export function createNativeMediaEngine(): MediaEngine {
  return {
    createPeerConnection: (configuration) =>
      new RTCPeerConnection({ ...configuration, bundlePolicy: 'max-bundle' }),
    getMicrophonePermission: () => getRecordingPermissionsAsync().then(toPermissionStatus),
    requestMicrophonePermission: () => requestRecordingPermissionsAsync().then(toPermissionStatus),
    openMicrophone,
    VideoView: NativeVideoView,
  };
}
