import { useConnectionStore } from '../stores/connection';

export function useIsOffline(): boolean {
  return useConnectionStore(
    ({ hasNetwork, isServerReachable }) => !hasNetwork || !isServerReachable,
  );
}
