import type { Fetch, Schemas } from '@lintel/api-client';
import type { StoreApi } from 'zustand/vanilla';

export interface CameraState {
  status: 'off' | 'starting' | 'ready' | 'failed';
  stream: MediaStream | null;
}

export interface Camera {
  store: StoreApi<CameraState>;
  /** While enabled, the camera stays open and is reopened after a failure. */
  setEnabled: (isEnabled: boolean) => void;
  /** Returns a JPEG, or null when there is no frame. */
  captureSnapshot: () => Promise<Blob | null>;
  /** Returns the text of the QR code in the current frame, or null. */
  readQrCode: () => Promise<string | null>;
}

export interface PeerOptions {
  room: Schemas['MediaRoom'];
  onCandidate: (candidate: Schemas['IceCandidate']) => void;
  onStateChange: () => void;
}

/** The answering side of one phone's connection. It starts with sending and playback off. */
export interface Peer {
  createAnswer: (offerSdp: string) => Promise<string>;
  addCandidate: (candidate: Schemas['IceCandidate']) => void;
  sendStream: (stream: MediaStream) => void;
  playRemoteAudio: () => void;
  isConnected: () => boolean;
  close: () => void;
}

export interface TokenStore {
  getToken: () => string | null;
  setToken: (token: string | null) => void;
}

export interface Tones {
  setRingback: (isPlaying: boolean) => void;
  playChime: () => void;
}

export interface PanelAdapters {
  baseUrl: string;
  fetch: Fetch;
  defaultLanguage: Schemas['Language'];
  tokenStore: TokenStore;
  camera: Camera;
  tones: Tones;
  openMicrophone: () => Promise<MediaStream>;
  createPeer: (options: PeerOptions) => Peer;
}
