import { createEventChannel } from '../../frontend/services/push/eventChannel';
import type {
  CallCancellation,
  CancelReason,
  IncomingCall,
  PermissionStatus,
  PushGateway,
  PushMessage,
  PushTokens,
  SystemCallAction,
  SystemCallEndReason,
} from '../../frontend/services/push/pushGateway';
import { parsePushPayload } from '../../frontend/services/push/pushPayload';
import { registerDevice } from '../../frontend/services/push/registerDevice';
import { createFakePermission } from './fakePermission';

/** The phone's state at launch. An end-to-end test sets it as `globalThis.lintelFakePush`. */
export interface FakePushScript {
  tokens?: PushTokens;
  notificationPermission?: PermissionStatus;
  hasFullScreenPermission?: boolean;
  /** Raw FCM data or APNs bodies that arrived while the app was killed. */
  payloads?: unknown[];
  /** Inputs on the system call UI that preceded the launch. */
  actions?: SystemCallAction[];
}

export type SystemCallStatus = 'ringing' | 'accepted' | 'connected' | SystemCallEndReason;

export interface FakePushGateway extends PushGateway {
  deliverPayload(rawPayload: unknown): void;
  emitRing(call: Pick<IncomingCall, 'callId'> & Partial<IncomingCall>): void;
  emitCancel(callId: string, reason?: CancelReason): void;
  emitAnsweredElsewhere(callId: string): void;
  emitAction(action: SystemCallAction): void;
  emitMessageOpened(message: PushMessage): void;
  /** What the system call UI would show for `callId`. */
  getSystemCallStatus(callId: string): SystemCallStatus | undefined;
}

declare global {
  var lintelFakePush: FakePushScript | undefined;
  var lintelPushGateway: FakePushGateway | undefined;
}

const SAMPLE_RING_DURATION_MS = 45_000;
const SAMPLE_RING = {
  entranceName: 'Lobby door',
  propertyName: 'Cedar Court',
  unitName: '4B',
  hasCamera: true,
  snapshotUrl: null,
  isTest: false,
};

/** Creates the fake, and exposes it as `globalThis.lintelPushGateway` for live scripting. */
export function createFakePushGateway(
  script: FakePushScript = globalThis.lintelFakePush ?? {},
): FakePushGateway {
  const rings = createEventChannel<IncomingCall>();
  const cancellations = createEventChannel<CallCancellation>();
  const messages = createEventChannel<PushMessage>();
  const openedMessages = createEventChannel<PushMessage>();
  const actions = createEventChannel<SystemCallAction>();
  const permission = createFakePermission('notifications', script.notificationPermission);
  const systemCalls = new Map<string, SystemCallStatus>();
  let hasFullScreenPermission = script.hasFullScreenPermission ?? true;

  const gateway: FakePushGateway = {
    register: registerDevice,
    onTokensChange(handler) {
      handler(script.tokens ?? { deviceToken: null, voipToken: null });
      return () => {};
    },
    onIncomingCall: rings.subscribe,
    onCancel: cancellations.subscribe,
    onMessage: messages.subscribe,
    onMessageOpened: openedMessages.subscribe,
    getNotificationPermission: permission.getStatus,
    requestNotificationPermission: permission.requestAccess,
    hasFullScreenPermission: async () => hasFullScreenPermission,
    async openFullScreenSettings() {
      hasFullScreenPermission = true;
    },
    callUi: {
      onAction: actions.subscribe,
      async reportIncoming({ callId }) {
        if (!systemCalls.has(callId)) systemCalls.set(callId, 'ringing');
        return false;
      },
      reportAccepted: (callId) => void systemCalls.set(callId, 'accepted'),
      reportConnected: (callId) => void systemCalls.set(callId, 'connected'),
      reportEnded: (callId, reason) => void systemCalls.set(callId, reason),
      reportMuted() {},
      setSpeakerEnabled() {},
      leaveLockScreen() {},
    },

    deliverPayload(rawPayload) {
      const payload = parsePushPayload(rawPayload);
      if (!payload) throw new Error(`Malformed push payload: ${JSON.stringify(rawPayload)}`);
      if (payload.type === 'call_ring') rings.emit(payload.call);
      if (payload.type === 'call_cancel') cancellations.emit(payload.cancellation);
      if (payload.type === 'message') messages.emit(payload.message);
    },
    emitRing: (call) =>
      rings.emit({ ...SAMPLE_RING, ringDeadlineMs: Date.now() + SAMPLE_RING_DURATION_MS, ...call }),
    emitCancel: (callId, reason = 'visitor_left') => cancellations.emit({ callId, reason }),
    emitAnsweredElsewhere: (callId) => gateway.emitCancel(callId, 'answered_elsewhere'),
    emitAction: actions.emit,
    emitMessageOpened: openedMessages.emit,
    getSystemCallStatus: (callId) => systemCalls.get(callId),
  };

  script.payloads?.forEach(gateway.deliverPayload);
  script.actions?.forEach(actions.emit);
  globalThis.lintelPushGateway = gateway;
  return gateway;
}
