import { usePreferencesStore } from '../stores/preferences';
import { getServices } from './appServices';

/** Applies the appearance setting to system dialogs. Returns the function that stops it. */
export function startAppearance(): () => void {
  return usePreferencesStore.subscribe(({ appearance }, previous) => {
    if (appearance === previous.appearance) return;
    getServices().setNativeColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  });
}
