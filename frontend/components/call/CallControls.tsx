import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hangUpCall, setMuted, setSpeakerOn } from '../../services/call/callActions';
import type { CallAudioVideo } from '../../stores/call';
import { space } from '../../theme';
import { DOUBLE_TAP_DELAY_MS, TapGuard } from '../ui/TapGuard';
import { CallButton } from './CallButton';

interface CallControlsProps {
  callId: string;
  audioVideo: CallAudioVideo;
  onReply: () => void;
}

export function CallControls({ callId, audioVideo, onReply }: CallControlsProps): ReactElement {
  const { t } = useTranslation('call');
  const { microphone, isMuted, isSpeakerOn } = audioVideo;
  const hasNoMicrophone = microphone === 'denied' || microphone === 'unavailable';

  // End appears where Accept was, so a double tap on Accept would hang up.
  return (
    <TapGuard delayMs={DOUBLE_TAP_DELAY_MS} style={styles.controls}>
      <CallButton
        label={t('controls.mute')}
        icon={isMuted || hasNoMicrophone ? 'mic-off' : 'mic'}
        isOn={isMuted}
        isDisabled={hasNoMicrophone}
        onPress={() => setMuted(callId, !isMuted)}
      />
      <CallButton
        label={t('controls.speaker')}
        icon="volume-high"
        isOn={isSpeakerOn}
        onPress={() => setSpeakerOn(callId, !isSpeakerOn)}
      />
      <CallButton label={t('controls.reply')} icon="chatbubble" onPress={onReply} />
      <CallButton
        label={t('controls.end')}
        icon="call"
        variant="decline"
        onPress={() => hangUpCall(callId)}
      />
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', marginHorizontal: -space.md },
});
