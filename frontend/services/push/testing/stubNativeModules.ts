import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import type { CallUiEvent } from '../../../modules/call-ui';
import { CALL_ID } from '../../call/testing/callFixtures';

let queuedEvents: CallUiEvent[] = [];
let onEventsQueued: (() => void) | undefined;

const iosMethods = {
  reportMuted: jest.fn(),
  getVoipToken: jest.fn(),
  requestNotificationAuthorization: jest.fn(),
};

const androidMethods = {
  leaveLockScreen: jest.fn(),
  canUseFullScreenIntent: jest.fn(),
  openFullScreenIntentSettings: jest.fn(),
};

const sharedMethods = {
  reportIncoming: jest.fn(),
  reportAccepted: jest.fn(),
  reportConnected: jest.fn(),
  reportEnded: jest.fn(),
  setSpeakerEnabled: jest.fn(),
};

export const callUiMocks = { ...sharedMethods, ...iosMethods, ...androidMethods };

/** modules/call-ui. As on a phone, it lacks the other platform's methods. */
export const CallUi = {
  ...sharedMethods,
  ...(Platform.OS === 'ios' ? iosMethods : androidMethods),
  addListener: (_name: string, listener: () => void) => void (onEventsQueued = listener),
  drainEvents: async () => queuedEvents.splice(0),
};

/** The native half of react-native-notifications, whose JavaScript runs unmocked. */
export const notificationMocks = {
  getInitialNotification: jest.fn(),
  isRegisteredForRemoteNotifications: jest.fn(),
  requestPermissions: jest.fn(),
  refreshToken: jest.fn(),
  finishPresentingNotification: jest.fn(),
  finishHandlingAction: jest.fn(),
};

Object.assign(NativeModules, {
  RNBridgeModule: notificationMocks,
  RNEventEmitter: { addListener: jest.fn(), removeListeners: jest.fn() },
});

export function enqueueNativeEvent(event: CallUiEvent): void {
  queuedEvents.push(event);
  onEventsQueued?.();
}

export function enqueueRing({ callId = CALL_ID, remainingMs = 45_000 } = {}): void {
  enqueueNativeEvent({
    type: 'push',
    payload: {
      type: 'call_ring',
      callId,
      entranceName: 'Lobby door',
      propertyName: 'Cedar Court',
      unitName: '4B',
      hasCamera: 'true',
      ringDeadline: new Date(Date.now() + remainingMs).toISOString(),
      snapshotUrl: '',
      declineUrl: 'https://lintel.test/api/v1/call-declines/token',
      language: 'en',
      isTest: 'false',
    },
  });
}

/** Drops the listeners of the previous gateway, as the end of a process does. */
export function removeNativeListeners(): void {
  onEventsQueued = undefined;
  ['remoteNotificationsRegistered', 'notificationReceived', 'notificationOpened'].forEach((name) =>
    DeviceEventEmitter.removeAllListeners(name),
  );
}

export function resetNativeModules(): void {
  queuedEvents = [];
  removeNativeListeners();
  Object.values({ ...callUiMocks, ...notificationMocks }).forEach((mock) =>
    mock.mockReset().mockResolvedValue(null),
  );
  callUiMocks.reportIncoming.mockResolvedValue(true);
  notificationMocks.isRegisteredForRemoteNotifications.mockResolvedValue(true);
}
