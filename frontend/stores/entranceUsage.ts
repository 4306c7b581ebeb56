import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface EntranceUsage {
  /** Successful unlocks from this phone, keyed by entrance ID. */
  openCounts: Partial<Record<string, number>>;
  quickActionNonce: string;
}

function createInitialUsage(): EntranceUsage {
  return { openCounts: {}, quickActionNonce: randomUUID() };
}

export const useEntranceUsageStore = create<EntranceUsage>()(
  persist(createInitialUsage, {
    name: 'lintel.entranceUsage',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function recordEntranceUse(entranceId: string): void {
  useEntranceUsageStore.setState(({ openCounts }) => ({
    openCounts: { ...openCounts, [entranceId]: (openCounts[entranceId] ?? 0) + 1 },
  }));
}

export function rotateQuickActionNonce(): void {
  useEntranceUsageStore.setState({ quickActionNonce: randomUUID() });
}

export function resetEntranceUsage(): void {
  useEntranceUsageStore.setState(createInitialUsage());
}
