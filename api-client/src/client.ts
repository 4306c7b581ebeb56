import createClient, { type Client } from 'openapi-fetch';

import { reportRejectedToken } from './authorization';
import { createApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { ConnectionOptions, Fetch } from './types';

/** One second above the server's unlock deadline, so that its own `timeout` result arrives. */
export const REQUEST_TIMEOUT_MS = 9_000;

export type ApiClient = Client<paths>;

export function createApiClient(options: ConnectionOptions): ApiClient {
  return createClient<paths>({
    baseUrl: options.baseUrl,
    fetch: async (request) => {
      const token = await options.getToken();
      if (token) request.headers.set('Authorization', `Bearer ${token}`);
      const response = await fetchWithTimeout(options.fetch, request);
      if (response.status === 401 && token) await reportRejectedToken(options, token);
      return response;
    },
  });
}

/** Buffers the body so that the timeout also covers a response that stalls after its headers. */
async function fetchWithTimeout(fetch: Fetch, request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  if (request.signal.aborted) abortRequest();
  try {
    const response = await fetch(request, { signal: controller.signal });
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch (error) {
    if (request.signal.aborted) throw error;
    throw new NetworkError(controller.signal.aborted, error);
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}

interface ApiResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

type SuccessData<Result> = Result extends { data: infer Data } ? Data : never;

/** Returns the response's data, or throws `ApiError` or `NetworkError`. */
export async function unwrapResponse<Result extends ApiResult>(
  request: Promise<Result>,
): Promise<SuccessData<Result>> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    // A captive portal answers 200 with HTML, which fails JSON parsing.
    throw cause instanceof SyntaxError ? new NetworkError(false, cause) : cause;
  });
  if (!response.ok) throw createApiError(response.status, error);
  return data as SuccessData<Result>;
}
