import type { Schemas } from '@lintel/api-client';

export type Unsubscribe = () => void;
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
export type CancelReason = Schemas['CancelReason'];

export interface PushTokens {
  deviceToken: string | null;
  /** The PushKit token. Always null on Android. */
  voipToken: string | null;
}

export interface IncomingCall {
  callId: string;
  entranceName: string;
  propertyName: string;
  unitName: string;
  hasCamera: boolean;
  /** Epoch milliseconds on the phone's clock. */
  ringDeadlineMs: number;
  snapshotUrl: string | null;
  /** A test ring has no Call row on the server. */
  isTest: boolean;
}

export interface CallCancellation {
  callId: string;
  reason: CancelReason;
}

export interface PushMessage {
  kind: string;
  title: string;
  body: string;
  /** The app route that the message opens. */
  path: string;
  isSilent: boolean;
}

/** An input on the system call UI. `end` on a call that still rings is a decline. */
export type SystemCallAction =
  | { type: 'accept' | 'decline' | 'end'; callId: string }
  | { type: 'mute'; callId: string; isMuted: boolean };

export type SystemCallEndReason =
  'local_ended' | 'remote_ended' | 'answered_elsewhere' | 'unanswered' | 'failed';

/**
 * CallKit on iOS, Telecom and the call notification on Android. Every `report` method is
 * idempotent, ignores an unknown `callId` and emits no action in return.
 */
export interface SystemCallUi {
  /** Actions that precede the first subscriber are queued, and follow the ring of their call. */
  onAction(handler: (action: SystemCallAction) => void): Unsubscribe;
  /**
   * Shows the ring unless its push already has. Resolves to true when the system plays the
   * ringtone for this call, and to false when the app has to.
   */
  reportIncoming(call: IncomingCall): Promise<boolean>;
  /** The user accepted, in the app or on the system UI. The server has not answered yet. */
  reportAccepted(callId: string): void;
  /** This phone won the call. The microphone opens next. */
  reportConnected(callId: string): void;
  reportMuted(callId: string, isMuted: boolean): void;
  reportEnded(callId: string, reason: SystemCallEndReason): void;
  setSpeakerEnabled(isEnabled: boolean): void;
  /** Stops showing the app over the lock screen. Does nothing on an unlocked phone. */
  leaveLockScreen(): void;
}

/**
 * Push delivery and the system call UI. Each `on` method takes any number of handlers, and queues
 * the events that precede its first one.
 */
export interface PushGateway {
  /** Registers this phone with the server. A phone without tokens still rings by event stream. */
  register(deviceToken: string | null, voipToken?: string | null): Promise<void>;
  /** Calls `handler` with the current tokens, nulls included, and again on each change. */
  onTokensChange(handler: (tokens: PushTokens) => void): Unsubscribe;
  onIncomingCall(handler: (call: IncomingCall) => void): Unsubscribe;
  onCancel(handler: (cancellation: CallCancellation) => void): Unsubscribe;
  /** A message arrived while the app was running. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** The user tapped a message's notification, including the one that launched the app. */
  onMessageOpened(handler: (message: PushMessage) => void): Unsubscribe;
  getNotificationPermission(): Promise<PermissionStatus>;
  requestNotificationPermission(): Promise<PermissionStatus>;
  /** Always true on iOS and before Android 14. */
  hasFullScreenPermission(): Promise<boolean>;
  openFullScreenSettings(): Promise<void>;
  readonly callUi: SystemCallUi;
}
