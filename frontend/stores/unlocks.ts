import { create } from 'zustand';

export type UnlockStatus = 'idle' | 'opening' | 'opened';

export const OPENED_DURATION_MS = 3000;

/** Keyed by entrance ID. It lives outside the screens because a quick action also unlocks. */
export const useUnlockStore = create<Partial<Record<string, UnlockStatus>>>(() => ({}));

const resetTimers = new Map<string, ReturnType<typeof setTimeout>>();

export function setUnlockStatus(entranceId: string, status: UnlockStatus): void {
  clearTimeout(resetTimers.get(entranceId));
  useUnlockStore.setState({ [entranceId]: status });
  if (status === 'opened') {
    const timer = setTimeout(() => setUnlockStatus(entranceId, 'idle'), OPENED_DURATION_MS);
    resetTimers.set(entranceId, timer);
  }
}

export function useUnlockStatus(entranceId: string): UnlockStatus {
  return useUnlockStore((statuses) => statuses[entranceId] ?? 'idle');
}

export function resetUnlockStatuses(): void {
  resetTimers.forEach((timer) => clearTimeout(timer));
  useUnlockStore.setState({}, true);
}
