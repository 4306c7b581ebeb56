import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // The default reachability check polls a third-party host. API requests give the same answer.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS delivers no network change to a suspended app. `refresh` notifies the listeners.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return {
    subscribe: (handler) =>
      NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)),
  };
}
