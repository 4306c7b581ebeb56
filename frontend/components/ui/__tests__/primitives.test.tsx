import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useIsCallVisible } from '../../../stores/call';
import { showToast } from '../../../stores/toast';
import { renderScreen } from '../../../testing/renderScreen';
import { Avatar, Button, DateTimeRow, Dialog, QueryState, Sheet, Text } from '..';

jest.mock('../../../stores/call', () => ({ useIsCallVisible: jest.fn() }));

function renderSheet(isAboveCall = false) {
  return renderScreen(
    <Sheet isVisible title="Details" isAboveCall={isAboveCall} onClose={jest.fn()}>
      <Text>Content</Text>
    </Sheet>,
  );
}

beforeEach(() => jest.mocked(useIsCallVisible).mockReturnValue(false));

test('a loading Button ignores presses', async () => {
  const onPress = jest.fn();
  await renderScreen(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('QueryState prefers cached data to a failed refetch', async () => {
  const query = { data: 'Cached', error: new Error('Refetch failed'), refetch: jest.fn() };

  await renderScreen(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);

  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

test('a Sheet hides during a call', async () => {
  jest.mocked(useIsCallVisible).mockReturnValue(true);

  await renderSheet();

  expect(screen.queryByText('Content')).toBeNull();
});

test("the call's own Sheet stays during the call", async () => {
  jest.mocked(useIsCallVisible).mockReturnValue(true);

  await renderSheet(true);

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('a toast appears once while a Sheet is open', async () => {
  await renderSheet();

  act(() => showToast({ message: 'Saved' }));

  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('a toast is announced to the screen reader', () => {
  showToast({ message: 'Copied' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
});

test('a Dialog cannot be dismissed while its action runs', async () => {
  const onCancel = jest.fn();
  await renderScreen(
    <Dialog
      isVisible
      isLoading
      title="Remove?"
      confirmLabel="Remove"
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );

  fireEvent.press(screen.getByTestId('modal-backdrop', { includeHiddenElements: true }));

  expect(onCancel).not.toHaveBeenCalled();
});

test('DateTimeRow shows its value in the given time zone', async () => {
  const value = new Date('2027-01-16T23:00:00Z');

  await renderScreen(
    <DateTimeRow
      title="Starts"
      mode="time"
      value={value}
      timeZone="Europe/Paris"
      onChange={jest.fn()}
    />,
  );

  expect(screen.getByText('12:00 AM')).toBeOnTheScreen();
});

test.each([
  ['Maya Okafor', 'MO'],
  ['sam', 'SA'],
  ['🙂', '🙂'],
])('Avatar abbreviates %s as %s', async (name, initials) => {
  await renderScreen(<Avatar name={name} />);

  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
