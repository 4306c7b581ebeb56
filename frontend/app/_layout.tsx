import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '../components/AppProviders';
import { CallPresenter } from '../components/call/CallPresenter';
import { FailureScreen } from '../components/navigation/FailureScreen';
import { RootNavigator } from '../components/navigation/RootNavigator';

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
