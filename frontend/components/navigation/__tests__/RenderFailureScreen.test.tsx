import { render, screen } from '@testing-library/react-native';

import { startCallHarness } from '../../../services/call/testing/callHarness';
import { RenderFailureScreen } from '../RenderFailureScreen';

jest.mock('expo-audio', () => require('../../../services/call/testing/stubAudio'));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

test('a call has its screen after a render error', async () => {
  const harness = await startCallHarness();
  render(<RenderFailureScreen error={new Error('Render failed')} retry={jest.fn()} />);

  await harness.emitRingEvent();

  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});
