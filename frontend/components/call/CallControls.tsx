import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hangUpCall, setMuted, setSpeakerOn } from '../../services/call/callActions';
import type { CallAudioVideo } from '../../stores/call';
import { space } from '../../theme';
import { CallButton } from './CallButton';

// End appears where Accept was, so a double tap on Accept would hang up.
const DOUBLE_TAP_WINDOW_MS = 400;

interface CallControlsProps {
  callId: string;
  audioVideo: CallAudioVideo;
  onReply: () => void;
}

export function CallControls({ callId, audioVideo, onReply }: CallControlsProps): ReactElement {
  const { t } = useTranslation('call');
  const { microphone, isMuted, isSpeakerOn } = audioVideo;
  const hasNoMicrophone = microphone === 'denied' || microphone === 'unavailable';
  const [isInteractive, setIsInteractive] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsInteractive(true), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.controls, !isInteractive && styles.passive]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', marginHorizontal: -space.md },
  passive: { pointerEvents: 'none' },
});
