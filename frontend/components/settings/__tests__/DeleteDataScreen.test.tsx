import { screen } from '@testing-library/react-native';

import { useSessionStore } from '../../../stores/session';
import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { DeleteDataScreen } from '../DeleteDataScreen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a holder is told which household loses its access', async () => {
  await renderOnFakeServer(<DeleteDataScreen />);

  expect(screen.getByText(/You're the holder of Unit 4B \(Cedar Court\)/)).toBeOnTheScreen();
});

test('a member gets no household warning', async () => {
  await renderOnFakeServer(<DeleteDataScreen />, { scenario: 'member' });

  expect(screen.queryByText('Your household loses access too')).toBeNull();
});

test('deletion is not offered while the memberships are unknown', async () => {
  await renderOnFakeServer(<DeleteDataScreen />, {
    hasLoadedMemberships: false,
    faults: [{ kind: 'fail', target: '/memberships' }],
  });

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByRole('button', { name: 'Delete my data' })).toBeNull();
});

test('declining the confirmation sends nothing', async () => {
  const { listRequests } = await renderOnFakeServer(<DeleteDataScreen />);

  await pressControl('button', 'Delete my data');
  await pressControl('button', 'Keep my account');

  expect(listRequests('POST /deletion-requests')).toEqual([]);
});

test.each(['holder', 'unlinked'] as const)(
  'a confirmed deletion signs out in the %s scenario',
  async (scenario) => {
    await renderOnFakeServer(<DeleteDataScreen />, { scenario });

    await pressControl('button', 'Delete my data');
    await pressControl('button', 'Delete for good');

    expect(await screen.findByText(/Your data is being deleted/)).toBeOnTheScreen();
    expect(useSessionStore.getState().status).toBe('signedOut');
  },
);

test('a failed deletion keeps the session and shows the error', async () => {
  await renderOnFakeServer(<DeleteDataScreen />, { faults: [{ kind: 'fail', target: 'POST' }] });

  await pressControl('button', 'Delete my data');
  await pressControl('button', 'Delete for good');

  expect(await screen.findByText(/Lintel is unavailable/)).toBeOnTheScreen();
  expect(useSessionStore.getState().status).toBe('signedIn');
});

test('offline, deletion is disabled', async () => {
  await renderOnFakeServer(<DeleteDataScreen />, { isOffline: true });

  expect(screen.getByRole('button', { name: 'Delete my data' })).toBeDisabled();
});
