import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '../../../locales';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_VALUE = new Date('2027-03-14T13:00:00Z');
const EVENT = { nativeEvent: { timestamp: SELECTED_VALUE.getTime(), utcOffset: 0 } };

function renderPicker() {
  const onChange = jest.fn();
  render(
    <NativeDateTimePicker
      mode="datetime"
      value={new Date('2027-01-16T23:00:00Z')}
      timeZone="America/New_York"
      accessibilityLabel="Starts"
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  return onChange;
}

function getSystemPickerProps() {
  const picker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return (picker as jest.Mock).mock.lastCall[0];
}

test("passes the property's time zone to the system picker", () => {
  renderPicker();

  expect(getSystemPickerProps().timeZoneName).toBe('America/New_York');
});

test('reports one value once the date and the time are both chosen', () => {
  const onChange = renderPicker();
  const stepCount = Platform.OS === 'ios' ? 1 : 2;

  for (let step = 0; step < stepCount; step++) {
    getSystemPickerProps().onValueChange(EVENT, SELECTED_VALUE);
  }

  expect(onChange.mock.calls).toEqual([[SELECTED_VALUE]]);
});

test("dismisses Android's dialogs when it unmounts", () => {
  renderPicker();
  jest.mocked(DateTimePickerAndroid.dismiss).mockClear();

  screen.unmount();

  const expectedModes = Platform.OS === 'ios' ? [] : ['date', 'time'];
  expect(jest.mocked(DateTimePickerAndroid.dismiss).mock.calls.flat()).toEqual(expectedModes);
});
