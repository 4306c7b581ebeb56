import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useBottomInset } from '../../hooks/useScreenInsets';
import { acceptCall, hangUpCall } from '../../services/call/callActions';
import type { LiveCall } from '../../services/call/callTypes';
import { radius, SCREEN_GUTTER, space } from '../../theme';
import { Button, Text } from '../ui';
import { DOUBLE_TAP_DELAY_MS, TapGuard } from '../ui/TapGuard';
import { CallButton } from './CallButton';
import type { Snapshot } from './useSnapshot';
import { CallSymbol, SnapshotCard } from './VisitorPicture';

interface IncomingScreenProps {
  call: LiveCall;
  snapshot: Snapshot;
  notices: ReactNode;
  onReply: () => void;
}

function IncomingPicture({
  call,
  snapshot,
}: Pick<IncomingScreenProps, 'call' | 'snapshot'>): ReactElement {
  const { t } = useTranslation('call');
  if (snapshot.url) return <SnapshotCard url={snapshot.url} />;
  if (call.isTest)
    return <CallSymbol icon="notifications" caption={t('incoming.testHint')} isPulsing />;
  if (!call.hasCamera)
    return <CallSymbol icon="person" caption={t('incoming.voiceOnly')} isPulsing />;
  const caption = t(snapshot.isLoading ? 'incoming.snapshotPending' : 'incoming.snapshotMissing');
  return <CallSymbol icon="person" caption={caption} isPulsing />;
}

export function IncomingScreen({
  call,
  snapshot,
  notices,
  onReply,
}: IncomingScreenProps): ReactElement {
  const { t } = useTranslation('call');
  const { formatUnit } = useFormatters();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset() + space.lg;
  useAnnouncement(t('incoming.announcement', { entrance: call.entranceName }));

  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Text align="center">{t(call.isTest ? 'incoming.testHeading' : 'incoming.heading')}</Text>
          <Text role="heading" variant="display" align="center">
            {call.entranceName}
          </Text>
          <Text variant="detail" align="center">
            {`${call.propertyName} · ${formatUnit(call.unitName)}`}
          </Text>
        </View>
        {notices}
        <View style={styles.picture}>
          <IncomingPicture call={call} snapshot={snapshot} />
        </View>
      </ScrollView>
      {!call.isTest && (
        <Button
          label={t('incoming.reply')}
          icon="chatbubble"
          tone="neutral"
          onPress={onReply}
          style={styles.reply}
        />
      )}
      {/* A waiting call's Accept appears where End was. */}
      <TapGuard delayMs={DOUBLE_TAP_DELAY_MS} style={styles.actions}>
        <CallButton
          label={t('incoming.decline')}
          icon="call"
          variant="decline"
          size="large"
          onPress={() => hangUpCall(call.callId)}
        />
        <CallButton
          label={t('incoming.accept')}
          icon={call.hasCamera ? 'videocam' : 'call'}
          variant="accept"
          size="large"
          onPress={() => acceptCall(call.callId)}
        />
      </TapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: space.lg },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: SCREEN_GUTTER, paddingTop: space.xxxl },
  heading: { gap: space.xs, paddingBottom: space.sm },
  picture: { flexGrow: 1, justifyContent: 'center' },
  reply: { alignSelf: 'center', maxWidth: '90%', borderRadius: radius.hero },
  actions: { flexDirection: 'row', paddingHorizontal: space.lg, paddingTop: space.sm },
});
