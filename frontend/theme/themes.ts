import { type ColorScheme, type Palette, tokens } from '@lintel/design';

import { withOpacity } from './color';

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';
export type ThemeColor = keyof Palette;

interface ToneColors {
  foreground: string;
  background: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: Palette & { scrim: string };
  tones: Record<Tone, ToneColors>;
  /** The `boxShadow` of elements that float above the content. */
  floatingShadow: string;
}

const SHADOW_COLOR = '#000000';

function createTheme(scheme: ColorScheme): Theme {
  const palette = tokens.colors[scheme];
  const isDark = scheme === 'dark';
  const createTone = (foreground: string): ToneColors => ({
    foreground,
    background: withOpacity(foreground, tokens.tintOpacity[scheme]),
  });

  return {
    scheme,
    colors: { ...palette, scrim: withOpacity(SHADOW_COLOR, isDark ? 0.64 : 0.4) },
    tones: {
      accent: createTone(palette.accentText),
      success: createTone(palette.success),
      warning: createTone(palette.warning),
      danger: createTone(palette.danger),
      neutral: createTone(palette.textSecondary),
    },
    floatingShadow: `0 8px 24px ${withOpacity(SHADOW_COLOR, isDark ? 0.45 : 0.14)}`,
  };
}

export const themes: Record<ColorScheme, Theme> = {
  dark: createTheme('dark'),
  light: createTheme('light'),
};
