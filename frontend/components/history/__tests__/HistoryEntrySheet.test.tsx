import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildHistoryEntry } from '../../../../dev/fake-server/builders';
import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { router } from '../../../testing/stubRouter';
import { HistoryScreen } from '../HistoryScreen';

const ANSWERED_CALL = { entryId: 'entry-0' };
const DENIED_PIN = { entryId: 'entry-2' };
const MISSED_CALL = { entryId: 'entry-3' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an answered call shows its snapshot and length', async () => {
  await renderOnFakeServer(<HistoryScreen />, { params: ANSWERED_CALL });

  expect(await screen.findByLabelText('Picture of the visitor')).toBeOnTheScreen();
  expect(screen.getByText('1 min 12 s')).toBeOnTheScreen();
});

test('a snapshot that fails to load says so', async () => {
  await renderOnFakeServer(<HistoryScreen />, { params: ANSWERED_CALL });
  const snapshot = await screen.findByLabelText('Picture of the visitor');

  await act(async () => fireEvent(snapshot, 'error', { nativeEvent: { error: '404' } }));

  expect(screen.getByText("The picture isn't available right now.")).toBeOnTheScreen();
});

test('preset replies are translated and typed replies are not', async () => {
  await renderOnFakeServer(<HistoryScreen />, { params: ANSWERED_CALL, language: 'es' });

  expect(await screen.findByText('Ya voy')).toBeOnTheScreen();
  expect(screen.getByText('Fourth floor, on the left')).toBeOnTheScreen();
});

test("a missed call shows the visitor's preset message", async () => {
  await renderOnFakeServer(<HistoryScreen />, { params: MISSED_CALL });

  expect(await screen.findByText('I left a delivery')).toBeOnTheScreen();
});

test("a visitor's typed message stays text", async () => {
  const text = '<b>Zoë</b> {{name}} $t(title) 🎉';
  const history = [
    buildHistoryEntry({ type: 'call', result: 'missed', visitorMessage: { preset: null, text } }),
  ];
  await renderOnFakeServer(<HistoryScreen />, { state: { history }, params: { entryId: 'entry' } });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a refused PIN gives the reason', async () => {
  await renderOnFakeServer(<HistoryScreen />, { params: DENIED_PIN });

  expect(await screen.findByText("This pass isn't valid at this time.")).toBeOnTheScreen();
});

test('a PIN use links to its PIN', async () => {
  await renderOnFakeServer(<HistoryScreen />, { params: DENIED_PIN });

  await pressControl('button', 'View PIN');

  expect(router.push).toHaveBeenCalledWith('/passes/pass-walker');
});

test('a link to a purged entry says that it is gone', async () => {
  await renderOnFakeServer(<HistoryScreen />, { params: { entryId: 'purged' } });

  expect(await screen.findByText("That's no longer available.")).toBeOnTheScreen();
});

test('closing a linked entry clears the link', async () => {
  await renderOnFakeServer(<HistoryScreen />, { params: ANSWERED_CALL });

  await pressControl('button', 'Close');

  expect(router.setParams).toHaveBeenCalledWith({ entryId: undefined });
});

test('offline, a row opens its details from the cache', async () => {
  const { setOnline } = await renderOnFakeServer(<HistoryScreen />);
  await screen.findAllByTestId('history-row');
  await setOnline(false);

  await pressControl('button', /Left a message/);

  expect(await screen.findByText('I left a delivery')).toBeOnTheScreen();
});
