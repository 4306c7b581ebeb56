import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPass } from '../../../../dev/fake-server/builders';
import { getTimestamp, HOUR_MS } from '../../../../dev/fake-server/time';
import { returnToForeground } from '../../../testing/appState';
import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { router } from '../../../testing/stubRouter';
import { PassesScreen } from '../PassesScreen';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T14:00:30Z') });
});

function listHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

test('passes are grouped as active, scheduled and past', async () => {
  await renderOnFakeServer(<PassesScreen />);

  await screen.findByText('Plumber');

  expect(listHeadings()).toEqual(['Passes', 'Active', 'Scheduled', 'Past']);
});

test('a skeleton shows while the list loads', async () => {
  await renderOnFakeServer(<PassesScreen />, { faults: [{ kind: 'hang', target: '/passes' }] });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('the empty list leads to the form', async () => {
  await renderOnFakeServer(<PassesScreen />, { state: { passes: [] } });

  await pressControl('button', 'Create a pass');

  expect(router.navigate).toHaveBeenCalledWith('/passes/new');
});

test('Retry loads the list after a failure', async () => {
  const { fakeServer } = await renderOnFakeServer(<PassesScreen />, {
    faults: [{ kind: 'fail', target: '/passes' }],
  });
  await screen.findByText("Couldn't load this");
  fakeServer.faults.length = 0;

  await pressControl('button', 'Retry');

  expect(await screen.findByText('Plumber')).toBeOnTheScreen();
});

test('offline, the list stays readable and creates nothing', async () => {
  const { setOnline } = await renderOnFakeServer(<PassesScreen />);
  await screen.findByText('Plumber');

  await setOnline(false);

  expect(screen.getByText('Plumber')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New pass' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Get a delivery PIN' })).toBeNull();
});

test('a scheduled pass becomes active at its start without a request', async () => {
  const passes = [buildPass('pass', { status: 'scheduled', validFrom: '2027-01-10T14:01:00Z' })];
  const { listRequests } = await renderOnFakeServer(<PassesScreen />, { state: { passes } });
  await screen.findByRole('button', { name: /Guest, QR pass, Scheduled/ });

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByRole('button', { name: /Guest, QR pass, Active/ })).toBeOnTheScreen();
  expect(listRequests('GET /passes')).toHaveLength(1);
});

test('offline, a pass that ended while the app was suspended shows as expired', async () => {
  const passes = [buildPass('pass', { validTo: getTimestamp(HOUR_MS) })];
  const { setOnline } = await renderOnFakeServer(<PassesScreen />, { state: { passes } });
  await screen.findByText('Guest');
  await setOnline(false);

  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
  await returnToForeground();

  expect(screen.getByRole('button', { name: /Guest, QR pass, Expired/ })).toBeOnTheScreen();
});

test('one tap creates a delivery PIN and opens it', async () => {
  const { fakeServer } = await renderOnFakeServer(<PassesScreen />);

  await pressControl('button', 'Get a delivery PIN');

  await screen.findByText('Delivery');
  expect(router.navigate).toHaveBeenCalledWith(`/passes/${fakeServer.state.passes[0]?.id}`);
});

test('a delivery PIN shows as used up once the server has ended its visit', async () => {
  const pass = buildPass('pass', { kind: 'pin', isDelivery: true, uses: 1, maxUses: 2 });
  await renderOnFakeServer(<PassesScreen />, { state: { passes: [pass] } });
  await screen.findByText('Guest');
  pass.status = 'used_up';

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByText('Used up')).toBeOnTheScreen();
});

test('a pass that starts in three days counts them', async () => {
  const passes = [
    buildPass('pass', {
      status: 'scheduled',
      validFrom: '2027-01-14T01:00:00Z',
      validTo: '2027-01-15T01:00:00Z',
    }),
  ];

  await renderOnFakeServer(<PassesScreen />, { state: { passes } });

  expect(await screen.findByText('In 3 days')).toBeOnTheScreen();
});

test('a double tap on the delivery PIN sends one idempotency key', async () => {
  const { listRequests } = await renderOnFakeServer(<PassesScreen />);
  const button = await screen.findByRole('button', { name: 'Get a delivery PIN' });

  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));

  await screen.findAllByText('Delivery');
  const keys = listRequests('POST /passes/delivery').map(({ headers }) =>
    headers.get('Idempotency-Key'),
  );
  expect(new Set(keys).size).toBe(1);
});

test('a retry after a lost connection sends the same idempotency key', async () => {
  const { listRequests, setOnline } = await renderOnFakeServer(<PassesScreen />, {
    faults: [{ kind: 'drop', target: 'POST /passes/delivery' }],
  });
  await pressControl('button', 'Get a delivery PIN');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await setOnline(false);
  await setOnline(true);

  await pressControl('button', 'Get a delivery PIN');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  const keys = listRequests('POST /passes/delivery').map(({ headers }) =>
    headers.get('Idempotency-Key'),
  );
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a delivery PIN opens only the chosen entrances', async () => {
  const { fakeServer } = await renderOnFakeServer(<PassesScreen />);
  await pressControl('button', 'Choose entrances for the delivery');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Garage' }));

  await pressControl('button', 'Create PIN');

  await screen.findByText('Delivery');
  expect(fakeServer.state.passes[0]?.entranceNames).toEqual(['Main gate', 'Lobby door']);
});
