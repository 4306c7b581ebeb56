import type { Schemas } from '@lintel/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useUpdateDnd } from '../../queries/dnd';
import { requestOrOpenSettings } from '../../queries/permissions';
import { renewPushRegistration, type RingBlocker } from '../../queries/ringTest';
import { getServices } from '../../services/appServices';

export type DisplayedBlocker = RingBlocker | 'do_not_disturb_schedule';

/** `redirected`: the user finishes the fix on another screen or in the system settings. */
type FixOutcome = 'applied' | 'redirected';

export function useBlockerFix(
  dnd: Schemas['DndSetting'],
): UseMutationResult<FixOutcome, Error, DisplayedBlocker> {
  const updateDnd = useUpdateDnd();

  async function fixBlocker(blocker: DisplayedBlocker): Promise<FixOutcome> {
    const { openSystemSettings, pushGateway } = getServices();
    switch (blocker) {
      case 'notifications_off':
        return (await requestOrOpenSettings('notifications')) ? 'applied' : 'redirected';
      case 'full_screen_off':
        await pushGateway.openFullScreenSettings();
        return 'redirected';
      case 'do_not_disturb':
        await updateDnd.mutateAsync({ ...dnd, enabled: false });
        return 'applied';
      case 'do_not_disturb_schedule':
        router.push('/settings/do-not-disturb');
        return 'redirected';
      case 'no_push_token':
        await renewPushRegistration();
        return 'applied';
      case 'push_not_configured':
        return 'applied';
      case 'not_delivered':
        await openSystemSettings();
        return 'redirected';
    }
  }

  return useMutation({ mutationFn: fixBlocker });
}
