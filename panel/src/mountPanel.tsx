import '@fontsource-variable/inter';
import './styles/base.css';
import './styles/controls.css';
import './styles/entry.css';
import './styles/home.css';
import './styles/input.css';
import './styles/status.css';

import { tokens } from '@lintel/design';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import type { PanelAdapters } from './adapters/types';
import { App } from './App';
import { initializeTranslations } from './locales';
import { createPanel, type Panel } from './logic/panel';
import { PanelContext } from './panelContext';

const ERROR_RELOAD_DELAY_MS = 5_000;

/** Sets the variables through the CSSOM, which a strict content security policy allows. */
function applyDesignTokens(): void {
  const { style } = document.documentElement;
  for (const [name, color] of Object.entries(tokens.colors.dark)) {
    style.setProperty(`--${name}`, color);
  }
  for (const [name, points] of Object.entries(tokens.radius)) {
    style.setProperty(`--radius-${name}`, `${points / 16}rem`);
  }
  style.setProperty('--decline', tokens.call.decline);
  style.setProperty('--tint', `${Math.round(tokens.tintOpacity.dark * 100)}%`);
  style.setProperty('--gradient', `linear-gradient(135deg, ${tokens.gradient.join(', ')})`);
}

function keepScreenAwake(): void {
  // A browser that refuses the lock leaves the display to the device's kiosk settings.
  if (!document.hidden) navigator.wakeLock?.request('screen').catch(() => {});
}

export function mountPanel(adapters: PanelAdapters): Panel {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with id "root"');
  const panel = createPanel(adapters);
  applyDesignTokens();
  initializeTranslations(panel.visit);
  keepScreenAwake();

  document.addEventListener('visibilitychange', keepScreenAwake);
  window.addEventListener('pointerdown', panel.restartIdleTimer);
  window.addEventListener('keydown', panel.restartIdleTimer);
  window.addEventListener('online', panel.session.reconnect);
  window.addEventListener('pagehide', panel.endVisit);

  // A kiosk is unattended, so a rendering error must not leave it blank.
  const onUncaughtError = (error: unknown): void => {
    console.error(error);
    setTimeout(() => location.reload(), ERROR_RELOAD_DELAY_MS);
  };
  createRoot(container, { onUncaughtError }).render(
    <QueryClientProvider client={new QueryClient()}>
      <PanelContext value={panel}>
        <App />
      </PanelContext>
    </QueryClientProvider>,
  );
  return panel;
}
