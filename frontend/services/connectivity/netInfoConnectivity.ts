import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // The default reachability check polls a third-party host. API requests give the same answer.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (handler) =>
      NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)),
  };
}
