import { useQuery } from '@tanstack/react-query';

import { type Permissions, permissionsQuery, requestPermission } from '../queries/permissions';

interface PermissionsResult {
  /** Undefined until the system has answered. */
  permissions: Permissions | undefined;
  requestPermission: typeof requestPermission;
}

export function usePermissions(): PermissionsResult {
  return { permissions: useQuery(permissionsQuery).data, requestPermission };
}
