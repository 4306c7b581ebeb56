import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, startCallHarness } from '../../../services/call/testing/callHarness';
import { renderWithProviders } from '../../../testing/renderScreen';
import { CallPresenter } from '../CallPresenter';

export async function renderPresenter() {
  const harness = await startCallHarness();
  await renderWithProviders(<CallPresenter />);
  return harness;
}

export async function pressControl(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(500);
}

export async function renderActiveCall(overrides = {}) {
  const harness = await renderPresenter();
  await harness.answer(overrides);
  await harness.connectMedia();
  await advanceTime(500);
  return harness;
}
