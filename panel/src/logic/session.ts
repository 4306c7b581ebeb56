import {
  type ApiClient,
  createApiClient,
  type EventStream,
  openEventStream,
  type Schemas,
  type StreamEvent,
  unwrapResponse,
} from '@lintel/api-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { stopStream } from '../adapters/mediaStreams';
import type { PanelAdapters } from '../adapters/types';

export interface SessionState {
  status: 'unpaired' | 'paired' | 'revoked';
  isConnected: boolean;
  info: Schemas['PanelInfo'] | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  api: ApiClient;
  pairPanel: (code: string) => Promise<void>;
  reconnect: () => void;
}

/** A manager's changes reach the panel without an event, so it refetches on heartbeats. */
const INFO_MAX_AGE_MS = 60_000;

export function createSession(
  adapters: PanelAdapters,
  onEvent: (event: StreamEvent) => void,
): Session {
  const { baseUrl, fetch, tokenStore, camera } = adapters;
  const store = createStore<SessionState>(() => ({
    status: 'unpaired',
    isConnected: false,
    info: null,
  }));
  const connection = { baseUrl, fetch, getToken: tokenStore.getToken, onUnauthorized: endSession };
  const api = createApiClient(connection);
  let stream: EventStream | undefined;
  let infoExpiryMs = 0;

  async function refreshInfo(): Promise<void> {
    const info = await unwrapResponse(api.GET('/api/v1/panel')).catch(() => null);
    if (!info || store.getState().status !== 'paired') return;
    infoExpiryMs = performance.now() + INFO_MAX_AGE_MS;
    store.setState({ info });
    camera.setEnabled(info.hasCamera);
  }

  function startSession(): void {
    store.setState({ status: 'paired' });
    stream?.close();
    stream = openEventStream({
      ...connection,
      onConnectionChange: (isConnected) => store.setState({ isConnected }),
      onEvent: (event) => {
        if (event.type === 'ready') infoExpiryMs = 0;
        const isPeriodic = event.type === 'ready' || event.type === 'heartbeat';
        if (isPeriodic && performance.now() >= infoExpiryMs) void refreshInfo();
        onEvent(event);
      },
    });
  }

  function endSession(): void {
    stream?.close();
    tokenStore.setToken(null);
    camera.setEnabled(false);
    store.setState({ status: 'revoked', isConnected: false, info: null });
  }

  async function pairPanel(code: string): Promise<void> {
    const { token } = await unwrapResponse(
      api.POST('/api/v1/site-devices/pair', { body: { code, kind: 'panel' } }),
    );
    tokenStore.setToken(token);
    startSession();
    // The installer, not the first visitor, should get the browser's permission prompt.
    adapters.openMicrophone().then(stopStream, console.warn);
  }

  if (tokenStore.getToken()) startSession();
  return { store, api, pairPanel, reconnect: () => stream?.reconnect() };
}
