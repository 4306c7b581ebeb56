import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../ui';

/** Asks before the screen is left by any means: its button, Android back or the iOS swipe. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation('passes');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [isConfirmed, setIsConfirmed] = useState(false);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return (
    <Dialog
      isVisible={blockedAction !== undefined && !isConfirmed}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => setIsConfirmed(true)}
      onCancel={() => setBlockedAction(undefined)}
      onHidden={() => isConfirmed && blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
