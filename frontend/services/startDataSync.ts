import type { StreamEvent } from '@lintel/api-client';
import { focusManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { entrancesQuery } from '../queries/entrances';
import { queryClient } from '../queries/queryClient';
import { setServerReachable, useConnectionStore } from '../stores/connection';
import { useSessionStore } from '../stores/session';
import { getServices } from './appServices';
import {
  eventStreamStore,
  reconnectEventStream,
  reconnectStaleEventStream,
  subscribeToEvents,
} from './liveEvents';
import { retryUnreadableSession } from './session';

function applyEvent(event: StreamEvent): void {
  setServerReachable(true);
  switch (event.type) {
    // Delivery is at most once, so anything may have changed before this connection.
    case 'ready':
      return void queryClient.invalidateQueries();
    case 'heartbeat':
      return void queryClient.invalidateQueries({ predicate: ({ state }) => !!state.error });
    case 'data_changed':
      // A changed grant or a new property also changes which entrances the server lists.
      if (event.resource === 'memberships') void queryClient.invalidateQueries(entrancesQuery);
      return void queryClient.invalidateQueries({ queryKey: [event.resource] });
    case 'entrance_status':
      return void queryClient.setQueryData(entrancesQuery.queryKey, (entrances) =>
        entrances?.map((entrance) =>
          entrance.id === event.entranceId ? { ...entrance, online: event.online } : entrance,
        ),
      );
  }
}

function handleNetworkChange(hasNetwork: boolean): void {
  const hadNetwork = useConnectionStore.getState().hasNetwork;
  useConnectionStore.setState({ hasNetwork });
  if (hasNetwork && !hadNetwork) {
    reconnectEventStream();
    void queryClient.invalidateQueries();
  }
}

/** One request tells a dropped stream apart from an unreachable server. */
function handleStreamChange({ isConnected }: { isConnected: boolean }): void {
  if (!isConnected && useSessionStore.getState().session) {
    void queryClient.invalidateQueries(entrancesQuery);
  }
}

function handleAppStateChange(appState: AppStateStatus): void {
  focusManager.setFocused(appState === 'active');
  if (appState !== 'active') return;
  reconnectStaleEventStream();
  retryUnreadableSession();
}

/** Keeps the query cache and the offline state current. Returns the function that stops it. */
export function startDataSync(): () => void {
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const unsubscribers = [
    () => appStateSubscription.remove(),
    subscribeToEvents(applyEvent),
    eventStreamStore.subscribe(handleStreamChange),
    getServices().connectivity.subscribe(handleNetworkChange),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
