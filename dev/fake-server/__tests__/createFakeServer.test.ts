import { createApiClient, NetworkError, openEventStream, unwrapResponse } from '@lintel/api-client';
import { REQUEST_TIMEOUT_MS } from '@lintel/api-client/src/client';

import { createFakeServer, type FakeServerOptions } from '../createFakeServer';
import { parseFakeServerOptions, selectFakeServer } from '../selectFakeServer';

function createTestClient(options?: FakeServerOptions) {
  const { fetch } = createFakeServer(options);
  const connection = {
    baseUrl: 'https://lintel.test',
    fetch,
    getToken: () => 'token',
    onUnauthorized: jest.fn(),
  };
  const api = createApiClient(connection);
  return { api, connection, getMe: () => unwrapResponse(api.GET('/api/v1/me')) };
}

afterEach(() => jest.useRealTimers());

test('an unlock becomes the newest history entry', async () => {
  const { api } = createTestClient();

  const unlock = await unwrapResponse(
    api.POST('/api/v1/entrances/{id}/unlock', {
      params: { path: { id: 'entrance-gate' }, header: { 'Idempotency-Key': 'key' } },
    }),
  );

  const { results } = await unwrapResponse(api.GET('/api/v1/history'));
  expect(results[0]).toMatchObject({ id: unlock.id, result: 'ok' });
});

test('a delivery pass is an active PIN', async () => {
  const body = { membershipId: 'membership-cedar', label: 'Parcel' };

  const pass = await unwrapResponse(
    createTestClient().api.POST('/api/v1/passes/delivery', { body }),
  );

  expect(pass).toMatchObject({ label: 'Parcel', kind: 'pin', status: 'active', isDelivery: true });
});

test('a response arrives only after delayMs', async () => {
  jest.useFakeTimers();
  const onResponse = jest.fn();
  void createTestClient({ delayMs: 800 }).getMe().then(onResponse);

  await jest.advanceTimersByTimeAsync(799);
  expect(onResponse).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalled();
});

test('a fail fault answers service_unavailable', async () => {
  const { getMe } = createTestClient({ faults: [{ kind: 'fail', target: '/me' }] });

  await expect(getMe()).rejects.toMatchObject({ status: 503, code: 'service_unavailable' });
});

test('a fault with a method leaves the other methods working', async () => {
  const { getMe } = createTestClient({ faults: [{ kind: 'fail', target: 'PATCH /me' }] });

  await expect(getMe()).resolves.toMatchObject({ displayName: 'Sam' });
});

test('a drop fault is a network error', async () => {
  const { getMe } = createTestClient({ faults: [{ kind: 'drop', target: '/' }] });

  await expect(getMe()).rejects.toBeInstanceOf(NetworkError);
});

test("a hang fault ends in the client's timeout", async () => {
  jest.useFakeTimers();
  const result = createTestClient({ faults: [{ kind: 'hang', target: '/me' }] })
    .getMe()
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ isTimeout: true });
});

test('the event stream starts with ready', async () => {
  const event = await new Promise((resolve) => {
    const stream = openEventStream({
      ...createTestClient().connection,
      onEvent: (firstEvent) => {
        stream.close();
        resolve(firstEvent);
      },
    });
  });

  expect(event).toEqual({ type: 'ready' });
});

test('the URL sets the scenario, the delay and the faults', () => {
  expect(parseFakeServerOptions('?fake=full&delay=300&fail=/history&hang=/passes')).toEqual({
    scenario: 'full',
    delayMs: 300,
    faults: [
      { kind: 'fail', target: '/history' },
      { kind: 'hang', target: '/passes' },
    ],
  });
});

test('an unknown scenario is an error that lists the known ones', () => {
  expect(() => parseFakeServerOptions('?fake=typo')).toThrow(/holder, empty/);
});

test('a URL without fake replaces no service', () => {
  expect(selectFakeServer('?entryId=1')).toEqual({});
});
