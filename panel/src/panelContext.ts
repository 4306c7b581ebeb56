import { createContext, use } from 'react';

import type { Panel } from './logic/panel';

export const PanelContext = createContext<Panel | null>(null);

export function usePanel(): Panel {
  const panel = use(PanelContext);
  if (!panel) throw new Error('usePanel was called outside PanelContext');
  return panel;
}
