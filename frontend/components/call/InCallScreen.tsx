import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useScreenInsets';
import type { LiveCall } from '../../services/call/callTypes';
import type { VideoViewProps } from '../../services/media/mediaEngine';
import type { CallAudioVideo } from '../../stores/call';
import { SCREEN_GUTTER, space, useTheme, withOpacity } from '../../theme';
import { IconButton, Text } from '../ui';
import { CallControls } from './CallControls';
import { CallTimer, TimeLimitNotice } from './CallTimer';
import { MediaNotice } from './MediaNotice';
import { UnlockButton } from './UnlockButton';
import type { Snapshot } from './useSnapshot';
import { CallSymbol, SnapshotCard } from './VisitorPicture';

type VideoFit = VideoViewProps['fit'];
type StatusKey =
  'connecting' | 'reconnecting' | 'failed' | 'viewOnly' | 'muted' | 'video' | 'voice';

const FADE_HEIGHT = 64;

interface InCallScreenProps {
  call: LiveCall;
  audioVideo: CallAudioVideo;
  snapshot: Snapshot;
  /** Null while no live video shows. */
  videoFit: VideoFit | null;
  notices: ReactNode;
  onVideoFitChange: (fit: VideoFit) => void;
  onReply: () => void;
}

function getStatusKey(call: LiveCall, { status, microphone, isMuted }: CallAudioVideo): StatusKey {
  if (call.phase !== 'active') return 'connecting';
  if (status !== 'connected') return status;
  if (microphone === 'closed') return 'connecting';
  if (microphone !== 'open') return 'viewOnly';
  if (isMuted) return 'muted';
  return call.hasCamera ? 'video' : 'voice';
}

export function InCallScreen({
  call,
  audioVideo,
  snapshot,
  videoFit,
  notices,
  onVideoFitChange,
  onReply,
}: InCallScreenProps): ReactElement {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + space.lg;
  const paddingBottom = useBottomInset() + space.sm;
  const statusKey = getStatusKey(call, audioVideo);
  const getScrimColor = (opacity: number): string =>
    withOpacity(colors.background, videoFit ? opacity : 0);

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop }]}>
        <LinearGradient
          colors={[getScrimColor(0.85), getScrimColor(0.62), getScrimColor(0)]}
          locations={[0, 0.55, 1]}
          style={[StyleSheet.absoluteFill, styles.topScrim]}
        />
        <View style={styles.title}>
          <Text role="heading" variant="title">
            {call.entranceName}
          </Text>
          <Text aria-live="polite" variant="detail">
            {t(`status.${statusKey}`)}
          </Text>
        </View>
        {call.answeredAtMs !== null && <CallTimer answeredAtMs={call.answeredAtMs} />}
      </View>

      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {notices}
        <MediaNotice call={call} audioVideo={audioVideo} />
        {call.phase === 'active' && <TimeLimitNotice deadlineMs={call.deadlineMs} />}
        {videoFit ? (
          <View style={styles.videoArea}>
            <IconButton
              icon={videoFit === 'cover' ? 'contract' : 'expand'}
              accessibilityLabel={t(
                videoFit === 'cover' ? 'controls.showWholePicture' : 'controls.fillScreen',
              )}
              onPress={() => onVideoFitChange(videoFit === 'cover' ? 'contain' : 'cover')}
            />
          </View>
        ) : (
          <View style={styles.picture}>
            {snapshot.url ? (
              <SnapshotCard url={snapshot.url} />
            ) : (
              <CallSymbol
                icon="person"
                caption={call.hasCamera ? undefined : t('incoming.voiceOnly')}
                isPulsing={statusKey !== 'failed'}
              />
            )}
          </View>
        )}
      </ScrollView>

      <View style={[styles.footer, { paddingBottom }]}>
        <LinearGradient
          colors={[getScrimColor(0), getScrimColor(0.72), getScrimColor(0.94)]}
          locations={[0, 0.45, 1]}
          style={StyleSheet.absoluteFill}
        />
        <UnlockButton call={call} />
        <CallControls callId={call.callId} audioVideo={audioVideo} onReply={onReply} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: SCREEN_GUTTER,
  },
  topScrim: { bottom: -FADE_HEIGHT },
  title: { flex: 1, gap: 2 },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: space.md },
  videoArea: { flexGrow: 1, alignItems: 'flex-end' },
  picture: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.sm },
  footer: { gap: space.xl, paddingHorizontal: SCREEN_GUTTER, paddingTop: space.md },
});
