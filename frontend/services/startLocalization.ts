import { AppState } from 'react-native';

import { getSystemLanguage, i18n } from '../locales';
import { usePreferencesStore } from '../stores/preferences';

function applyLanguage(): void {
  const preference = usePreferencesStore.getState().language;
  const language = preference === 'system' ? getSystemLanguage() : preference;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Follows the language setting. Returns the function that stops it. */
export function startLocalization(): () => void {
  applyLanguage();
  const unsubscribe = usePreferencesStore.subscribe(applyLanguage);
  // Android changes the system language without restarting the app.
  const appStateSubscription = AppState.addEventListener('change', applyLanguage);
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
