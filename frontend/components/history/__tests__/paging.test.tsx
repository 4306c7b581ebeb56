import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildHistoryEntry } from '../../../../dev/fake-server/builders';
import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { HistoryScreen } from '../HistoryScreen';

type App = Awaited<ReturnType<typeof renderOnFakeServer>>;

const PAGE_SIZE = 50;

const getList = () => screen.getByTestId('history-list');
const listIds = () => getList().props.data.map(({ entry }: { entry: { id: string } }) => entry.id);
const listServerIds = ({ fakeServer }: App) => fakeServer.state.history.map(({ id }) => id);
const fireEndReached = () => act(async () => fireEvent(getList(), 'endReached'));

async function waitForRowCount(rowCount: number) {
  await waitFor(() => expect(listIds()).toHaveLength(rowCount));
}

async function renderPages(pageCount: number) {
  const app = await renderOnFakeServer(<HistoryScreen />, { scenario: 'long-history' });
  await waitForRowCount(PAGE_SIZE);
  for (let loadedCount = 2; loadedCount <= pageCount; loadedCount++) {
    await fireEndReached();
    await waitForRowCount(loadedCount * PAGE_SIZE);
  }
  return app;
}

async function addEntries({ fakeServer: { state }, emitEvent }: App, entryCount: number) {
  for (let index = 0; index < entryCount; index++) {
    state.history.unshift(buildHistoryEntry({ id: `live-${state.history.length}` }));
  }
  await emitEvent({ type: 'data_changed', resource: 'history' });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('1,000 loaded rows mount only those near the viewport', async () => {
  await renderPages(20);
  const layout = { x: 0, y: 0, width: 390, height: 700 };

  fireEvent(getList(), 'layout', { nativeEvent: { layout } });
  fireEvent(getList(), 'contentSizeChange', 390, 70_000);
  await act(() => jest.advanceTimersByTimeAsync(2_000));

  expect(listIds()).toHaveLength(1_000);
  expect(screen.getAllByTestId('history-row').length).toBeLessThan(100);
});

test('a live event costs one request with many pages loaded', async () => {
  const app = await renderPages(5);
  const requestCount = app.listRequests('GET /history').length;

  await addEntries(app, 1);

  await waitForRowCount(251);
  expect(app.listRequests('GET /history')).toHaveLength(requestCount + 1);
});

test('paging after live events leaves no gap and no repeat', async () => {
  const app = await renderPages(2);
  await addEntries(app, 3);
  await waitForRowCount(103);

  await fireEndReached();

  await waitFor(() => expect(listIds()).toEqual(listServerIds(app).slice(0, 153)));
});

test('more new entries than a page leave no gap', async () => {
  const app = await renderPages(2);

  await addEntries(app, 60);

  await waitFor(() => expect(listIds()).toEqual(listServerIds(app).slice(0, 100)));
});

test('a live event during a page request loses neither', async () => {
  const app = await renderPages(1);
  app.fakeServer.delayMs = 100;

  await fireEndReached();
  await addEntries(app, 1);

  await waitFor(() => expect(listIds().slice(0, 100)).toEqual(listServerIds(app).slice(0, 100)));
});

test('a page request during a live refetch loses neither', async () => {
  const app = await renderPages(1);
  app.fakeServer.delayMs = 100;

  await addEntries(app, 1);
  await fireEndReached();

  await waitFor(() => expect(listIds()).toEqual(listServerIds(app).slice(0, 100)));
});

test('Retry loads an older page that failed', async () => {
  const { fakeServer } = await renderPages(1);
  fakeServer.faults = [{ kind: 'fail', target: '/history' }];
  await fireEndReached();
  await screen.findByText("Couldn't load older activity.");

  fakeServer.faults = [];
  await pressControl('button', 'Retry');

  await waitFor(() => expect(listIds()).toHaveLength(100));
});
