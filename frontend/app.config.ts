// Expo transpiles only this file; tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { parseBuildSettings } from './plugins/buildSettings';
import { createAppConfig } from './plugins/createAppConfig';
import { withCertificatePinning } from './plugins/withCertificatePinning';

export default function createReleaseConfig(): ExpoConfig {
  const { pins, ...options } = parseBuildSettings(process.env);
  const { hostname } = new URL(options.apiUrl);
  return withCertificatePinning(createAppConfig(options), { hostname, pins });
}
