import type { StreamEvent } from '@lintel/api-client';
import { AppState } from 'react-native';

import { useCallStore } from '../../stores/call';
import { useSessionStore } from '../../stores/session';
import { getServices } from '../appServices';
import { subscribeToEvents } from '../liveEvents';
import type { IncomingCall, SystemCallAction, Unsubscribe } from '../push/pushGateway';
import { retryUnreadableSession } from '../session';
import { acceptCall, hangUpCall } from './callActions';
import { fetchActiveCalls } from './callApi';
import { dispatchCallEvent, getMediaSession, refreshCall, resetCalls } from './callController';
import { startRingtoneWatcher } from './ringtone';

function handlePush(call: IncomingCall): void {
  retryUnreadableSession();
  if (useSessionStore.getState().status === 'signedOut') {
    dispatchCallEvent({ type: 'call_cancelled', callId: call.callId, reason: 'access_ended' });
  } else {
    dispatchCallEvent({ type: 'push_received', call, nowMs: Date.now() });
  }
}

function handleSystemAction(action: SystemCallAction): void {
  retryUnreadableSession();
  if (action.type === 'mute') getMediaSession(action.callId)?.setMuted(action.isMuted);
  else if (action.type === 'accept') acceptCall(action.callId);
  else hangUpCall(action.callId);
}

/** Events are delivered at most once, so each new connection starts from the server's state. */
async function synchronizeCalls(): Promise<void> {
  const { calls } = useCallStore.getState();
  calls.filter((call) => !call.isTest).forEach((call) => refreshCall(call.callId));

  const { session } = useSessionStore.getState();
  // After a failure, the push and the next `ready` remain.
  const activeCalls = await fetchActiveCalls().catch(() => []);
  if (useSessionStore.getState().session?.token !== session?.token) return;
  for (const call of activeCalls) {
    dispatchCallEvent({ type: 'call_fetched', call, nowMs: Date.now() });
  }
}

function handleStreamEvent(event: StreamEvent): void {
  switch (event.type) {
    case 'ready':
      return void synchronizeCalls();
    case 'call_ringing':
      return dispatchCallEvent({ type: 'call_fetched', call: event.call, nowMs: Date.now() });
    case 'call_cancelled':
    case 'snapshot_uploaded':
      return dispatchCallEvent(event);
    case 'media_signal': {
      const call = useCallStore
        .getState()
        .calls.find(({ mediaRoom }) => mediaRoom === event.signal.room);
      if (call) getMediaSession(call.callId)?.receiveSignal(event.signal);
    }
  }
}

/** The user may be back from the system settings, having granted the microphone. */
function retryMicrophone(): void {
  const [call] = useCallStore.getState().calls;
  if (call) void getMediaSession(call.callId)?.openMicrophone();
}

/** Connects the call flow to push, the event stream and the session. Needs no mounted screen. */
export function startCallController(): Unsubscribe {
  const { pushGateway } = getServices();
  const appState = AppState.addEventListener('change', (status) => {
    if (status === 'active') retryMicrophone();
  });
  const subscriptions = [
    startRingtoneWatcher(),
    useSessionStore.subscribe(({ status }) => {
      if (status === 'signedOut') dispatchCallEvent({ type: 'signed_out' });
    }),
    subscribeToEvents(handleStreamEvent),
    // The gateway replays its queues on subscription. In this order a cancelled call never rings,
    // and an action finds its call.
    pushGateway.onCancel((cancellation) =>
      dispatchCallEvent({ type: 'call_cancelled', ...cancellation }),
    ),
    pushGateway.onIncomingCall(handlePush),
    pushGateway.callUi.onAction(handleSystemAction),
  ];

  return () => {
    appState.remove();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    resetCalls();
  };
}
