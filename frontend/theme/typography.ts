// The package root would bundle all 18 font files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

// Each weight is its own family: with `fontWeight`, Android falls back to the system font.
type VariantStyle = Omit<TextStyle, 'fontWeight'> & { fontFamily: keyof typeof fontAssets };

export const typography = {
  display: { fontFamily: 'Inter_800ExtraBold', fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.35 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: 'Inter_700Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, VariantStyle>;

export type TextVariant = keyof typeof typography;
