import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';
import { Notifications } from 'react-native-notifications';

import { CallUi } from '../../modules/call-ui';
import type { PermissionStatus } from './pushGateway';

// react-native-notifications reports only enabled or disabled, not whether the prompt was shown.
const HAS_REQUESTED_KEY = 'push.hasRequestedPermission';

export async function getNotificationPermission(): Promise<PermissionStatus> {
  if (await Notifications.isRegisteredForRemoteNotifications()) return 'granted';
  return (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) ? 'denied' : 'undetermined';
}

export async function requestNotificationPermission(): Promise<PermissionStatus> {
  if (Platform.OS === 'android') {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  } else {
    // The library's request has no completion: it reports success only once APNs is reachable.
    await CallUi.requestNotificationAuthorization();
  }
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
  return getNotificationPermission();
}
