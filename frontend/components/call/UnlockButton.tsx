import { getUnlockFailure } from '@lintel/api-client';
import { useMutation } from '@tanstack/react-query';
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
  const { mutate, reset, data, error, isPending } = useMutation({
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
        // A second pulse can close a garage, so a tap on "Opened" sends nothing.
        onPress={() => !isOpened && mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.md },
});
