import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '../components/AppProviders';
import { type InstallOptions, installServices } from './installServices';
import { router, useLocalSearchParams } from './stubRouter';

export { installServices };

interface RenderOptions extends InstallOptions {
  params?: Record<string, string>;
}

/** Renders on the services that are already installed. */
export async function renderWithProviders(element: ReactElement, params = {}): Promise<void> {
  Object.values(router).forEach((method) => method.mockClear());
  useLocalSearchParams.mockReturnValue(params);
  render(element, { wrapper: AppProviders });
  await act(async () => undefined);
}

export async function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const app = installServices(options);
  await renderWithProviders(element, options.params);
  return app;
}
