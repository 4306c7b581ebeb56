import { act, screen } from '@testing-library/react-native';

import { createState } from '../../../../dev/fake-server/scenarios';
import { useOpenedMessageStore } from '../../../stores/openedMessage';
import { buildUnlockEvent } from '../../../testing/fixtures';
import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { renderScreen } from '../../../testing/renderScreen';
import { waitForTapGuard } from '../../../testing/tapGuard';
import { GuestArrivalPrompt } from '../GuestArrivalPrompt';

const TITLE = 'Birthday party is at Main gate';
const arrival = createState('guest-waiting').guestArrivals[0]!;

afterEach(() => {
  jest.useRealTimers();
  useOpenedMessageStore.setState({ path: null });
});

async function renderWaitingGuest(guestArrivals = [arrival]) {
  const app = await renderOnFakeServer(<GuestArrivalPrompt />, { state: { guestArrivals } });
  await screen.findByText(TITLE);
  return app;
}

async function pressAction(name: string) {
  await waitForTapGuard();
  await pressControl('button', name);
}

test.each([
  ['a live event', { type: 'guest_arrived', arrival }],
  ['a reconnection', { type: 'ready' }],
] as const)('%s shows the waiting guest', async (_, event) => {
  const { fakeServer, emitEvent } = await renderOnFakeServer(<GuestArrivalPrompt />);
  fakeServer.state.guestArrivals = [arrival];

  await emitEvent(event);

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('tapping the notification brings back a dismissed prompt', async () => {
  await renderWaitingGuest();
  await pressAction('Not now');
  expect(screen.queryByText(TITLE)).toBeNull();

  await act(async () => useOpenedMessageStore.setState({ path: '/' }));

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('a tap just after the prompt appears admits nobody', async () => {
  jest.useFakeTimers();
  const { listRequests } = await renderWaitingGuest();

  await pressControl('button', 'Let them in');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(listRequests(`POST /guest-arrivals/${arrival.id}/admit`)).toEqual([]);
});

test('one tap lets the guest in', async () => {
  const { listRequests } = await renderWaitingGuest();

  await pressAction('Let them in');

  expect(await screen.findByText('Opened Main gate for Birthday party')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
  expect(listRequests(`POST /guest-arrivals/${arrival.id}/admit`)).toHaveLength(1);
});

test('after a failed unlock, the next tap is a new request', async () => {
  const { requests } = await renderScreen(<GuestArrivalPrompt />, {
    routes: {
      'GET /api/v1/guest-arrivals': [arrival],
      [`POST /api/v1/guest-arrivals/${arrival.id}/admit`]: buildUnlockEvent({ result: 'offline' }),
    },
  });
  await pressAction('Let them in');
  await screen.findByText('This entrance is offline.');
  await screen.findByRole('button', { name: 'Let them in', disabled: false });

  await pressAction('Let them in');

  const keys = requests
    .filter(({ method }) => method === 'POST')
    .map(({ headers }) => headers.get('Idempotency-Key'));
  expect(new Set(keys).size).toBe(2);
});

test('the prompt counts down and closes after two minutes', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T14:00:00Z') });
  await renderWaitingGuest();

  await act(() => jest.advanceTimersByTimeAsync(45_000));
  expect(screen.getByRole('timer')).toHaveTextContent('1:15');
  await act(() => jest.advanceTimersByTimeAsync(75_000));

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a second guest is shown once the first is dismissed', async () => {
  await renderWaitingGuest([
    arrival,
    { ...arrival, id: 'second', passLabel: 'Plumber', reason: 'pass_expired' },
  ]);

  await pressAction('Not now');

  expect(screen.getByText('Plumber is at Main gate')).toBeOnTheScreen();
  expect(screen.getByText(/Their pass has expired/)).toBeOnTheScreen();
});

test('offline, the guest cannot be let in', async () => {
  const { setOnline } = await renderWaitingGuest();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Let them in' })).toBeDisabled();
});
