import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

interface AndroidResource {
  /** Relative to `android/app/src/main/res`. */
  resourcePath: string;
  getContents: () => Buffer | string;
}

export const withAndroidResource: ConfigPlugin<AndroidResource> = (config, resource) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const filePath = path.join(platformProjectRoot, 'app/src/main/res', resource.resourcePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, resource.getContents());
      return modConfig;
    },
  ]);
