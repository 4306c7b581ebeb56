import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createFakeServer, type FakeServerOptions } from '../../dev/fake-server/createFakeServer';
import type { FakeState } from '../../dev/fake-server/scenarios';
import { membershipsQuery } from '../queries/memberships';
import { queryClient } from '../queries/queryClient';
import { type InstallOptions, installServices } from './installServices';
import { renderWithProviders } from './renderScreen';

interface RenderOptions extends FakeServerOptions, Omit<InstallOptions, 'fetch' | 'routes'> {
  state?: Partial<FakeState>;
  params?: Record<string, string>;
  /** The tabs render only after the memberships have loaded. */
  hasLoadedMemberships?: boolean;
}

export async function renderOnFakeServer(element: ReactElement, options: RenderOptions = {}) {
  const fakeServer = createFakeServer(options);
  Object.assign(fakeServer.state, options.state);
  const app = installServices({ ...options, fetch: fakeServer.fetch });
  if (options.hasLoadedMemberships ?? true) {
    const memberships = JSON.parse(JSON.stringify(fakeServer.state.memberships));
    queryClient.setQueryData(membershipsQuery.queryKey, memberships);
  }
  await renderWithProviders(element, options.params);
  return {
    ...app,
    fakeServer,
    listRequests: (route: string) =>
      app.requests.filter(
        ({ method, path }) => `${method} ${path.replace('/api/v1', '')}` === route,
      ),
  };
}

/** Presses the last match, which is the one in an open sheet or dialog. */
export async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  const [element] = (await screen.findAllByRole(role, { name })).slice(-1);
  await act(async () => fireEvent.press(element!));
}
