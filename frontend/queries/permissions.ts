import { queryOptions } from '@tanstack/react-query';

import { getServices } from '../services/appServices';
import type { PermissionStatus } from '../services/push/pushGateway';
import { queryClient } from './queryClient';

export type PermissionName = 'notifications' | 'microphone' | 'location';

export interface Permissions extends Record<PermissionName, PermissionStatus> {
  hasFullScreen: boolean;
}

async function readPermissions(): Promise<Permissions> {
  const { pushGateway, mediaEngine, location: locationProvider } = getServices();
  const [notifications, microphone, location, hasFullScreen] = await Promise.all([
    pushGateway.getNotificationPermission(),
    mediaEngine.getMicrophonePermission(),
    locationProvider.getPermission(),
    pushGateway.hasFullScreenPermission(),
  ]);
  return { notifications, microphone, location, hasFullScreen };
}

/** Always stale, so that it is read again whenever the app returns from the system settings. */
export const permissionsQuery = queryOptions({
  queryKey: ['permissions'],
  queryFn: readPermissions,
  staleTime: 0,
  meta: { isLocal: true },
});

export async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  const { pushGateway, mediaEngine, location } = getServices();
  const status = await {
    notifications: () => pushGateway.requestNotificationPermission(),
    microphone: () => mediaEngine.requestMicrophonePermission(),
    location: () => location.requestPermission(),
  }[name]();
  await queryClient.invalidateQueries(permissionsQuery);
  return status;
}

/**
 * The system prompts only once, and its settings list a permission only after that prompt.
 * Resolves to whether the prompt was shown.
 */
export async function requestOrOpenSettings(name: PermissionName): Promise<boolean> {
  const canPrompt = queryClient.getQueryData(permissionsQuery.queryKey)?.[name] === 'undetermined';
  await (canPrompt ? requestPermission(name) : getServices().openSystemSettings());
  return canPrompt;
}
