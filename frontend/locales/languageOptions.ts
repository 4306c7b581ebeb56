import type { Schemas } from '@lintel/api-client';

/** Each language is named in itself, so that its speakers find it in any interface language. */
export const LANGUAGE_OPTIONS: readonly { value: Schemas['Language']; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
  { value: 'fr', label: 'Français' },
];
