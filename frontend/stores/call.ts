import { create } from 'zustand';

import { INITIAL_CALL_STATE } from '../services/call/callMachine';
import type { CallState } from '../services/call/callTypes';
import { INITIAL_MEDIA_STATE, type MediaState } from '../services/media/mediaSession';

export interface CallAudioVideo extends MediaState {
  isSpeakerOn: boolean;
  /** True while the app must play this call's ringtone, because the system does not. */
  needsRingtone: boolean;
}

interface CallStore extends CallState {
  audioVideoByCallId: Readonly<Record<string, CallAudioVideo>>;
}

const INITIAL_AUDIO_VIDEO: CallAudioVideo = {
  ...INITIAL_MEDIA_STATE,
  isSpeakerOn: false,
  needsRingtone: false,
};

/** Written only by services/call. Screens read it, and act through `callActions`. */
export const useCallStore = create<CallStore>(() => ({
  ...INITIAL_CALL_STATE,
  audioVideoByCallId: {},
}));

export function selectAudioVideo(store: CallStore, callId: string): CallAudioVideo {
  return store.audioVideoByCallId[callId] ?? INITIAL_AUDIO_VIDEO;
}

export function updateAudioVideo(callId: string, changes: Partial<CallAudioVideo>): void {
  useCallStore.setState((store) => ({
    audioVideoByCallId: {
      ...store.audioVideoByCallId,
      [callId]: { ...selectAudioVideo(store, callId), ...changes },
    },
  }));
}

export function removeAudioVideo(callId: string): void {
  const audioVideoByCallId = { ...useCallStore.getState().audioVideoByCallId };
  delete audioVideoByCallId[callId];
  useCallStore.setState({ audioVideoByCallId });
}

export function selectIsCallVisible({ calls, ending }: CallState): boolean {
  return calls.length > 0 || ending !== null;
}

/** True while the call overlay covers the app. */
export function useIsCallVisible(): boolean {
  return useCallStore(selectIsCallVisible);
}
