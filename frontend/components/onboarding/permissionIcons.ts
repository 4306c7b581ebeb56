import type { PermissionName } from '../../queries/permissions';
import type { IconName } from '../ui';

export const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  notifications: 'notifications-outline',
  microphone: 'mic-outline',
  location: 'navigate-outline',
};
