import type { Schemas } from '@lintel/api-client';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';
import es from './es';
import fr from './fr';

type Language = Schemas['Language'];

export const resources: Record<Language, typeof en> = { en, es, fr };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

function isLanguage(code: string | null): code is Language {
  return code !== null && code in resources;
}

/** The first of the phone's preferred languages that the app has. */
export function getSystemLanguage(): Language {
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find(isLanguage) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getSystemLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language as Language;
}
