import type { Schemas } from '@lintel/api-client';
import type { ColorScheme } from '@lintel/design';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type LanguagePreference = Schemas['Language'] | 'system';
export type AppearancePreference = ColorScheme | 'system';

interface Preferences {
  language: LanguagePreference;
  appearance: AppearancePreference;
  selectedMembershipId: string | null;
  /** The invitations and permission cards that follow sign-in are done. */
  isOnboarded: boolean;
}

const ACCOUNT_DEFAULTS = { selectedMembershipId: null, isOnboarded: false };

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: 'system', appearance: 'system', ...ACCOUNT_DEFAULTS }), {
    name: 'lintel.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setLanguage(language: LanguagePreference): void {
  usePreferencesStore.setState({ language });
}

export function setAppearance(appearance: AppearancePreference): void {
  usePreferencesStore.setState({ appearance });
}

export function selectMembership(selectedMembershipId: string): void {
  usePreferencesStore.setState({ selectedMembershipId });
}

export function completeOnboarding(): void {
  usePreferencesStore.setState({ isOnboarded: true });
}

/** Language and appearance belong to the phone, so they outlast the session. */
export function resetAccountPreferences(): void {
  usePreferencesStore.setState(ACCOUNT_DEFAULTS);
}
