import type { Schemas } from '@lintel/api-client';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { VisitState } from '../logic/panel';
import en from './en';
import es from './es';
import fr from './fr';

type Language = Schemas['Language'];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES: { code: Language; name: string }[] = [
  { code: 'en', name: 'English' },
  { code: 'es', name: 'Español' },
  { code: 'fr', name: 'Français' },
];

/** Returns the first supported language among the BCP 47 tags, or English. */
export function findLanguage(tags: readonly string[]): Language {
  const matches = tags.flatMap((tag) => LANGUAGES.filter(({ code }) => code === tag.split('-')[0]));
  return matches[0]?.code ?? 'en';
}

export function initializeTranslations(visit: StoreApi<VisitState>): void {
  i18next.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
  void i18next.use(initReactI18next).init({
    lng: visit.getState().language,
    resources: { en: { translation: en }, es: { translation: es }, fr: { translation: fr } },
    // React escapes text itself.
    interpolation: { escapeValue: false },
  });
  visit.subscribe(({ language }) => {
    if (language !== i18next.language) void i18next.changeLanguage(language);
  });
}
