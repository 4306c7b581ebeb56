import * as Location from 'expo-location';

import type { LocationProvider } from './locationProvider';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 10,
  // Android would otherwise ask to turn location on each time Home appears.
  mayShowUserSettingsDialog: false,
};

export function createExpoLocationProvider(): LocationProvider {
  return {
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
    watchPosition(handler) {
      // Rejects while location services are off, which leaves Home without the arrival card.
      const subscription = Location.watchPositionAsync(WATCH_OPTIONS, ({ coords }) =>
        handler({ lat: coords.latitude, lng: coords.longitude }),
      ).catch(() => null);
      return () => void subscription.then((watcher) => watcher?.remove());
    },
  };
}
