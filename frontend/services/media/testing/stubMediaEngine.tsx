import { View } from 'react-native';

import type { PermissionStatus } from '../../push/pushGateway';
import type {
  IceCandidate,
  MediaEngine,
  MediaTrack,
  Microphone,
  PeerConnection,
  PeerConnectionEvents,
  TrackSender,
} from '../mediaEngine';

type EventType = keyof PeerConnectionEvents;
type Listeners<Type extends EventType = EventType> = {
  [Key in Type]?: (event: PeerConnectionEvents[Key]) => void;
};

export class StubPeerConnection implements PeerConnection {
  connectionState: PeerConnection['connectionState'] = 'new';
  readonly transceivers: string[] = [];
  readonly remoteCandidates: IceCandidate[] = [];
  remoteSdp: string | null = null;
  sentTrack: MediaTrack | null = null;
  isSendingAudio = false;
  private readonly listeners: Listeners = {};

  addTransceiver(
    ...[kind, { direction, sendEncodings }]: Parameters<PeerConnection['addTransceiver']>
  ): { sender: TrackSender } {
    this.transceivers.push(`${kind}:${direction}`);
    if (kind === 'audio') this.isSendingAudio = sendEncodings?.[0]?.active ?? true;
    return {
      sender: {
        replaceTrack: async (track) => void (this.sentTrack = track),
        getParameters: () => ({ encodings: [{ active: this.isSendingAudio }] }),
        setParameters: async ({ encodings }) => {
          this.isSendingAudio = encodings[0]?.active ?? true;
        },
      },
    };
  }

  async createOffer(): Promise<{ sdp: string }> {
    return { sdp: 'offer-sdp' };
  }

  async setLocalDescription(): Promise<void> {}

  async setRemoteDescription({ sdp }: { sdp: string }): Promise<void> {
    this.remoteSdp = sdp;
  }

  async addIceCandidate(candidate: IceCandidate): Promise<void> {
    if (this.remoteSdp === null) throw new Error('addIceCandidate precedes setRemoteDescription.');
    this.remoteCandidates.push(candidate);
  }

  addEventListener<Type extends EventType>(
    type: Type,
    listener: (event: PeerConnectionEvents[Type]) => void,
  ): void {
    const listeners: Listeners<Type> = this.listeners;
    listeners[type] = listener;
  }

  close(): void {
    this.connectionState = 'closed';
  }

  emit<Type extends EventType>(type: Type, event: PeerConnectionEvents[Type]): void {
    this.listeners[type]?.(event);
  }

  changeState(state: PeerConnection['connectionState']): void {
    this.connectionState = state;
    this.emit('connectionstatechange', {});
  }
}

export class StubMediaEngine implements MediaEngine {
  readonly connections: StubPeerConnection[] = [];
  readonly openMicrophones = new Set<Microphone>();
  permission: PermissionStatus = 'granted';
  readonly VideoView = jest.fn(() => <View testID="remote-video" />);

  get latestConnection(): StubPeerConnection {
    const connection = this.connections.at(-1);
    if (!connection) throw new Error('createPeerConnection has not been called.');
    return connection;
  }

  createPeerConnection(): PeerConnection {
    this.connections.push(new StubPeerConnection());
    return this.latestConnection;
  }

  async getMicrophonePermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestMicrophonePermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async openMicrophone(): Promise<Microphone> {
    const microphone: Microphone = {
      track: { kind: 'audio', enabled: true },
      close: () => void this.openMicrophones.delete(microphone),
    };
    this.openMicrophones.add(microphone);
    return microphone;
  }
}
