import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function truncateNow(intervalMs: number, originMs: number): number {
  return originMs + Math.floor((Date.now() - originMs) / intervalMs) * intervalMs;
}

/**
 * The time in ms, truncated to a whole number of `intervalMs` from `originMs`. The caller renders
 * again when that value changes.
 */
export function useNow(intervalMs: number, originMs = 0): number {
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function updateTime(): void {
        clearTimeout(timer);
        timer = setTimeout(updateTime, truncateNow(intervalMs, originMs) + intervalMs - Date.now());
        notify();
      }
      updateTime();
      // A suspended app runs no timers.
      const subscription = AppState.addEventListener('change', updateTime);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [intervalMs, originMs],
  );
  return useSyncExternalStore(subscribe, () => truncateNow(intervalMs, originMs));
}

/** Whole seconds since `originMs`, negative before it. The caller renders again each second. */
export function useSecondsSince(originMs: number): number {
  return Math.round((useNow(1000, originMs) - originMs) / 1000);
}
