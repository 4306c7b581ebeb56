import type { ColorScheme } from '@lintel/design';
import { createContext, type ReactElement, type ReactNode, use } from 'react';

import { type Theme, themes } from './themes';

const ThemeContext = createContext<Theme>(themes.dark);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Providers nest: call screens wrap themselves in `scheme="dark"`. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
