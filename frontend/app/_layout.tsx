import type { ReactElement } from 'react';

import { AppProviders } from '../components/AppProviders';
import { CallPresenter } from '../components/call/CallPresenter';
import { RootNavigator } from '../components/navigation/RootNavigator';

// Puts the tabs beneath a screen that a link opens, so that Android's back button leads Home.
export const unstable_settings = { anchor: '(tabs)' };

export { RenderFailureScreen as ErrorBoundary } from '../components/navigation/RenderFailureScreen';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootNavigator />
      <CallPresenter />
    </AppProviders>
  );
}
