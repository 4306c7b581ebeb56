import { type EventStream, openEventStream, type StreamEvent } from '@lintel/api-client';
import { createStore } from 'zustand';

import { useSessionStore } from '../stores/session';
import { getConnectionOptions } from './api';

/** The server's 15 s heartbeat interval, plus a margin. */
const STALE_AFTER_MS = 20_000;

type EventHandler = (event: StreamEvent) => void;

export const eventStreamStore = createStore(() => ({ isConnected: false }));

const handlers = new Set<EventHandler>();
let stream: EventStream | undefined;
let lastActivityMs = 0;

/** The subscription outlasts reconnections and sessions. */
export function subscribeToEvents(handler: EventHandler): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

export function reconnectEventStream(): void {
  lastActivityMs = Date.now();
  stream?.reconnect();
}

/** A suspended app runs no timers, so on waking its dead connection still counts as connected. */
export function reconnectStaleEventStream(): void {
  if (Date.now() - lastActivityMs > STALE_AFTER_MS) reconnectEventStream();
}

/** Resolves while the stream is connected, or else when it next connects. */
export function waitForEventStream(): Promise<void> {
  reconnectStaleEventStream();
  if (eventStreamStore.getState().isConnected) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = eventStreamStore.subscribe(({ isConnected }) => {
      if (!isConnected) return;
      unsubscribe();
      resolve();
    });
  });
}

function closeStream(): void {
  stream?.close();
  stream = undefined;
  eventStreamStore.setState({ isConnected: false });
}

function openStream(): void {
  lastActivityMs = Date.now();
  stream = openEventStream({
    ...getConnectionOptions(),
    onConnectionChange: (isConnected) => {
      if (isConnected) lastActivityMs = Date.now();
      eventStreamStore.setState({ isConnected });
    },
    onEvent: (event) => {
      lastActivityMs = Date.now();
      handlers.forEach((handler) => handler(event));
    },
  });
}

/** Holds one stream for as long as a session exists. Returns the function that stops it. */
export function startLiveEvents(): () => void {
  if (useSessionStore.getState().session) openStream();
  const unsubscribe = useSessionStore.subscribe(({ session }, previous) => {
    if (session === previous.session) return;
    closeStream();
    if (session) openStream();
  });
  return () => {
    unsubscribe();
    closeStream();
  };
}
