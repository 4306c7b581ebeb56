import {
  selectAudioVideo,
  selectIsCallVisible,
  updateAudioVideo,
  useCallStore,
} from '../../stores/call';
import { getServices } from '../appServices';
import type { MediaSession } from '../media/mediaSession';
import type { SystemCallEndReason, SystemCallUi } from '../push/pushGateway';
import { fetchCall, postAccept, postDecline, postEnd } from './callApi';
import { applyCallEvent, findCall } from './callMachine';
import { CallRuntime, reportServerCall } from './callRuntime';
import type { CallEffect, CallEnding, CallEvent, EndReason, LiveCall } from './callTypes';

const SYSTEM_END_REASONS: Record<EndReason, SystemCallEndReason> = {
  answered_elsewhere: 'answered_elsewhere',
  answered_on_other_device: 'answered_elsewhere',
  declined: 'remote_ended',
  missed: 'unanswered',
  visitor_left: 'remote_ended',
  ended: 'remote_ended',
  time_limit: 'remote_ended',
  access_ended: 'remote_ended',
  declined_locally: 'local_ended',
  ended_locally: 'local_ended',
  connection_failed: 'failed',
  signed_out: 'failed',
  test_completed: 'local_ended',
};

const ENDING_DURATION_MS = 6_000;
const OWN_ENDING_DURATION_MS = 1_500;

const runtimes = new Map<string, CallRuntime>();
let endingTimer: ReturnType<typeof setTimeout> | undefined;

function getCallUi(): SystemCallUi {
  return getServices().pushGateway.callUi;
}

/** Applies `event` to the state machine and runs its effects. */
export function dispatchCallEvent(event: CallEvent): void {
  const { calls, ending, endedCalls } = useCallStore.getState();
  const { state, effects } = applyCallEvent({ calls, ending, endedCalls }, event);
  useCallStore.setState(state);
  effects.forEach(runEffect);
  useCallStore.getState().calls.forEach((call) => runtimes.get(call.callId)?.update(call));
  if (state.ending !== ending) scheduleDismissal(state.ending);

  const hasReleasedScreen = ending !== null || effects.some(({ type }) => type === 'release_call');
  if (hasReleasedScreen && !selectIsCallVisible(state)) getCallUi().leaveLockScreen();
}

function scheduleDismissal(ending: CallEnding | null): void {
  clearTimeout(endingTimer);
  if (!ending) return;
  endingTimer = setTimeout(
    () => dispatchCallEvent({ type: 'ending_dismissed' }),
    ending.reason === 'ended_locally' ? OWN_ENDING_DURATION_MS : ENDING_DURATION_MS,
  );
}

export function refreshCall(callId: string): void {
  void reportServerCall(callId, fetchCall(callId), dispatchCallEvent);
}

export function getMediaSession(callId: string): MediaSession | undefined {
  return runtimes.get(callId)?.media;
}

export function setMuted(callId: string, isMuted: boolean): void {
  getMediaSession(callId)?.setMuted(isMuted);
  getCallUi().reportMuted(callId, isMuted);
}

export function setSpeakerOn(callId: string, isSpeakerOn: boolean): void {
  if (!runtimes.has(callId)) return;
  updateAudioVideo(callId, { isSpeakerOn });
  getCallUi().setSpeakerEnabled(isSpeakerOn);
}

/** Releases every call's resources and resets the state, without telling the server. */
export function resetCalls(): void {
  runtimes.forEach((runtime) => runtime.close());
  runtimes.clear();
  clearTimeout(endingTimer);
  useCallStore.setState(useCallStore.getInitialState());
}

function runEffect(effect: CallEffect): void {
  switch (effect.type) {
    case 'start_ringing':
      return void startRinging(effect.call);
    case 'start_accepting':
      return startAccepting(effect.callId);
    case 'start_conversation':
      return startConversation(effect.callId, effect.isResumed);
    case 'release_call':
      return releaseCall(effect.callId, effect.reason);
    case 'fetch_call':
      return refreshCall(effect.callId);
    // The server's deadlines end a call whose decline or end is lost.
    case 'send_decline':
      return void postDecline(effect.callId).catch(() => {});
    case 'send_end':
      return void postEnd(effect.callId).catch(() => {});
  }
}

async function startRinging(call: LiveCall): Promise<void> {
  const { callId, entranceName, propertyName, unitName, hasCamera, snapshotUrl, isTest } = call;
  runtimes.set(callId, new CallRuntime(call, dispatchCallEvent));
  // A video call starts on the speaker, so that the screen stays visible. A voice call uses the earpiece.
  updateAudioVideo(callId, { isSpeakerOn: hasCamera });

  const details = { callId, entranceName, propertyName, unitName, hasCamera, snapshotUrl, isTest };
  const isSystemRinging = await getCallUi()
    .reportIncoming({ ...details, ringDeadlineMs: call.deadlineMs })
    .catch(() => false);
  if (!isSystemRinging && findCall(useCallStore.getState(), callId)) {
    updateAudioVideo(callId, { needsRingtone: true });
  }
}

function startAccepting(callId: string): void {
  void reportServerCall(callId, postAccept(callId), dispatchCallEvent);
  getCallUi().reportAccepted(callId);
}

function startConversation(callId: string, isResumed: boolean): void {
  if (isResumed) {
    getCallUi().reportAccepted(callId);
    // The user did not just ask to talk, so the visitor must not hear them yet.
    setMuted(callId, true);
  }
  getCallUi().reportConnected(callId);
  getCallUi().setSpeakerEnabled(selectAudioVideo(useCallStore.getState(), callId).isSpeakerOn);
  getMediaSession(callId)?.startConversation();
}

function releaseCall(callId: string, reason: EndReason): void {
  runtimes.get(callId)?.close();
  runtimes.delete(callId);
  getCallUi().reportEnded(callId, SYSTEM_END_REASONS[reason]);
}
