import { z } from 'zod';

import type { AppConfigOptions } from './createAppConfig';

const environmentSchema = z.object({
  LINTEL_API_URL: z.url({ protocol: /^https$/, error: 'Expected the https:// URL of the server' }),
  LINTEL_API_PINS: z.string().default(''),
  LINTEL_APPLICATION_ID: z
    .string()
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i)
    .default('app.lintel.mobile'),
  LINTEL_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  LINTEL_APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  LINTEL_APPLE_TEAM_ID: z.string().optional(),
  LINTEL_GOOGLE_SERVICES_FILE: z.string().default('./google-services.json'),
});

export interface BuildSettings extends AppConfigOptions {
  pins: string[];
}

export function parseBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(
      `Invalid build settings (see docs/phone-builds.md):\n${z.prettifyError(error)}`,
    );
  }
  return {
    apiUrl: new URL(data.LINTEL_API_URL).origin,
    pins: data.LINTEL_API_PINS.split(/[\s,]+/).filter(Boolean),
    applicationId: data.LINTEL_APPLICATION_ID,
    buildNumber: data.LINTEL_BUILD_NUMBER,
    apnsEnvironment: data.LINTEL_APNS_ENVIRONMENT,
    appleTeamId: data.LINTEL_APPLE_TEAM_ID,
    googleServicesFile: data.LINTEL_GOOGLE_SERVICES_FILE,
  };
}
