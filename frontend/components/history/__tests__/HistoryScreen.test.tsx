import { screen, waitFor } from '@testing-library/react-native';

import { buildHistoryEntry } from '../../../../dev/fake-server/builders';
import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { HistoryScreen } from '../HistoryScreen';

const HISTORY_CHANGED = { type: 'data_changed', resource: 'history' } as const;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T15:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('a skeleton shows while the first page loads', async () => {
  await renderOnFakeServer(<HistoryScreen />, { faults: [{ kind: 'hang', target: '/history' }] });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('an empty history says what will appear', async () => {
  await renderOnFakeServer(<HistoryScreen />, { scenario: 'empty' });

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test('Retry loads the history after a failure', async () => {
  const { fakeServer } = await renderOnFakeServer(<HistoryScreen />, {
    faults: [{ kind: 'fail', target: '/history' }],
  });
  await screen.findByText("Couldn't load this");

  fakeServer.faults = [];
  await pressControl('button', 'Retry');

  expect(await screen.findByText('Today')).toBeOnTheScreen();
});

test.each([
  'Lobby door, Call · You, Answered, 10:00 AM',
  'Lobby door, From a call · You, Opened, 6:42 AM',
  'Main gate, PIN · Dog walker, Denied, 3:24 AM',
  'Main gate, Call · Left a message, Missed, 12:06 AM',
  'Main gate, Pass · Mom and Dad, Opened, 8:48 PM',
  'Main gate, App · Robin, Opened, 5:30 PM',
])('a row has the entrance, actor, result and time: %s', async (name) => {
  await renderOnFakeServer(<HistoryScreen />);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('an unlock by a deleted account names a former member', async () => {
  const history = [buildHistoryEntry({ actorId: null, actorName: null })];
  await renderOnFakeServer(<HistoryScreen />, { state: { history } });

  expect(await screen.findByText('App · Former member')).toBeOnTheScreen();
});

test("the day heading follows the property's time zone", async () => {
  const history = [buildHistoryEntry({ at: '2027-01-10T04:30:00Z', timezone: 'America/New_York' })];
  await renderOnFakeServer(<HistoryScreen />, { state: { history } });

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('a type chip leaves only that type', async () => {
  await renderOnFakeServer(<HistoryScreen />);

  await pressControl('radio', 'PINs');

  await screen.findAllByText('PIN · Dog walker');
  expect(screen.queryByText('Call · You')).toBeNull();
});

test('a property chip leaves only that property', async () => {
  await renderOnFakeServer(<HistoryScreen />, { scenario: 'two-properties' });

  await pressControl('radio', 'Harbor Offices');

  await screen.findAllByText('Reception');
  expect(screen.queryByText('Main gate')).toBeNull();
});

test('one property has no property chips', async () => {
  await renderOnFakeServer(<HistoryScreen />);

  await screen.findByText('Today');
  expect(screen.queryByRole('radio', { name: 'All properties' })).toBeNull();
});

test('a filter with no match offers to show everything', async () => {
  await renderOnFakeServer(<HistoryScreen />, { state: { history: [buildHistoryEntry()] } });
  await pressControl('radio', 'Calls');

  await pressControl('button', 'Show everything');

  expect(await screen.findByText('App · You')).toBeOnTheScreen();
});

test("a property's entries disappear when its membership ends", async () => {
  const { fakeServer, emitEvent } = await renderOnFakeServer(<HistoryScreen />, {
    scenario: 'two-properties',
  });
  await screen.findAllByText('Reception');

  const { state } = fakeServer;
  state.memberships.pop();
  state.history = state.history.filter(({ entranceName }) => entranceName !== 'Reception');
  await emitEvent({ type: 'data_changed', resource: 'memberships' });

  await waitFor(() => expect(screen.queryByText('Reception')).toBeNull());
});

test('offline, the cached rows stay under a banner', async () => {
  const { setOnline } = await renderOnFakeServer(<HistoryScreen />);
  await screen.findByText('Today');

  await setOnline(false);

  expect(screen.getByText('Offline — showing what was last saved')).toBeOnTheScreen();
  expect(screen.getByText('App · Robin')).toBeOnTheScreen();
});

test('offline, a filter works on the cached rows', async () => {
  const { setOnline } = await renderOnFakeServer(<HistoryScreen />);
  await screen.findByText('Today');
  await setOnline(false);

  await pressControl('radio', 'PINs');

  await screen.findAllByText('PIN · Dog walker');
  expect(screen.queryByText('App · Robin')).toBeNull();
});

test('offline with no cache says so', async () => {
  await renderOnFakeServer(<HistoryScreen />, { isOffline: true });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('a live event updates the result of a row', async () => {
  const history = [buildHistoryEntry({ result: 'pending' })];
  const { fakeServer, emitEvent } = await renderOnFakeServer(<HistoryScreen />, {
    state: { history },
  });
  await screen.findByText('Opening…');

  fakeServer.state.history = [buildHistoryEntry({ result: 'ok' })];
  await emitEvent(HISTORY_CHANGED);

  expect(await screen.findByText('Opened')).toBeOnTheScreen();
});

test('French uses its own words and a 24-hour clock', async () => {
  await renderOnFakeServer(<HistoryScreen />, { language: 'fr' });

  const name = 'Main gate, Appli · Robin, Ouvert, 17:30';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
