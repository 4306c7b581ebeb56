import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** The time in ms, truncated to `intervalMs`. The caller renders again when that value changes. */
export function useNow(intervalMs: number): number {
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function tick(): void {
        clearTimeout(timer);
        timer = setTimeout(tick, intervalMs - (Date.now() % intervalMs));
        notify();
      }
      tick();
      // A suspended app runs no timers.
      const subscription = AppState.addEventListener('change', tick);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / intervalMs) * intervalMs);
}
