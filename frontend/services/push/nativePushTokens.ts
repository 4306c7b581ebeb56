import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { CallUi } from '../../modules/call-ui';
import type { PushTokens, Unsubscribe } from './pushGateway';

const DEVICE_TOKEN_KEY = 'push.deviceToken';

interface PushTokenStore {
  update(change: Partial<PushTokens>): void;
  subscribe(handler: (tokens: PushTokens) => void): Unsubscribe;
}

async function loadLastTokens(): Promise<PushTokens> {
  const [deviceToken, voipToken] = await Promise.all([
    AsyncStorage.getItem(DEVICE_TOKEN_KEY).catch(() => null),
    Platform.OS === 'ios' ? CallUi.getVoipToken() : null,
  ]);
  return { deviceToken, voipToken };
}

/**
 * Starts from the previous launch's tokens. The system reports the device token only some time
 * after launch, and registering null in between would stop the server from ringing this phone.
 */
export function createPushTokenStore(): PushTokenStore {
  const handlers = new Set<(tokens: PushTokens) => void>();
  let lastTokens: PushTokens | null = null;
  let reportedTokens: Partial<PushTokens> = {};

  function notifyHandler(handler: (tokens: PushTokens) => void): void {
    if (lastTokens) handler({ ...lastTokens, ...reportedTokens });
  }

  void loadLastTokens().then((tokens) => {
    lastTokens = tokens;
    handlers.forEach(notifyHandler);
  });

  return {
    update(change) {
      reportedTokens = { ...reportedTokens, ...change };
      if (change.deviceToken) void AsyncStorage.setItem(DEVICE_TOKEN_KEY, change.deviceToken);
      handlers.forEach(notifyHandler);
    },
    subscribe(handler) {
      handlers.add(handler);
      notifyHandler(handler);
      return () => void handlers.delete(handler);
    },
  };
}
