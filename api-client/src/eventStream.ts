import { createParser } from 'eventsource-parser';

import { reportRejectedToken } from './authorization';
import { getBackoffDelayMs } from './backoff';
import { REQUEST_TIMEOUT_MS } from './client';
import type { ConnectionOptions, StreamEvent } from './types';

/** Two of the server's 15 s heartbeat intervals, plus a margin. */
export const HEARTBEAT_TIMEOUT_MS = 35_000;

export interface EventStreamOptions extends ConnectionOptions {
  onEvent: (event: StreamEvent) => void;
  /** Receives true just before each `ready` event, and false when that connection ends. */
  onConnectionChange?: (isConnected: boolean) => void;
}

export interface EventStream {
  /** Ends the stream permanently. No callback is called afterwards. */
  close: () => void;
  /** Replaces the connection at once, for example after a network change. */
  reconnect: () => void;
}

export function openEventStream(options: EventStreamOptions): EventStream {
  const { fetch } = options;
  let controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isConnected = false;
  let isClosed = false;

  function setConnected(value: boolean): void {
    if (isConnected === value) return;
    isConnected = value;
    options.onConnectionChange?.(value);
  }

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function abortConnection(): void {
    clearTimeout(timer);
    controller.abort();
  }

  function scheduleReconnect(): void {
    abortConnection();
    setTimer(startConnection, getBackoffDelayMs(failureCount++));
    setConnected(false);
  }

  function dispatchEvent(event: StreamEvent): void {
    if (event.type === 'ready') {
      failureCount = 0;
      setConnected(true);
    }
    if (!isClosed) options.onEvent(event);
  }

  async function readEvents(body: ReadableStream<Uint8Array>, signal: AbortSignal): Promise<void> {
    // Hermes has no async iteration over streams.
    const reader = body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent: ({ data }) => {
        if (!signal.aborted) dispatchEvent(JSON.parse(data) as StreamEvent);
      },
    });
    for (;;) {
      const { done, value } = await reader.read();
      if (done || signal.aborted) return;
      setTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  async function runConnection(signal: AbortSignal): Promise<void> {
    const token = await options.getToken();
    if (!token || signal.aborted) return;
    const request = new Request(`${options.baseUrl.replace(/\/$/, '')}/api/v1/events`, {
      headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
    });
    const response = await fetch(request, { signal });
    if (signal.aborted) return;
    if (response.status === 401) await reportRejectedToken(options, token);
    else if (response.ok && response.body) await readEvents(response.body, signal);
  }

  function startConnection(): void {
    controller = new AbortController();
    const { signal } = controller;
    const handleEnd = (): void => {
      if (!signal.aborted) scheduleReconnect();
    };
    setTimer(scheduleReconnect, REQUEST_TIMEOUT_MS);
    // Every failure has the same remedy: reconnect, after which `ready` triggers a refetch.
    runConnection(signal).then(handleEnd, handleEnd);
  }

  startConnection();

  return {
    close: () => {
      isClosed = true;
      abortConnection();
    },
    reconnect: () => {
      if (isClosed) return;
      abortConnection();
      failureCount = 0;
      startConnection();
      setConnected(false);
    },
  };
}
