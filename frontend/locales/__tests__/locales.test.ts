import { getLocales, type Locale } from 'expo-localization';

import { getSystemLanguage, resources } from '..';

/** Maps each key path to the sorted names that its string interpolates. */
function listPlaceholders(strings: object, prefix = ''): Record<string, string[]> {
  const entries = Object.entries(strings).flatMap(([key, value]) => {
    if (typeof value !== 'string')
      return Object.entries(listPlaceholders(value, `${prefix}${key}.`));
    // A singular form may spell its count out.
    const names = [...value.matchAll(/{{(\w+)/g)].map(([, name]) => name);
    return [[`${prefix}${key}`, names.filter((name) => name !== 'count').sort()]];
  });
  return Object.fromEntries(entries);
}

function setPreferredLanguages(...languageCodes: string[]) {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(getLocales).mockReturnValueOnce(locales as [Locale]);
}

test.each(['es', 'fr'] as const)('%s has the keys and placeholders of en', (language) => {
  expect(listPlaceholders(resources[language])).toEqual(listPlaceholders(resources.en));
});

test('the system language is the first preferred one that the app has', () => {
  setPreferredLanguages('de', 'fr', 'es');

  expect(getSystemLanguage()).toBe('fr');
});

test('the system language falls back to English', () => {
  setPreferredLanguages('de');

  expect(getSystemLanguage()).toBe('en');
});
