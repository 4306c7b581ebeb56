import { readFileSync } from 'node:fs';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';

import { withAndroidResource } from './withAndroidResource';

interface CallUiOptions {
  apnsEnvironment: 'production' | 'sandbox';
  notificationIconPath: string;
}

const BACKGROUND_MODES = ['audio', 'remote-notification', 'voip'];

const CALL_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.FOREGROUND_SERVICE_PHONE_CALL',
  'android.permission.MANAGE_OWN_CALLS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.USE_FULL_SCREEN_INTENT',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

const LIBRARY_MESSAGING_SERVICE =
  'com.wix.reactnativenotifications.fcm.FcmInstanceIdListenerService';

const withPushEntitlements: ConfigPlugin<CallUiOptions> = (config, { apnsEnvironment }) =>
  withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['aps-environment'] =
      apnsEnvironment === 'sandbox' ? 'development' : 'production';
    modConfig.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return modConfig;
  });

const withBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const existingModes = modConfig.modResults.UIBackgroundModes ?? [];
    modConfig.modResults.UIBackgroundModes = [...new Set([...existingModes, ...BACKGROUND_MODES])];
    return modConfig;
  });

// FCM delivers to one service only, and it must be the module's subclass of this one.
const withoutLibraryMessagingService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== LIBRARY_MESSAGING_SERVICE,
    );
    const removal = {
      'android:name': LIBRARY_MESSAGING_SERVICE,
      'tools:node': 'remove',
      // The release lint cannot resolve the Firebase superclass from the app's classpath.
      'tools:ignore': 'Instantiatable',
    };
    application.service = [...otherServices, { $: removal }];
    return modConfig;
  });

/** Configures the generated projects for modules/call-ui and react-native-notifications. */
export const withCallUi: ConfigPlugin<CallUiOptions> = (config, options) => {
  config = withPushEntitlements(config, options);
  config = withBackgroundModes(config);
  config = withoutLibraryMessagingService(config);
  config = AndroidConfig.Permissions.withPermissions(config, CALL_PERMISSIONS);
  return withAndroidResource(config, {
    resourcePath: 'drawable-xxxhdpi/notification_icon.png',
    getContents: () => readFileSync(options.notificationIconPath),
  });
};
