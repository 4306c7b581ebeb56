import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { EntranceAccess } from '../../services/entranceAccess';
import { openEntrance } from '../../services/openEntrance';
import { useUnlockStatus } from '../../stores/unlocks';
import { Button } from '../ui';

interface OpenButtonProps extends EntranceAccess {
  /** The large, solid button of the arrival card. */
  isProminent?: boolean;
}

export function OpenButton({ isProminent = false, ...access }: OpenButtonProps): ReactElement {
  const { t } = useTranslation('home');
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const { id, name, online } = access.entrance;
  const status = useUnlockStatus(id);

  async function handlePress(): Promise<void> {
    // A second pulse can close a garage, so a press on "Opened" does nothing.
    if (status !== 'idle') return;
    if (await openEntrance(access)) {
      AccessibilityInfo.announceForAccessibility(t('entranceOpened', { name }));
    }
  }

  const sharedProps = {
    size: isProminent ? 'large' : 'regular',
    style: !isProminent && !isLargeText && styles.listButton,
    onPress: handlePress,
  } as const;

  if (status === 'opened') {
    return (
      <Button
        {...sharedProps}
        label={t('opened')}
        accessibilityLabel={t('entranceOpened', { name })}
        icon="checkmark"
        tone="success"
      />
    );
  }
  if (!online && !isOffline) {
    return (
      <Button
        {...sharedProps}
        label={t('offline')}
        accessibilityLabel={t('entranceOffline', { name })}
        isDisabled
      />
    );
  }
  return (
    <Button
      {...sharedProps}
      label={t('open')}
      accessibilityLabel={t(isProminent ? 'arrival.open' : 'openEntrance', { name })}
      icon={isProminent ? 'lock-open' : undefined}
      variant={isProminent ? 'solid' : 'tinted'}
      isLoading={status === 'opening'}
      isDisabled={isOffline}
    />
  );
}

const styles = StyleSheet.create({
  // Wide enough for every label, so that a change of state never reflows the row.
  listButton: { minWidth: 100, paddingHorizontal: 6 },
});
