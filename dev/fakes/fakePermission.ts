import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PermissionStatus } from '../../frontend/services/push/pushGateway';

interface FakePermission {
  getStatus: () => Promise<PermissionStatus>;
  requestAccess: () => Promise<PermissionStatus>;
}

/** An OS permission whose prompt always grants, unless `scriptedStatus` has already decided it. */
export function createFakePermission(
  name: string,
  scriptedStatus: PermissionStatus = 'undetermined',
): FakePermission {
  const storageKey = `fakePermission.${name}`;

  async function getStatus(): Promise<PermissionStatus> {
    if (scriptedStatus !== 'undetermined') return scriptedStatus;
    return (await AsyncStorage.getItem(storageKey)) ? 'granted' : 'undetermined';
  }

  async function requestAccess(): Promise<PermissionStatus> {
    if (scriptedStatus === 'undetermined') await AsyncStorage.setItem(storageKey, 'granted');
    return getStatus();
  }

  return { getStatus, requestAccess };
}
