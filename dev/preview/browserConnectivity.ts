import type { Connectivity } from '../../frontend/services/connectivity/connectivity';

export function createBrowserConnectivity(): Connectivity {
  return {
    subscribe(handler) {
      const controller = new AbortController();
      const reportState = (): void => handler(navigator.onLine);
      window.addEventListener('online', reportState, { signal: controller.signal });
      window.addEventListener('offline', reportState, { signal: controller.signal });
      reportState();
      return () => controller.abort();
    },
  };
}
