import { View } from 'react-native';

import type { DateTimePickerProps } from '../services/dateTimePicker/dateTimePicker';
import type { Coordinates, LocationProvider } from '../services/location/locationProvider';
import { createEventChannel } from '../services/push/eventChannel';
import type { PermissionStatus } from '../services/push/pushGateway';

export function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

export function createStubLocation(
  permission: PermissionStatus,
): LocationProvider & { emitPosition: (position: Coordinates) => void } {
  const positions = createEventChannel<Coordinates>();
  let status = permission;
  return {
    getPermission: async () => status,
    requestPermission: async () => (status = status === 'denied' ? 'denied' : 'granted'),
    watchPosition: positions.subscribe,
    emitPosition: positions.emit,
  };
}

/** Select a value with `fireEvent(screen.getByTestId('date-time-picker'), 'change', date)`. */
export function StubDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}
