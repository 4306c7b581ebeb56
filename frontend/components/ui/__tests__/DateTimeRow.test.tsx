import { fireEvent, screen } from '@testing-library/react-native';

import { startCallHarness } from '../../../services/call/testing/callHarness';
import { renderWithProviders } from '../../../testing/renderScreen';
import { DateTimeRow } from '../DateTimeRow';

jest.mock('expo-audio', () => require('../../../services/call/testing/stubAudio'));

test('an incoming call removes the open picker', async () => {
  const harness = await startCallHarness();
  await renderWithProviders(
    <DateTimeRow
      title="Starts"
      mode="time"
      timeZone="UTC"
      value={new Date(0)}
      onChange={jest.fn()}
    />,
  );
  fireEvent.press(screen.getByText('Starts'));
  expect(screen.getByTestId('date-time-picker')).toBeOnTheScreen();

  await harness.emitRingEvent();

  expect(screen.queryByTestId('date-time-picker')).toBeNull();
});
