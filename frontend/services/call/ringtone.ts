import { createAudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import ringtoneSource from '../../assets/ringtone.wav';
import { selectAudioVideo, useCallStore } from '../../stores/call';
import type { Unsubscribe } from '../push/pushGateway';

const VIBRATION_PATTERN_MS = [0, 600, 400, 600, 2_400];

function playRingtone(): () => void {
  // Pausing would otherwise deactivate the iOS audio session that the accepted call is starting.
  const player = createAudioPlayer(ringtoneSource, { keepAudioSessionActive: true });
  player.loop = true;
  player.play();
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);

  return () => {
    Vibration.cancel();
    player.pause();
    player.release();
  };
}

/** Rings while the call on screen rings and the system does not. A waiting call is silent. */
export function startRingtoneWatcher(): Unsubscribe {
  let stopRingtone: (() => void) | null = null;

  function setRinging(isRinging: boolean): void {
    if (isRinging) {
      stopRingtone ??= playRingtone();
    } else {
      stopRingtone?.();
      stopRingtone = null;
    }
  }

  const unsubscribe = useCallStore.subscribe((store) => {
    const [call] = store.calls;
    setRinging(call?.phase === 'ringing' && selectAudioVideo(store, call.callId).needsRingtone);
  });
  return () => {
    unsubscribe();
    setRinging(false);
  };
}
