import { getUnlockFailure } from '@lintel/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { postUnlock } from '../../services/call/callApi';
import type { LiveCall } from '../../services/call/callTypes';
import { playHaptic } from '../../services/haptics';
import { mapUnlockError } from '../../services/unlockError';
import { OPENED_DURATION_MS } from '../../stores/unlocks';
import { space } from '../../theme';
import { Button } from '../ui';
import { CallNotice } from './CallNotice';

export function UnlockButton({ call }: { call: LiveCall }): ReactElement {
  const { t } = useTranslation('call');
  const getErrorMessage = useErrorMessage();
  const queryClient = useQueryClient();
  const mutationKey = ['call-unlock', call.callId];
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationKey,
    mutationFn: () => postUnlock(call.callId),
    onSettled: (event) => playHaptic(event?.result === 'ok' ? 'success' : 'error'),
  });
  const isOpened = data?.result === 'ok';
  const failure = error ? mapUnlockError(error) : data && getUnlockFailure(data);

  useAnnouncement(isOpened ? t('unlock.opened') : undefined);
  useEffect(() => {
    if (!isOpened) return;
    const timer = setTimeout(reset, OPENED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpened, reset]);

  // A second pulse can close a garage. `isPending` misses a tap that arrives before the render.
  function requestUnlock(): void {
    if (!isOpened && queryClient.isMutating({ mutationKey }) === 0) mutate();
  }

  if (!call.canUnlock) {
    return <CallNotice tone="neutral" icon="lock-closed" message={t('unlock.notGranted')} />;
  }
  return (
    <View style={styles.container}>
      {Boolean(failure) && (
        <CallNotice tone="danger" icon="alert-circle" message={getErrorMessage(failure)} />
      )}
      <Button
        label={t(isOpened ? 'unlock.opened' : 'unlock.action')}
        icon={isOpened ? 'checkmark' : 'lock-open'}
        variant="solid"
        tone={isOpened ? 'success' : 'accent'}
        size="large"
        isLoading={isPending}
        isDisabled={call.phase !== 'active'}
        onPress={requestUnlock}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.md },
});
