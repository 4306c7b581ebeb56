export { withOpacity } from './color';
export * from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { type Theme, type ThemeColor, type Tone } from './themes';
export { type TextVariant, fontAssets, typography } from './typography';
