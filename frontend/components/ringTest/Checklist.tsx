import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Permissions } from '../../queries/permissions';
import type { Tone } from '../../theme';
import { type IconName, IconTile, Row, RowGroup, StatusPill } from '../ui';
import type { RingTestStatus } from './ResultCard';

const DELIVERY_BLOCKERS = ['no_push_token', 'push_not_configured', 'not_delivered'];

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark',
  warning: 'alert-circle',
};

interface ChecklistProps {
  permissions: Permissions;
  isDndEnabled: boolean;
  testStatus: RingTestStatus;
}

function CheckRow(props: {
  icon: IconName;
  title: string;
  label: string;
  tone: Tone;
}): ReactElement {
  return (
    <Row
      title={props.title}
      leading={<IconTile icon={props.icon} size={36} />}
      trailing={<StatusPill label={props.label} tone={props.tone} icon={TONE_ICONS[props.tone]} />}
    />
  );
}

export function Checklist({ permissions, isDndEnabled, testStatus }: ChecklistProps): ReactElement {
  const { t } = useTranslation('ringTest');
  const blocker = testStatus.type === 'blocked' ? testStatus.blocker : '';
  const isDndActive = isDndEnabled || blocker === 'do_not_disturb_schedule';

  function describeSwitch(isOn: boolean, isExpectedOn: boolean): { label: string; tone: Tone } {
    const tone = isOn === isExpectedOn ? 'success' : 'warning';
    return { label: t(isOn ? 'checks.on' : 'checks.off'), tone };
  }

  function describeDelivery(): { label: string; tone: Tone } {
    if (testStatus.type === 'rang') return { label: t('checks.working'), tone: 'success' };
    return DELIVERY_BLOCKERS.includes(blocker)
      ? { label: t('checks.notWorking'), tone: 'warning' }
      : { label: t('checks.notTested'), tone: 'neutral' };
  }

  return (
    <RowGroup>
      <CheckRow
        icon="notifications-outline"
        title={t('checks.notifications')}
        {...describeSwitch(permissions.notifications === 'granted', true)}
      />
      {Platform.OS !== 'ios' && (
        <CheckRow
          icon="phone-portrait-outline"
          title={t('checks.fullScreen')}
          {...describeSwitch(permissions.hasFullScreen, true)}
        />
      )}
      <CheckRow
        icon="moon-outline"
        title={t('checks.doNotDisturb')}
        {...describeSwitch(isDndActive, false)}
      />
      <CheckRow icon="radio-outline" title={t('checks.delivery')} {...describeDelivery()} />
    </RowGroup>
  );
}
