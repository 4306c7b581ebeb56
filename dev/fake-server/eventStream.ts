import type { StreamEvent } from '@lintel/api-client';

const HEARTBEAT_INTERVAL_MS = 15_000;

/** Sends `ready`, then heartbeats until `signal` aborts. */
export function createEventStreamResponse(signal: AbortSignal): Response {
  const body = new ReadableStream<Uint8Array>({
    start(controller) {
      const sendEvent = (event: StreamEvent): void =>
        controller.enqueue(new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`));
      const timer = setInterval(() => sendEvent({ type: 'heartbeat' }), HEARTBEAT_INTERVAL_MS);
      signal.addEventListener('abort', () => {
        clearInterval(timer);
        controller.close();
      });
      sendEvent({ type: 'ready' });
    },
  });
  return new Response(body, { headers: { 'Content-Type': 'text/event-stream' } });
}
