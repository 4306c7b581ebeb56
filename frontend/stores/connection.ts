import { create } from 'zustand';

export const useConnectionStore = create(() => ({
  /** The phone has a network interface. */
  hasNetwork: true,
  /** The latest request got a response. */
  isServerReachable: true,
}));

export function setServerReachable(isServerReachable: boolean): void {
  useConnectionStore.setState({ isServerReachable });
}
