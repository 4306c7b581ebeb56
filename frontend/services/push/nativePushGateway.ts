import { AppState, Platform } from 'react-native';
import { type Notification, Notifications } from 'react-native-notifications';

import { getLanguage } from '../../locales';
import { CallUi, type CallUiEvent } from '../../modules/call-ui';
import { createEventChannel } from './eventChannel';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from './nativeNotificationPermission';
import { createPushTokenStore } from './nativePushTokens';
import type {
  CallCancellation,
  IncomingCall,
  PermissionStatus,
  PushGateway,
  PushMessage,
  SystemCallAction,
} from './pushGateway';
import { parsePushPayload } from './pushPayload';
import { registerDevice } from './registerDevice';

function formatRingPayload(call: IncomingCall): Record<string, string> {
  return {
    callId: call.callId,
    entranceName: call.entranceName,
    propertyName: call.propertyName,
    unitName: call.unitName,
    hasCamera: String(call.hasCamera),
    ringDeadline: new Date(call.ringDeadlineMs).toISOString(),
    snapshotUrl: call.snapshotUrl ?? '',
    language: getLanguage(),
  };
}

/** On iOS, registering shows the permission prompt, so it waits until permission is granted. */
async function requestDeviceToken(): Promise<void> {
  if (Platform.OS === 'android' || (await getNotificationPermission()) === 'granted') {
    Notifications.registerRemoteNotifications();
  }
}

/** Tokens and messages come from react-native-notifications, and calls from modules/call-ui. */
export function createNativePushGateway(): PushGateway {
  const isAndroid = Platform.OS === 'android';
  const tokenStore = createPushTokenStore();
  const rings = createEventChannel<IncomingCall>();
  const cancellations = createEventChannel<CallCancellation>();
  const actions = createEventChannel<SystemCallAction>();
  const messages = createEventChannel<PushMessage>();
  const openedMessages = createEventChannel<PushMessage>();

  function dispatchPush(rawPayload: unknown): void {
    const payload = parsePushPayload(rawPayload);
    if (payload?.type === 'call_ring') rings.emit(payload.call);
    if (payload?.type === 'call_cancel') cancellations.emit(payload.cancellation);
    if (payload?.type === 'message') messages.emit(payload.message);
  }

  function dispatchOpenedNotification(notification: Notification | undefined): void {
    const payload = parsePushPayload(notification?.payload);
    if (payload?.type === 'message') openedMessages.emit(payload.message);
  }

  function dispatchNativeEvent(event: CallUiEvent): void {
    if (event.type === 'push') dispatchPush(event.payload);
    else if (event.type === 'voip_token') tokenStore.update({ voipToken: event.token ?? null });
    else actions.emit(event);
  }

  async function drainNativeEvents(): Promise<void> {
    (await CallUi.drainEvents()).forEach(dispatchNativeEvent);
  }

  const notificationEvents = Notifications.events();
  notificationEvents.registerRemoteNotificationsRegistered(({ deviceToken }) =>
    tokenStore.update({ deviceToken }),
  );
  notificationEvents.registerNotificationReceivedForeground((notification, complete) => {
    dispatchPush(notification.payload);
    complete({ alert: false, sound: false, badge: false });
  });
  notificationEvents.registerNotificationOpened((notification, complete) => {
    dispatchOpenedNotification(notification);
    complete();
  });
  CallUi.addListener('onEventsQueued', () => void drainNativeEvents());
  // Covers a permission granted in the system settings and a token request that failed offline.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void requestDeviceToken();
  });

  void drainNativeEvents();
  void requestDeviceToken();
  void Notifications.getInitialNotification().then(dispatchOpenedNotification);

  return {
    register: registerDevice,
    onTokensChange: tokenStore.subscribe,
    onIncomingCall: rings.subscribe,
    onCancel: cancellations.subscribe,
    onMessage: messages.subscribe,
    onMessageOpened: openedMessages.subscribe,
    getNotificationPermission,
    async requestNotificationPermission(): Promise<PermissionStatus> {
      const status = await requestNotificationPermission();
      await requestDeviceToken();
      return status;
    },
    hasFullScreenPermission: async () => !isAndroid || CallUi.canUseFullScreenIntent(),
    async openFullScreenSettings(): Promise<void> {
      if (isAndroid) await CallUi.openFullScreenIntentSettings();
    },
    callUi: {
      onAction: actions.subscribe,
      async reportIncoming(call) {
        const isSystemRinging = await CallUi.reportIncoming(formatRingPayload(call));
        // The system refuses a ring under Focus, which a ringtone from the background would defeat.
        return isSystemRinging || AppState.currentState !== 'active';
      },
      reportAccepted: (callId) => void CallUi.reportAccepted(callId),
      reportConnected: (callId) => void CallUi.reportConnected(callId),
      reportEnded: (callId, reason) => void CallUi.reportEnded(callId, reason),
      setSpeakerEnabled: (isEnabled) => void CallUi.setSpeakerEnabled(isEnabled),
      reportMuted(callId, isMuted) {
        // The Android call notification has no mute control.
        if (!isAndroid) void CallUi.reportMuted(callId, isMuted);
      },
      leaveLockScreen() {
        // iOS never shows an app over the lock screen.
        if (isAndroid) void CallUi.leaveLockScreen();
      },
    },
  };
}
