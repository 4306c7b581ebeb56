export interface Connectivity {
  /** Calls `handler` with the current state, and again on each change. */
  subscribe(handler: (isConnected: boolean) => void): () => void;
}
