import type { Schemas } from '@lintel/api-client';

export type Surface = 'app' | 'panel' | 'page' | 'mail' | 'console';

export interface Variant {
  language: Schemas['Language'];
  colorScheme: 'dark' | 'light';
  width: number;
  height: number;
  fontScale?: number;
  safeArea?: { top: number; bottom: number };
  isScrolledToEnd?: boolean;
}

const SMALL_PHONE = { width: 320, height: 568, safeArea: { top: 20, bottom: 0 } };
const LARGE_PHONE = { width: 430, height: 932, safeArea: { top: 59, bottom: 34 } };
export const PHONE = { width: 390, height: 844, safeArea: { top: 54, bottom: 34 } };

const PHONE_VARIANTS: Variant[] = [
  { ...PHONE, language: 'en', colorScheme: 'dark' },
  { ...LARGE_PHONE, language: 'es', colorScheme: 'light' },
  { ...SMALL_PHONE, language: 'fr', colorScheme: 'dark' },
  { ...PHONE, language: 'fr', colorScheme: 'light', fontScale: 2 },
];

/** Each list covers every theme, language and size of its surface, but not their product. */
export const VARIANTS: Record<Surface, Variant[]> = {
  app: [
    ...PHONE_VARIANTS,
    { ...PHONE, language: 'es', colorScheme: 'dark', fontScale: 2, isScrolledToEnd: true },
  ],
  panel: [
    { width: 768, height: 1024, language: 'en', colorScheme: 'dark' },
    { width: 1024, height: 600, language: 'es', colorScheme: 'dark' },
    { width: 480, height: 800, language: 'fr', colorScheme: 'dark' },
  ],
  page: PHONE_VARIANTS,
  mail: PHONE_VARIANTS.slice(0, 3).map((variant) => ({ ...variant, colorScheme: 'light' })),
  console: [
    { width: 1360, height: 850, language: 'en', colorScheme: 'dark' },
    { width: 390, height: 844, language: 'en', colorScheme: 'light' },
  ],
};

export function formatVariant(variant: Variant): string {
  const { language, colorScheme, width, fontScale, isScrolledToEnd } = variant;
  const textSize = fontScale && `text${fontScale * 100}`;
  return [language, colorScheme, width, textSize, isScrolledToEnd && 'end']
    .filter(Boolean)
    .join('-');
}
