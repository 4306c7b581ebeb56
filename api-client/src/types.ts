import type { components } from './schema';

export type Schemas = components['schemas'];
export type StreamEvent = Schemas['StreamEvent'];
export type ErrorCode = Schemas['ErrorCode'];

/** The part of `fetch` that browsers, Node and expo/fetch have in common. */
export type Fetch = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

export interface ConnectionOptions {
  /** The server's origin, without `/api/v1`. */
  baseUrl: string;
  fetch: Fetch;
  getToken: () => string | null | Promise<string | null>;
  /** Called when the server answers 401 to the token that `getToken` still returns. */
  onUnauthorized: () => void;
}
