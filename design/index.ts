import tokens from './tokens.json';

export { tokens };
export type ColorScheme = keyof typeof tokens.colors;
export type Palette = (typeof tokens.colors)[ColorScheme];
