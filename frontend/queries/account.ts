import { unwrapResponse } from '@lintel/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { i18n } from '../locales';
import { getApi } from '../services/api';
import { endSession } from '../services/session';
import { showToast } from '../stores/toast';
import { meQuery } from './me';
import { queryClient } from './queryClient';

export function useSetPassword(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (password) =>
      unwrapResponse(getApi().PUT('/api/v1/me/password', { body: { password } })),
    onSuccess: () => void queryClient.invalidateQueries(meQuery),
    // gcTime 0 drops the password from memory together with the form.
    gcTime: 0,
  });
}

export function useRequestDeletion(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => unwrapResponse(getApi().POST('/api/v1/deletion-requests')),
    // Not in the screen: the revoked token can end the session, and unmount it, before the reply.
    onSuccess: async () => {
      await endSession();
      showToast({ message: i18n.t('settings:deletion.done'), tone: 'success' });
    },
  });
}
