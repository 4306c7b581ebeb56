import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { AppProviders } from './components/AppProviders';
import { CallPresenter } from './components/call/CallPresenter';

function LockScreenCall(): ReactElement {
  return (
    <AppProviders>
      <CallPresenter />
    </AppProviders>
  );
}

/** Registers the two JavaScript entry points that modules/call-ui starts on Android. */
export function registerLockScreenCall(): void {
  AppRegistry.registerComponent('LockScreenCall', () => LockScreenCall);
  // The task only keeps timers running. CallService finishes it after the last call has ended.
  AppRegistry.registerHeadlessTask('LintelCall', () => () => new Promise<void>(() => undefined));
}
