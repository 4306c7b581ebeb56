import { screen } from '@testing-library/react-native';

import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { HomeScreen } from '../HomeScreen';

test('lists the three newest entries of the selected property', async () => {
  await renderOnFakeServer(<HomeScreen />, { scenario: 'two-properties' });

  const rows = await screen.findAllByTestId('recent-row');

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    expect.stringContaining('Answered'),
    expect.stringContaining('Denied'),
    expect.stringContaining('Missed'),
  ]);
});

test('opens the details of an entry', async () => {
  await renderOnFakeServer(<HomeScreen />);

  await pressControl('button', /Answered/);

  expect(await screen.findByText('Call length')).toBeOnTheScreen();
});
