import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '../components/AppProviders';
import { CallPresenter } from '../components/call/CallPresenter';
import { FailureScreen } from '../components/navigation/FailureScreen';
import { RootNavigator } from '../components/navigation/RootNavigator';

// Puts the tabs beneath a screen that a link opens, so that Android's back button leads Home.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <FailureScreen onRetry={retry} />
    </AppProviders>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootNavigator />
      <CallPresenter />
    </AppProviders>
  );
}
