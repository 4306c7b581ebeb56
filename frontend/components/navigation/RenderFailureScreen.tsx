import type { ErrorBoundaryProps } from 'expo-router';
import { Component, type ReactElement, type ReactNode } from 'react';

import { AppProviders } from '../AppProviders';
import { CallPresenter } from '../call/CallPresenter';
import { FailureScreen } from './FailureScreen';

/** Renders nothing after an error, since the call screen may be the component that failed. */
class CallErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}

/** Replaces the root layout after a render error. Calls still ring, so they keep their screen. */
export function RenderFailureScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <FailureScreen onRetry={retry} />
      <CallErrorBoundary>
        <CallPresenter />
      </CallErrorBoundary>
    </AppProviders>
  );
}
