import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { type AppServices, bindServices } from './services/appServices';
import { startCallController } from './services/call/startCallController';
import { startLiveEvents } from './services/liveEvents';
import { startPushRegistration } from './services/push/startPushRegistration';
import { startQuickActions } from './services/quickActions/startQuickActions';
import { restoreSession } from './services/session';
import { startAppearance } from './services/startAppearance';
import { startDataSync } from './services/startDataSync';
import { startLocalization } from './services/startLocalization';

function App(): ReactElement {
  return <ExpoRoot context={require.context('./app')} />;
}

/** The services start outside React, because a ring can launch the app without any screen. */
export function registerApp(services: AppServices): void {
  bindServices(services);
  void preventAutoHideAsync();

  startLocalization();
  startAppearance();
  startLiveEvents();
  startDataSync();
  startCallController();
  startPushRegistration();
  startQuickActions();
  void restoreSession();

  registerRootComponent(App);
}
