import AsyncStorage from '@react-native-async-storage/async-storage';

import { meQuery } from '../../queries/me';
import { membershipsQuery } from '../../queries/memberships';
import { queryClient } from '../../queries/queryClient';
import { useEntranceUsageStore } from '../../stores/entranceUsage';
import { useSessionStore } from '../../stores/session';
import { returnToForeground } from '../../testing/appState';
import { buildErrorResponse, buildMembership, buildUser, SESSION } from '../../testing/fixtures';
import { installServices } from '../../testing/installServices';
import { createMemoryStorage } from '../../testing/stubAdapters';
import { signOut } from '../auth';
import { beginSession, endSession, restoreSession } from '../session';

const PERSIST_DELAY_MS = 2000;

async function startSession() {
  const tokenStore = createMemoryStorage();
  const cacheStorage = createMemoryStorage();
  const app = installServices({ isSignedIn: false, services: { tokenStore, cacheStorage } });
  await beginSession(SESSION);
  await queryClient.fetchQuery(membershipsQuery);
  await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);
  return { ...app, tokenStore, cacheStorage };
}

/** A new process on a copy of the phone's storage, in airplane mode. */
async function relaunchOffline(storage: Awaited<ReturnType<typeof startSession>>) {
  const [tokenStore, cacheStorage] = [createMemoryStorage(), createMemoryStorage()];
  storage.tokenStore.items.forEach((value, key) => tokenStore.items.set(key, value));
  storage.cacheStorage.items.forEach((value, key) => cacheStorage.items.set(key, value));
  await endSession();
  installServices({ isSignedIn: false, isOffline: true, services: { tokenStore, cacheStorage } });
  await restoreSession();
}

const getStatus = () => useSessionStore.getState().status;
const getCachedMemberships = () => queryClient.getQueryData(membershipsQuery.queryKey);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the first session's quick action nonce survives a relaunch", async () => {
  installServices({ isSignedIn: false });
  await AsyncStorage.clear();

  await beginSession(SESSION);

  const storedUsage = JSON.parse((await AsyncStorage.getItem('lintel.entranceUsage')) ?? '{}');
  expect(storedUsage.state?.quickActionNonce).toBe(
    useEntranceUsageStore.getState().quickActionNonce,
  );
});

describe('offline cache', () => {
  test("receives none of the next account's data after concurrent restores", async () => {
    const [tokenStore, cacheStorage] = [createMemoryStorage(), createMemoryStorage()];
    tokenStore.items.set('lintel.session', JSON.stringify(SESSION));
    installServices({ isSignedIn: false, services: { tokenStore, cacheStorage } });
    await Promise.all([restoreSession(), restoreSession()]);
    await endSession();

    await beginSession({ token: 'next-token', userId: 'next-user' });
    queryClient.setQueryData(meQuery.queryKey, buildUser());
    await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);

    expect([...cacheStorage.items.keys()]).toEqual(['lintel.cache.next-user']);
  });

  test('is restored at launch without a response from the server', async () => {
    await relaunchOffline(await startSession());

    expect(getStatus()).toBe('signedIn');
    expect(getCachedMemberships()).toEqual([buildMembership()]);
  });

  test('keeps a query whose refetch failed', async () => {
    const app = await startSession();
    app.server.isReachable = false;
    await queryClient.refetchQueries(membershipsQuery);
    await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);

    await relaunchOffline(app);

    expect(getCachedMemberships()).toEqual([buildMembership()]);
  });

  test('keeps the first two pages of a paged query', async () => {
    const app = await startSession();
    queryClient.setQueryData(['history'], { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
    await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);

    await relaunchOffline(app);

    expect(queryClient.getQueryData(['history'])).toEqual({
      pages: [1, 2],
      pageParams: [null, 'b'],
    });
  });

  test('is not shown to another account', async () => {
    const app = await startSession();
    app.tokenStore.items.set('lintel.session', JSON.stringify({ token: 't', userId: 'other' }));

    await relaunchOffline(app);

    expect(getCachedMemberships()).toBeUndefined();
  });

  test('stays empty when a throttled write is due after sign-out', async () => {
    const { cacheStorage } = await startSession();
    queryClient.setQueryData(meQuery.queryKey, buildUser());
    await jest.advanceTimersByTimeAsync(1);
    queryClient.setQueryData(meQuery.queryKey, buildUser({ displayName: 'Samuel' }));

    await endSession();
    await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);

    expect(cacheStorage.items.size).toBe(0);
  });
});

describe('the session ends and its data is wiped', () => {
  test('on a 401', async () => {
    const { routes, tokenStore, cacheStorage } = await startSession();
    routes['GET /api/v1/me'] = buildErrorResponse(401, 'unauthenticated');

    await queryClient.prefetchQuery(meQuery);

    expect(getStatus()).toBe('signedOut');
    expect(getCachedMemberships()).toBeUndefined();
    expect([...tokenStore.items, ...cacheStorage.items]).toEqual([]);
  });

  test('on sign-out, after the server has revoked the token', async () => {
    const { routes, requests, tokenStore, cacheStorage } = await startSession();
    routes['POST /api/v1/auth/sign-out'] = null;

    await signOut();

    expect(requests.at(-1)?.headers.get('Authorization')).toBe(`Bearer ${SESSION.token}`);
    expect([...tokenStore.items, ...cacheStorage.items]).toEqual([]);
  });
});

describe('the session survives', () => {
  let consoleSpies: jest.SpyInstance[];
  beforeEach(() => {
    consoleSpies = (['warn', 'error'] as const).map((level) =>
      jest.spyOn(console, level).mockImplementation(),
    );
  });
  afterEach(() => consoleSpies.forEach((spy) => spy.mockRestore()));

  test.each([
    [403, 'forbidden'],
    [503, 'service_unavailable'],
  ] as const)('a %i response', async (status, code) => {
    const { routes } = await startSession();
    routes['GET /api/v1/me'] = buildErrorResponse(status, code);

    await queryClient.prefetchQuery(meQuery);

    expect(getStatus()).toBe('signedIn');
  });

  test('a sign-out that cannot reach the server', async () => {
    const { server } = await startSession();
    server.isReachable = false;

    await expect(signOut()).rejects.toThrow('Request failed without a response');

    expect(getStatus()).toBe('signedIn');
  });

  test('a cache that cannot be read', async () => {
    const { cacheStorage } = await startSession();
    cacheStorage.getItem = () => Promise.reject(new Error('Disk I/O error'));

    await restoreSession();

    expect(getStatus()).toBe('signedIn');
  });

  test('a token store that becomes readable only later', async () => {
    const { tokenStore } = await startSession();
    jest.spyOn(tokenStore, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
    await restoreSession();
    expect(getStatus()).toBe('unreadable');

    await returnToForeground();

    expect(getStatus()).toBe('signedIn');
  });
});
