import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space, type Tone } from '../../theme';
import { GradientCard, type IconName, IconTile, Text } from '../ui';
import type { DisplayedBlocker } from './useBlockerFix';

const SLOW_DELAY_MS = 3_000;

const BLOCKER_ICONS: Record<DisplayedBlocker, IconName> = {
  notifications_off: 'notifications-off-outline',
  full_screen_off: 'phone-portrait-outline',
  do_not_disturb: 'moon-outline',
  do_not_disturb_schedule: 'moon-outline',
  no_push_token: 'cloud-offline-outline',
  push_not_configured: 'business-outline',
  not_delivered: 'time-outline',
};

export type RingTestStatus =
  | { type: 'idle' | 'running' }
  | { type: 'rang'; delayMs: number }
  | { type: 'blocked'; blocker: DisplayedBlocker };

interface Content {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  delay?: string;
}

function useContent(testStatus: RingTestStatus): Content {
  const { t, i18n } = useTranslation('ringTest');
  if (testStatus.type === 'blocked') {
    return {
      icon: BLOCKER_ICONS[testStatus.blocker],
      tone: 'warning',
      title: t(`blockers.${testStatus.blocker}.title`),
      message: t(`blockers.${testStatus.blocker}.message`),
    };
  }
  if (testStatus.type === 'rang') {
    const isSlow = testStatus.delayMs > SLOW_DELAY_MS;
    const seconds = (Math.max(testStatus.delayMs, 100) / 1000).toLocaleString(i18n.language, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    });
    return {
      icon: isSlow ? 'hourglass-outline' : 'checkmark',
      tone: isSlow ? 'warning' : 'success',
      title: t('rang.title'),
      message: t(isSlow ? 'rang.slowMessage' : 'rang.message'),
      delay: t('rang.delay', { seconds }),
    };
  }
  return {
    icon: testStatus.type === 'idle' ? 'notifications-outline' : 'radio-outline',
    tone: 'accent',
    title: t(`${testStatus.type}.title`),
    message: t(`${testStatus.type}.message`),
  };
}

export function ResultCard({ testStatus }: { testStatus: RingTestStatus }): ReactElement {
  const { icon, tone, title, message, delay } = useContent(testStatus);
  useAnnouncement(
    testStatus.type === 'idle' ? undefined : [title, delay].filter(Boolean).join(', '),
  );

  return (
    <GradientCard style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {delay && (
        <Text variant="display" color={tone === 'success' ? 'success' : 'warning'} isTabular>
          {delay}
        </Text>
      )}
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the checklist still while the result changes.
  card: { alignItems: 'center', justifyContent: 'center', gap: space.sm, minHeight: 264 },
  title: { marginTop: space.sm },
});
