import type { Schemas } from '@lintel/api-client';
import type { ComponentType } from 'react';

import type { PermissionStatus } from '../push/pushGateway';

export type IceCandidate = Schemas['IceCandidate'];
export type PeerConfiguration = Schemas['MediaRoom'];

export interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
}

export interface Microphone {
  readonly track: MediaTrack;
  close(): void;
}

export interface SendParameters {
  encodings: { active?: boolean }[];
}

export interface TrackSender {
  replaceTrack(track: MediaTrack | null): Promise<void>;
  getParameters(): SendParameters;
  setParameters(parameters: SendParameters): Promise<void>;
}

export interface PeerConnectionEvents {
  icecandidate: { candidate: IceCandidate | null };
  track: { track: MediaTrack | null };
  connectionstatechange: unknown;
}

/** The part of the W3C RTCPeerConnection that a call uses. */
export interface PeerConnection {
  readonly connectionState:
    'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';
  addTransceiver(
    kind: 'audio' | 'video',
    init: { direction: 'sendrecv' | 'recvonly'; sendEncodings?: { active: boolean }[] },
  ): { sender: TrackSender };
  createOffer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: { type: 'offer'; sdp: string }): Promise<void>;
  setRemoteDescription(description: { type: 'answer'; sdp: string }): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  addEventListener<Type extends keyof PeerConnectionEvents>(
    type: Type,
    listener: (event: PeerConnectionEvents[Type]) => void,
  ): void;
  close(): void;
}

export interface VideoViewProps {
  track: MediaTrack;
  fit: 'cover' | 'contain';
}

/** The platform's WebRTC primitives. It has no method that opens the camera. */
export interface MediaEngine {
  /** The connection plays the remote audio track by itself. */
  createPeerConnection(configuration: PeerConfiguration): PeerConnection;
  getMicrophonePermission(): Promise<PermissionStatus>;
  requestMicrophonePermission(): Promise<PermissionStatus>;
  /** Rejects when the permission is denied or the microphone is unavailable. */
  openMicrophone(): Promise<Microphone>;
  /** Fills its parent with a remote video track. */
  readonly VideoView: ComponentType<VideoViewProps>;
}
