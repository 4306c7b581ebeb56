import { screen } from '@testing-library/react-native';

import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { PhonesScreen } from '../PhonesScreen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a skeleton shows while the phones load', async () => {
  await renderOnFakeServer(<PhonesScreen />, { faults: [{ kind: 'hang', target: '/sessions' }] });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  await renderOnFakeServer(<PhonesScreen />, { faults: [{ kind: 'fail', target: '/sessions' }] });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('offline says so', async () => {
  await renderOnFakeServer(<PhonesScreen />, { isOffline: true });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('this phone has no remote sign-out', async () => {
  await renderOnFakeServer(<PhonesScreen />);

  await screen.findByText('iPhone 16');
  expect(screen.queryByRole('button', { name: 'Sign out iPhone 16' })).toBeNull();
});

test('a signed-out phone leaves the list', async () => {
  await renderOnFakeServer(<PhonesScreen />);

  await pressControl('button', 'Sign out Pixel 9');
  await pressControl('button', 'Sign out');

  expect(await screen.findByText('No other phones')).toBeOnTheScreen();
});

test('a failed sign-out stays in the dialog with its error', async () => {
  await renderOnFakeServer(<PhonesScreen />, { faults: [{ kind: 'fail', target: 'DELETE' }] });

  await pressControl('button', 'Sign out Pixel 9');
  await pressControl('button', 'Sign out');

  expect(await screen.findByText(/Lintel is unavailable/)).toBeOnTheScreen();
  expect(screen.getByText('Sign out Pixel 9?')).toBeOnTheScreen();
});
