import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../../locales';
import { LANGUAGE_OPTIONS } from '../../locales/languageOptions';
import { useUpdateMe } from '../../queries/me';
import {
  type LanguagePreference,
  setAppearance,
  setLanguage,
  usePreferencesStore,
} from '../../stores/preferences';
import { showToast } from '../../stores/toast';
import { ChoiceRow } from './ChoiceRow';
import { Section } from './Section';

export function AppSection(): ReactElement {
  const { t } = useTranslation('settings');
  const language = usePreferencesStore((preferences) => preferences.language);
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const updateMe = useUpdateMe();
  const systemOption = { value: 'system', label: t('system') } as const;

  function changeLanguage(locale: LanguagePreference): void {
    setLanguage(locale);
    updateMe.mutate(
      { locale },
      // `t` is bound to the previous language here.
      {
        onError: () =>
          showToast({ message: i18n.t('settings:language.notSaved'), tone: 'warning' }),
      },
    );
  }

  return (
    <Section title={t('sections.app')}>
      <ChoiceRow
        title={t('language.title')}
        icon="language-outline"
        options={[systemOption, ...LANGUAGE_OPTIONS]}
        value={language}
        onChange={changeLanguage}
      />
      <ChoiceRow
        title={t('appearance.title')}
        icon="contrast-outline"
        options={[
          systemOption,
          { value: 'light', label: t('appearance.light') },
          { value: 'dark', label: t('appearance.dark') },
        ]}
        value={appearance}
        onChange={setAppearance}
      />
    </Section>
  );
}
