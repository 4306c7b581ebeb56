import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMembership, buildProperty } from '../../../testing/fixtures';
import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { DndScreen } from '../DndScreen';

function renderScheduled(timezone = 'America/New_York') {
  const membership = buildMembership({ property: buildProperty({ timezone }) });
  membership.dnd = { ...membership.dnd, scheduleStart: '22:00', scheduleEnd: '07:00' };
  return renderOnFakeServer(<DndScreen />, { state: { memberships: [membership] } });
}

async function pickTime(timeOfDay: string) {
  const picker = screen.getByTestId('date-time-picker');
  await act(async () => fireEvent(picker, 'change', new Date(`2000-01-01T${timeOfDay}:00Z`)));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a skeleton shows while the memberships load', async () => {
  await renderOnFakeServer(<DndScreen />, { hasLoadedMemberships: false, delayMs: 5_000 });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('an account with no membership is told what to do', async () => {
  await renderOnFakeServer(<DndScreen />, { scenario: 'unlinked' });

  expect(screen.getByText('No calls to silence yet')).toBeOnTheScreen();
});

test('the schedule starts as 22:00 to 07:00, for that membership only', async () => {
  const { fakeServer } = await renderOnFakeServer(<DndScreen />, { scenario: 'two-properties' });

  await pressControl('switch', 'Schedule');

  await waitFor(() =>
    expect(fakeServer.state.memberships.map(({ dnd }) => dnd)).toMatchObject([
      { enabled: false, scheduleStart: null, scheduleEnd: null },
      { enabled: false, scheduleStart: '22:00', scheduleEnd: '07:00' },
    ]),
  );
});

test('a schedule across midnight says that it ends the next day', async () => {
  await renderScheduled();

  expect(screen.getByText(/from 10:00 PM to 7:00 AM the next day/)).toBeOnTheScreen();
});

test("a property in another time zone than the phone's is labelled", async () => {
  await renderScheduled('Pacific/Chatham');

  expect(screen.getByText(/the property's hours \(Chatham time\)/)).toBeOnTheScreen();
});

test("a property in the phone's time zone is not labelled", async () => {
  await renderScheduled(Intl.DateTimeFormat().resolvedOptions().timeZone);

  expect(screen.queryByText(/the property's hours/)).toBeNull();
});

test('a picked time is saved unconverted', async () => {
  const { fakeServer } = await renderScheduled('Pacific/Chatham');
  await pressControl('button', /Until/);

  await pickTime('06:30');

  await waitFor(() => expect(fakeServer.state.memberships[0]?.dnd.scheduleEnd).toBe('06:30'));
});

test('equal ends are refused and not sent', async () => {
  const { listRequests } = await renderScheduled();
  await pressControl('button', /Until/);

  await pickTime('22:00');

  expect(screen.getByText(/Choose different times/)).toBeOnTheScreen();
  expect(listRequests('PUT /dnd')).toEqual([]);
});

test('correcting equal ends saves the schedule', async () => {
  await renderScheduled();
  await pressControl('button', /Until/);
  await pickTime('22:00');

  await pickTime('23:00');

  expect(await screen.findByText(/every day from 10:00 PM to 11:00 PM/)).toBeOnTheScreen();
});

test('turning the schedule off clears both ends', async () => {
  const { listRequests } = await renderScheduled();

  await pressControl('switch', 'Schedule');

  await waitFor(() =>
    expect(listRequests('PUT /dnd')[0]?.body).toMatchObject({
      scheduleStart: null,
      scheduleEnd: null,
    }),
  );
});

test('a failed save is reported and undone', async () => {
  await renderOnFakeServer(<DndScreen />, { faults: [{ kind: 'fail', target: '/dnd' }] });

  await pressControl('switch', 'Silence now');

  await screen.findByText(/Lintel is unavailable/);
  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'Silence now' })).not.toBeChecked(),
  );
});

test('offline, the schedule is read-only', async () => {
  const { setOnline } = await renderScheduled();

  await setOnline(false);

  expect(screen.getByRole('switch', { name: 'Schedule' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /From/ })).toBeDisabled();
});
