import { createApiClient, REQUEST_TIMEOUT_MS, unwrapResponse } from '../client';
import type { Fetch } from '../types';

function createTestClient(fetch: Fetch, getToken = (): string | null => 'token-1') {
  const onUnauthorized = jest.fn();
  const api = createApiClient({ baseUrl: 'https://api.test', fetch, getToken, onUnauthorized });
  const getUser = (signal?: AbortSignal) => unwrapResponse(api.GET('/api/v1/me', { signal }));
  return { api, getUser, onUnauthorized };
}

const fetchUntilAborted: Fetch = (_request, { signal }) =>
  new Promise((_resolve, reject) => {
    if (signal.aborted) reject(signal.reason);
    signal.addEventListener('abort', () => reject(signal.reason));
  });

afterEach(() => jest.useRealTimers());

test('sends the bearer token', async () => {
  const { getUser } = createTestClient(async ({ headers }) =>
    Response.json({ id: headers.get('Authorization') }),
  );

  await expect(getUser()).resolves.toEqual({ id: 'Bearer token-1' });
});

test('returns undefined for status 204', async () => {
  const { api } = createTestClient(async () => new Response(null, { status: 204 }));

  await expect(unwrapResponse(api.POST('/api/v1/auth/sign-out'))).resolves.toBeUndefined();
});

test('throws ApiError with the code and details of an error response', async () => {
  const error = { code: 'rate_limited', message: 'Throttled', details: { retryAfterSeconds: 7 } };
  const { getUser } = createTestClient(async () => Response.json({ error }, { status: 429 }));

  await expect(getUser()).rejects.toMatchObject({ name: 'ApiError', status: 429, ...error });
});

test("maps a proxy's 502 page to service_unavailable", async () => {
  const { getUser } = createTestClient(async () => new Response('<html>', { status: 502 }));

  await expect(getUser()).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('throws NetworkError for a 200 response that is not JSON', async () => {
  const { getUser } = createTestClient(async () => new Response('<html>'));

  await expect(getUser()).rejects.toMatchObject({ name: 'NetworkError' });
});

test('throws NetworkError when fetch rejects', async () => {
  const { getUser } = createTestClient(() => Promise.reject(new TypeError('fetch failed')));

  await expect(getUser()).rejects.toMatchObject({ name: 'NetworkError', isTimeout: false });
});

test.each<[string, Fetch]>([
  ['headers', fetchUntilAborted],
  [
    'body',
    async (request, init) =>
      new Response(
        new ReadableStream({ pull: async () => void (await fetchUntilAborted(request, init)) }),
      ),
  ],
])('times out when the response stalls at its %s', async (_phase, fetch) => {
  jest.useFakeTimers();
  const result = createTestClient(fetch)
    .getUser()
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ name: 'NetworkError', isTimeout: true });
});

test("passes on the caller's abort without reporting a network failure", async () => {
  const controller = new AbortController();
  const result = createTestClient(fetchUntilAborted).getUser(controller.signal);

  controller.abort();

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

test('calls onUnauthorized on status 401', async () => {
  const { getUser, onUnauthorized } = createTestClient(
    async () => new Response(null, { status: 401 }),
  );

  await expect(getUser()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('ignores a 401 for a token that has since been replaced', async () => {
  const getToken = jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');
  const { getUser, onUnauthorized } = createTestClient(
    async () => new Response(null, { status: 401 }),
    getToken,
  );

  await expect(getUser()).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
