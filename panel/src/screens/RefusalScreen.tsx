import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import {
  IoCloudOfflineOutline,
  IoHelp,
  IoLockClosedOutline,
  IoNavigateOutline,
  IoNotifications,
  IoPauseOutline,
  IoTimeOutline,
} from 'react-icons/io5';

import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { StatusScreen } from '../components/StatusScreen';
import type { Refusal } from '../logic/entryController';
import { getRefusalPresentation, type RefusalPresentation } from '../logic/refusals';
import { usePanel } from '../panelContext';

const ICONS: Record<RefusalPresentation['textKey'], IconType> = {
  pass_not_started: IoTimeOutline,
  pass_outside_hours: IoTimeOutline,
  pass_expired: IoTimeOutline,
  pass_revoked: IoLockClosedOutline,
  pass_used_up: IoLockClosedOutline,
  pass_wrong_entrance: IoNavigateOutline,
  pass_unknown: IoHelp,
  pin_unknown: IoHelp,
  pin_entry_paused: IoPauseOutline,
  rate_limited: IoPauseOutline,
  entrance_offline: IoCloudOfflineOutline,
  entrance_timeout: IoCloudOfflineOutline,
  network_error: IoCloudOfflineOutline,
};

interface RefusalScreenProps {
  refusal: Refusal;
  timeZone: string;
}

export function RefusalScreen({ refusal, timeZone }: RefusalScreenProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { showScreen } = usePanel();
  const { textKey, canRetry } = getRefusalPresentation(refusal);

  function getMessage(): string {
    if (refusal.opensAt) {
      const time = new Date(refusal.opensAt).toLocaleString(i18n.language, {
        timeZone,
        weekday: 'long',
        month: 'long',
        day: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
      });
      return t('entry.opensAt', { time });
    }
    if (refusal.retryAfterSeconds) {
      return t('entry.retryIn', { minutes: Math.ceil(refusal.retryAfterSeconds / 60) });
    }
    return t(`refusals.${textKey}.message`);
  }

  return (
    <StatusScreen
      icon={ICONS[textKey]}
      tone="warning"
      title={t(`refusals.${textKey}.title`)}
      message={getMessage()}
      actions={
        <>
          {canRetry && (
            <Button
              label={t('actions.retry')}
              variant="solid"
              onClick={() => showScreen(refusal.kind === 'pin' ? 'keypad' : 'scanner')}
            />
          )}
          <Button
            label={t('home.call')}
            variant={canRetry || refusal.hostNotified ? 'tinted' : 'solid'}
            onClick={() => showScreen('directory')}
          />
          <Button label={t('actions.done')} onClick={() => showScreen('home')} />
        </>
      }
    >
      {refusal.hostNotified && (
        <Notice
          icon={IoNotifications}
          tone="accent"
          title={t('entry.hostNotified')}
          message={t('entry.hostNotifiedHint')}
        />
      )}
    </StatusScreen>
  );
}
