import { updateAudioVideo, useCallStore } from '../../stores/call';
import { getServices } from '../appServices';
import { dispatchCallEvent, getMediaSession } from './callController';
import { findCall } from './callMachine';

export { setMuted, setSpeakerOn } from './callController';

export function acceptCall(callId: string): void {
  dispatchCallEvent({ type: 'accept_requested', callId, nowMs: Date.now() });
}

/** Declines a ringing call, or ends an accepted one. */
export function hangUpCall(callId: string): void {
  dispatchCallEvent({ type: 'hang_up_requested', callId });
}

export function dismissEnding(): void {
  dispatchCallEvent({ type: 'ending_dismissed' });
}

/** Stops the app's ringtone. The call stays open to be accepted. */
export function silenceRingtone(callId: string): void {
  if (findCall(useCallStore.getState(), callId)) updateAudioVideo(callId, { needsRingtone: false });
}

/** Asks for the microphone during a call, through the system settings once it was refused. */
export async function enableMicrophone(callId: string): Promise<void> {
  const { mediaEngine, openSystemSettings } = getServices();
  if ((await mediaEngine.getMicrophonePermission()) === 'denied') return openSystemSettings();
  await mediaEngine.requestMicrophonePermission();
  await getMediaSession(callId)?.openMicrophone();
}
