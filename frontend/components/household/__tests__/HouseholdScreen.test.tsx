import { screen } from '@testing-library/react-native';

import { buildInvite, buildMember } from '../../../../dev/fake-server/builders';
import { HOUR_MS } from '../../../../dev/fake-server/time';
import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { HouseholdScreen } from '../HouseholdScreen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a skeleton shows while the household loads', async () => {
  await renderOnFakeServer(<HouseholdScreen />, {
    faults: [{ kind: 'hang', target: '/household' }],
  });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads the household after a failure', async () => {
  const { fakeServer } = await renderOnFakeServer(<HouseholdScreen />, {
    faults: [{ kind: 'fail', target: '/household' }],
  });
  await screen.findByText("Couldn't load this");

  fakeServer.faults = [];
  await pressControl('button', 'Retry');

  expect(await screen.findByText('Sam (you)')).toBeOnTheScreen();
});

test('a holder who is alone is told to invite', async () => {
  await renderOnFakeServer(<HouseholdScreen />, { scenario: 'empty' });

  expect(await screen.findByText('Just you for now')).toBeOnTheScreen();
});

test('the meter shows the count and the limit', async () => {
  await renderOnFakeServer(<HouseholdScreen />);

  expect(await screen.findByText('4 of 6 members')).toBeOnTheScreen();
});

test.each([
  [7 * 24 - 0.01, 'Expires in 7 days'],
  [25, 'Expires in 1 day'],
  [4.5, 'Expires in 5 hours'],
  [0.2, 'Expires within an hour'],
  [0, 'Invite expired'],
])('an invite with %d hours left reads "%s"', async (hourCount, expectedText) => {
  const members = [buildInvite('alex@example.com', hourCount * HOUR_MS)];
  await renderOnFakeServer(<HouseholdScreen />, { state: { members } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the holder has no actions on themselves or on staff', async () => {
  const members = [
    buildMember('Sam', { role: 'holder', isSelf: true }),
    buildMember('Kim', { role: 'staff' }),
  ];
  await renderOnFakeServer(<HouseholdScreen />, { state: { members } });

  await screen.findByText('Kim');
  expect(screen.queryByRole('button', { name: /Options/ })).toBeNull();
});

test.each([
  ['member', 'Only the account holder can invite or remove people.'],
  ['staff', 'Your property manager decides who is on this list.'],
] as const)('the list is read-only in the %s scenario', async (scenario, expectedText) => {
  await renderOnFakeServer(<HouseholdScreen />, { scenario });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('offline, the cached list is read-only', async () => {
  const { setOnline } = await renderOnFakeServer(<HouseholdScreen />);
  await screen.findByText('Robin');

  await setOnline(false);

  expect(screen.getByText('Offline — showing what was last saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /Options/ })).toBeNull();
});

test('a member who joins appears live', async () => {
  const { fakeServer, emitEvent } = await renderOnFakeServer(<HouseholdScreen />);
  await screen.findByText('Robin');

  fakeServer.state.members.push(buildMember('Kim'));
  await emitEvent({ type: 'data_changed', resource: 'household' });

  expect(await screen.findByText('Kim')).toBeOnTheScreen();
});
