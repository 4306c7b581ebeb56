import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomInset } from '../../hooks/useScreenInsets';
import type en from '../../locales/en/call';
import { dismissEnding } from '../../services/call/callActions';
import type { CallEnding, EndReason } from '../../services/call/callTypes';
import { SCREEN_GUTTER, space, type Tone } from '../../theme';
import { Button, type IconName, IconTile, Text } from '../ui';
import { CallBackdrop } from './CallBackdrop';
import { useSnapshot } from './useSnapshot';

type EndingKey = keyof typeof en.endings;

const SYMBOLS: Record<EndingKey, { icon: IconName; tone: Tone }> = {
  answered_elsewhere: { icon: 'people', tone: 'success' },
  answered_on_other_device: { icon: 'phone-portrait', tone: 'success' },
  declined: { icon: 'close-circle', tone: 'neutral' },
  missed: { icon: 'time', tone: 'warning' },
  visitor_left: { icon: 'walk', tone: 'warning' },
  ended: { icon: 'call', tone: 'accent' },
  time_limit: { icon: 'time', tone: 'accent' },
  access_ended: { icon: 'lock-closed', tone: 'danger' },
  connection_failed: { icon: 'cloud-offline', tone: 'danger' },
  signed_out: { icon: 'log-out', tone: 'danger' },
  test_completed: { icon: 'checkmark-circle', tone: 'success' },
};

function getEndingKey(reason: EndReason): EndingKey {
  return reason === 'ended_locally' || reason === 'declined_locally' ? 'ended' : reason;
}

export function EndingScreen({ ending }: { ending: CallEnding }): ReactElement {
  const { t } = useTranslation('call');
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset() + space.sm;
  const snapshot = useSnapshot(ending.call);
  const key = getEndingKey(ending.reason);
  const title = t(`endings.${key}.title`);
  useAnnouncement(title);

  return (
    <>
      <CallBackdrop snapshotUrl={snapshot.url} />
      <View style={[styles.screen, { paddingTop, paddingBottom }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <IconTile {...SYMBOLS[key]} size={88} />
          <Text variant="detail" align="center" style={styles.entrance}>
            {`${ending.call.entranceName} · ${ending.call.propertyName}`}
          </Text>
          <Text role="heading" variant="display" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {t(`endings.${key}.body`)}
          </Text>
        </ScrollView>
        <Button label={t('done')} tone="neutral" size="large" onPress={dismissEnding} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SCREEN_GUTTER },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
  },
  entrance: { marginTop: space.lg },
});
