import type { MediaEngine, MediaTrack, Microphone, PeerConfiguration } from './mediaEngine';
import { type IncomingSignal, openPeerLink, type OutgoingSignal, type PeerLink } from './peerLink';

const ANSWER_TIMEOUT_MS = 2_000;
const FAILURE_TIMEOUT_MS = 6_000;
const DISCONNECT_TIMEOUT_MS = 3_000;
const ICE_TIMEOUT_MS = 10_000;
const MAX_RETRY_DELAY_MS = 8_000;

export interface MediaState {
  /** `failed` is not final: the session keeps offering until it is closed. */
  status: 'connecting' | 'connected' | 'reconnecting' | 'failed';
  videoTrack: MediaTrack | null;
  microphone: 'closed' | 'open' | 'denied' | 'unavailable';
  isMuted: boolean;
}

export const INITIAL_MEDIA_STATE: MediaState = {
  status: 'connecting',
  videoTrack: null,
  microphone: 'closed',
  isMuted: false,
};

export interface MediaSignaling {
  joinRoom(room: string): Promise<PeerConfiguration>;
  /** Resolves once the panel's answer can reach this phone. */
  waitUntilReady(): Promise<void>;
  /** Replaces the connection that carries the panel's signals. */
  reconnect(): void;
  sendSignal(room: string, signal: OutgoingSignal): Promise<void>;
  createConnectionId(): string;
}

interface MediaSessionOptions {
  engine: MediaEngine;
  signaling: MediaSignaling;
  hasCamera: boolean;
  onChange(state: MediaState): void;
}

/** The media of one call: negotiated during the ring, and renegotiated after each failure. */
export class MediaSession {
  private state = INITIAL_MEDIA_STATE;
  private room: string | null = null;
  private link: PeerLink | null = null;
  private microphone: Microphone | null = null;
  private isOpeningMicrophone = false;
  private isAwaitingAnswer = false;
  private hasWon = false;
  private isClosed = false;
  private attemptCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: MediaSessionOptions) {}

  /** Starts negotiating with no tracks. Later calls do nothing. */
  connect(room: string): void {
    if (this.room !== null) return;
    this.room = room;
    void this.negotiateConnection(room);
  }

  /** Marks the call as won by this phone, which is what permits the microphone. */
  startConversation(): void {
    this.hasWon = true;
    if (this.state.status !== 'connected') this.startFailureTimer();
    void this.openMicrophone();
  }

  async openMicrophone(): Promise<void> {
    if (!this.hasWon || this.isClosed || this.microphone || this.isOpeningMicrophone) return;
    this.isOpeningMicrophone = true;
    try {
      const { engine } = this.options;
      // Never prompt here: the prompt cannot appear over the lock screen.
      const isGranted = (await engine.getMicrophonePermission()) === 'granted';
      if (!isGranted) this.updateState({ microphone: 'denied' });
      else if (!this.isClosed) this.attachMicrophone(await engine.openMicrophone());
    } catch {
      this.updateState({ microphone: 'unavailable' });
    } finally {
      this.isOpeningMicrophone = false;
    }
  }

  setMuted(isMuted: boolean): void {
    if (this.microphone) this.microphone.track.enabled = !isMuted;
    this.updateState({ isMuted });
  }

  receiveSignal(signal: IncomingSignal): void {
    this.link?.receiveSignal(signal);
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    clearTimeout(this.failureTimer);
    this.closeLink();
    this.microphone?.close();
    this.microphone = null;
  }

  private attachMicrophone(microphone: Microphone): void {
    if (this.isClosed) return microphone.close();
    this.microphone = microphone;
    microphone.track.enabled = !this.state.isMuted;
    this.link?.sendTrack(microphone.track);
    this.updateState({ microphone: 'open' });
  }

  private async negotiateConnection(room: string): Promise<void> {
    const { signaling } = this.options;
    // The delay doubles, so that a round trip above ANSWER_TIMEOUT_MS still completes.
    const delayMs = Math.min(ANSWER_TIMEOUT_MS * 2 ** this.attemptCount, MAX_RETRY_DELAY_MS);
    this.attemptCount += 1;
    // After a change of network, a dead event stream looks connected until its heartbeat is due.
    if (this.isAwaitingAnswer) signaling.reconnect();
    this.closeLink();
    try {
      const [configuration] = await Promise.all([
        signaling.joinRoom(room),
        signaling.waitUntilReady(),
      ]);
      if (!this.isClosed) this.openLink(room, configuration, delayMs);
    } catch {
      this.closeLink();
    }
    this.scheduleRetry(room, delayMs);
  }

  private openLink(room: string, configuration: PeerConfiguration, retryDelayMs: number): void {
    const { engine, signaling, hasCamera } = this.options;
    this.isAwaitingAnswer = true;
    this.link = openPeerLink({
      connection: engine.createPeerConnection(configuration),
      connectionId: signaling.createConnectionId(),
      hasCamera,
      sendSignal: (signal) => signaling.sendSignal(room, signal),
      onAnswer: () => {
        this.isAwaitingAnswer = false;
        this.scheduleRetry(room, ICE_TIMEOUT_MS);
      },
      onVideoTrack: (videoTrack) => this.updateState({ videoTrack }),
      onError: () => this.handleInterruption(room, retryDelayMs),
      onStateChange: (connectionState) => {
        if (connectionState === 'connected') this.handleConnected();
        if (connectionState === 'failed') this.handleInterruption(room, 0);
        if (connectionState === 'disconnected') {
          this.handleInterruption(room, DISCONNECT_TIMEOUT_MS);
        }
      },
    });
    if (this.microphone) this.link.sendTrack(this.microphone.track);
  }

  private closeLink(): void {
    this.isAwaitingAnswer = false;
    if (!this.link) return;
    this.updateState({ videoTrack: null });
    this.link.close();
    this.link = null;
  }

  private handleConnected(): void {
    clearTimeout(this.retryTimer);
    clearTimeout(this.failureTimer);
    this.attemptCount = 0;
    this.updateState({ status: 'connected' });
  }

  private handleInterruption(room: string, retryDelayMs: number): void {
    if (this.state.status === 'connected') {
      this.updateState({ status: 'reconnecting' });
      if (this.hasWon) this.startFailureTimer();
    }
    this.scheduleRetry(room, retryDelayMs);
  }

  private scheduleRetry(room: string, delayMs: number): void {
    clearTimeout(this.retryTimer);
    if (!this.isClosed)
      this.retryTimer = setTimeout(() => void this.negotiateConnection(room), delayMs);
  }

  private startFailureTimer(): void {
    clearTimeout(this.failureTimer);
    this.failureTimer = setTimeout(
      () => this.updateState({ status: 'failed' }),
      FAILURE_TIMEOUT_MS,
    );
  }

  private updateState(changes: Partial<MediaState>): void {
    this.state = { ...this.state, ...changes };
    if (!this.isClosed) this.options.onChange(this.state);
  }
}
