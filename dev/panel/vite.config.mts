import { defineConfig, mergeConfig } from 'vite';

import panelConfig from '../../panel/vite.config.ts';

export default mergeConfig(
  panelConfig,
  defineConfig({
    // Without a package.json here, the default would share the root's cache directory.
    cacheDir: '../../node_modules/.vite/dev-panel',
    server: {
      host: '127.0.0.1',
      strictPort: true,
      proxy: {
        '/api': {
          target: process.env.LINTEL_API_URL ?? 'http://127.0.0.1:8000',
          configure: (proxy) => {
            // The proxy would leave an event stream open after the API process has died.
            proxy.on('proxyRes', (upstream, _request, response) => {
              upstream.on('error', () => response.destroy());
            });
          },
        },
      },
    },
  }),
);
