import { mergeConfig } from 'vite';

import devPanelConfig from '../panel/vite.config.mts';

// Vite allows one process per cache directory, and several stacks can run at the same time.
export default mergeConfig(devPanelConfig, { cacheDir: process.env.LINTEL_VITE_CACHE_DIRECTORY });
