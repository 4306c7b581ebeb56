import type { LocationProvider } from '../../frontend/services/location/locationProvider';
import type { PermissionStatus } from '../../frontend/services/push/pushGateway';

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

export function createBrowserLocationProvider(): LocationProvider {
  return {
    getPermission,
    async requestPermission() {
      await new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: 0 }),
      );
      return getPermission();
    },
    watchPosition(handler) {
      const watchId = navigator.geolocation.watchPosition(({ coords }) =>
        handler({ lat: coords.latitude, lng: coords.longitude }),
      );
      return () => navigator.geolocation.clearWatch(watchId);
    },
  };
}
