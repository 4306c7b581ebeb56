import type { Unsubscribe } from './pushGateway';

export interface EventChannel<Event> {
  emit(event: Event): void;
  subscribe(handler: (event: Event) => void): Unsubscribe;
}

/** Creates an emitter that queues events until its first handler subscribes. */
export function createEventChannel<Event>(): EventChannel<Event> {
  const handlers = new Set<(event: Event) => void>();
  let queuedEvents: Event[] | null = [];

  return {
    emit(event) {
      queuedEvents?.push(event);
      [...handlers].forEach((handler) => handler(event));
    },
    subscribe(handler) {
      const missedEvents = queuedEvents ?? [];
      queuedEvents = null;
      handlers.add(handler);
      missedEvents.forEach((event) => handler(event));
      return () => void handlers.delete(handler);
    },
  };
}
