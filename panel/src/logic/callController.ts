import { type ApiClient, type Schemas, type StreamEvent, unwrapResponse } from '@lintel/api-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PanelAdapters } from '../adapters/types';
import { type CallMedia, createCallMedia, type MediaState } from './callMedia';
import { type FailureCode, getFailureCode, retryRequest } from './errors';

type PanelCall = Schemas['PanelCall'];
type Unit = Schemas['DirectoryUnit'];

export type CallState =
  | { phase: 'idle' }
  | { phase: 'dialing'; unit: Unit }
  | { phase: 'live'; unit: Unit; call: PanelCall; media: MediaState }
  | { phase: 'finished'; unit: Unit; call: PanelCall }
  | { phase: 'failed'; unit: Unit; failure: FailureCode };

export interface CallController {
  store: StoreApi<CallState>;
  startCall: (unit: Unit) => Promise<void>;
  /** Cancels, hangs up or dismisses, whichever applies, and returns to idle. */
  endCall: () => void;
  handleEvent: (event: StreamEvent) => void;
}

/** Events are delivered at most once, so a live call is also polled. */
export const CALL_POLL_INTERVAL_MS = 3_000;

const INITIAL_MEDIA: MediaState = { isConnected: false, hasMicrophoneFailed: false };

const isLive = ({ status }: PanelCall): boolean => status === 'ringing' || status === 'answered';

export function isCallInProgress({ phase }: CallState): boolean {
  return phase === 'dialing' || phase === 'live';
}

export function createCallController(api: ApiClient, adapters: PanelAdapters): CallController {
  const store = createStore<CallState>(() => ({ phase: 'idle' }));
  let earlyEvents: StreamEvent[] = [];
  let media: CallMedia | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let deadlineMs = 0;

  function setState(state: CallState): void {
    if (state.phase !== 'live') {
      clearInterval(pollTimer);
      media?.close();
      media = undefined;
    }
    const isRinging = state.phase === 'live' && state.call.status === 'ringing';
    adapters.tones.setRingback(isRinging);
    store.setState(state, true);
  }

  function applyUpdate(update: PanelCall): void {
    const state = store.getState();
    if (!('call' in state) || state.call.id !== update.id) return;
    // A poll's response can be older than an event that overtook it.
    const call = { ...update, reply: update.reply ?? state.call.reply };
    if (!isLive(call)) return setState({ phase: 'finished', unit: state.unit, call });
    if (state.phase !== 'live') return;
    if (state.call.status === 'answered' && call.status === 'ringing') return;
    deadlineMs = performance.now() + call.remainingMs;
    setState({ ...state, call });
    if (call.answeredPeerId) media?.setWinner(call.answeredPeerId);
  }

  async function refreshCall(): Promise<void> {
    const state = store.getState();
    if (state.phase !== 'live') return;
    const params = { path: { id: state.call.id } };
    try {
      applyUpdate(await unwrapResponse(api.GET('/api/v1/panel/calls/{id}', { params })));
    } catch (error) {
      // Media needs no server, so the call continues until its own deadline.
      const latest = store.getState();
      const isSameCall = latest.phase === 'live' && latest.call.id === state.call.id;
      if (isSameCall && performance.now() >= deadlineMs) {
        setState({ phase: 'failed', unit: state.unit, failure: getFailureCode(error) });
      }
    }
  }

  function sendEndRequest(id: string): void {
    // keepalive lets the request outlive a page that is closing.
    const options = { params: { path: { id } }, keepalive: true };
    retryRequest(() => unwrapResponse(api.POST('/api/v1/panel/calls/{id}/end', options))).catch(
      console.warn,
    );
  }

  async function uploadSnapshot(id: string): Promise<void> {
    const snapshot = await adapters.camera.captureSnapshot();
    if (!snapshot) return;
    await retryRequest(() =>
      unwrapResponse(
        api.PUT('/api/v1/panel/calls/{id}/snapshot', {
          params: { path: { id } },
          headers: { 'Content-Type': 'image/jpeg' },
          // The generated type of a binary body is string.
          body: '',
          bodySerializer: () => snapshot,
        }),
      ),
    );
  }

  function beginCall(unit: Unit, call: PanelCall): void {
    setState({ phase: 'live', unit, call, media: INITIAL_MEDIA });
    pollTimer = setInterval(refreshCall, CALL_POLL_INTERVAL_MS);
    media = createCallMedia(api, adapters, call.mediaRoom, (mediaState) => {
      const state = store.getState();
      if (state.phase === 'live') setState({ ...state, media: mediaState });
    });
    applyUpdate(call);
    for (const event of earlyEvents.splice(0)) handleEvent(event);
  }

  async function startCall(unit: Unit): Promise<void> {
    if (isCallInProgress(store.getState())) return;
    const dialingState: CallState = { phase: 'dialing', unit };
    const isCancelled = (): boolean => store.getState() !== dialingState;
    earlyEvents = [];
    setState(dialingState);
    try {
      const body = { unitId: unit.id };
      const call = await unwrapResponse(api.POST('/api/v1/panel/calls', { body }));
      if (isCancelled()) return sendEndRequest(call.id);
      if (isLive(call)) beginCall(unit, call);
      else setState({ phase: 'finished', unit, call });
      uploadSnapshot(call.id).catch(console.warn);
    } catch (error) {
      if (!isCancelled()) setState({ phase: 'failed', unit, failure: getFailureCode(error) });
    }
  }

  function endCall(): void {
    const state = store.getState();
    if (state.phase === 'live') sendEndRequest(state.call.id);
    setState({ phase: 'idle' });
  }

  function handleEvent(event: StreamEvent): void {
    // A phone can offer or even accept before the response that names the call arrives.
    if (store.getState().phase === 'dialing') earlyEvents.push(event);
    else if (event.type === 'panel_call_updated') applyUpdate(event.call);
    else if (event.type === 'media_signal') media?.handleSignal(event.signal);
    else if (event.type === 'ready') void refreshCall();
  }

  return { store, startCall, endCall, handleEvent };
}
