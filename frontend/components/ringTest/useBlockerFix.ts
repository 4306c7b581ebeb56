import type { Schemas } from '@lintel/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { usePermissions } from '../../hooks/usePermissions';
import { useUpdateDnd } from '../../queries/dnd';
import { renewPushRegistration, type RingBlocker } from '../../queries/ringTest';
import { getServices } from '../../services/appServices';

export type DisplayedBlocker = RingBlocker | 'do_not_disturb_schedule';

/** `continues_elsewhere`: the user finishes the fix on another screen or in the system settings. */
type FixOutcome = 'applied' | 'continues_elsewhere';

export function useBlockerFix(
  dnd: Schemas['DndSetting'],
): UseMutationResult<FixOutcome, Error, DisplayedBlocker> {
  const { permissions, requestPermission } = usePermissions();
  const updateDnd = useUpdateDnd();

  async function fixBlocker(blocker: DisplayedBlocker): Promise<FixOutcome> {
    const { openSystemSettings, pushGateway } = getServices();
    switch (blocker) {
      case 'notifications_off':
        if (permissions?.notifications === 'undetermined') {
          await requestPermission('notifications');
          return 'applied';
        }
        await openSystemSettings();
        return 'continues_elsewhere';
      case 'full_screen_off':
        await pushGateway.openFullScreenSettings();
        return 'continues_elsewhere';
      case 'do_not_disturb':
        await updateDnd.mutateAsync({ ...dnd, enabled: false });
        return 'applied';
      case 'do_not_disturb_schedule':
        router.push('/settings/do-not-disturb');
        return 'continues_elsewhere';
      case 'no_push_token':
        await renewPushRegistration();
        return 'applied';
      case 'push_not_configured':
        return 'applied';
      case 'not_delivered':
        await openSystemSettings();
        return 'continues_elsewhere';
    }
  }

  return useMutation({ mutationFn: fixBlocker });
}
