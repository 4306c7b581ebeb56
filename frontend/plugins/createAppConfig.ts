import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import tokens from '../../design/tokens.json';
import { version } from '../package.json';
import { permissionPrompts } from './permissionPrompts';
import { withCallUi } from './withCallUi';

export interface AppConfigOptions {
  apiUrl: string;
  applicationId: string;
  apnsEnvironment: 'production' | 'sandbox';
  buildNumber?: number;
  appleTeamId?: string;
  googleServicesFile?: string;
}

// Absolute, because dev/phone evaluates this configuration from another project root.
function resolveAsset(fileName: string): string {
  return path.join(__dirname, '..', 'assets', fileName);
}

/** Builds the Expo configuration that release and development builds share. */
export function createAppConfig(options: AppConfigOptions): ExpoConfig {
  const { apiUrl, applicationId, apnsEnvironment, buildNumber = 1 } = options;
  const { hostname, protocol } = new URL(apiUrl);
  const supportsUniversalLinks = protocol === 'https:';
  const { background } = tokens.colors.dark;

  const config: ExpoConfig = {
    name: 'Lintel',
    slug: 'lintel',
    scheme: 'lintel',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: background,
    primaryColor: tokens.colors.dark.accent,
    icon: resolveAsset('icon.png'),
    locales: {
      en: { ios: permissionPrompts.en },
      es: { ios: permissionPrompts.es },
      fr: { ios: permissionPrompts.fr },
    },
    extra: { apiUrl, apnsEnvironment },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      appleTeamId: options.appleTeamId,
      associatedDomains: supportsUniversalLinks ? [`applinks:${hostname}`] : undefined,
      infoPlist: { ...permissionPrompts.en, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      googleServicesFile: options.googleServicesFile,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        backgroundColor: background,
      },
      blockedPermissions: [
        'android.permission.CAMERA',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
      intentFilters: supportsUniversalLinks
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host: hostname, pathPrefix: '/invite' }],
            },
          ]
        : undefined,
    },
    plugins: [
      'expo-router',
      '@config-plugins/react-native-webrtc',
      ['expo-audio', { enableBackgroundPlayback: false }],
      ['expo-build-properties', { android: { minSdkVersion: 26 } }],
      ['expo-localization', { supportedLocales: Object.keys(permissionPrompts) }],
      [
        'expo-location',
        {
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: resolveAsset('splash-icon.png'), imageWidth: 160, backgroundColor: background },
      ],
    ],
  };

  return withCallUi(config, {
    apnsEnvironment,
    notificationIconPath: resolveAsset('notification-icon.png'),
  });
}
