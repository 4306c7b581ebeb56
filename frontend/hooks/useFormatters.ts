import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguage, getSystemLanguage } from '../locales';
import { createFormatters, type Formatters } from '../services/formatters';

/** Formats in the app's language, in `timeZone` (default: the phone's). */
export function useFormatters(timeZone?: string): Formatters {
  useTranslation();
  const language = getLanguage();
  const [{ uses24hourClock }] = useCalendars();
  return useMemo(() => {
    // The phone's clock setting describes the phone's language, not one chosen in the app.
    const uses24HourClock = language === getSystemLanguage() ? uses24hourClock : null;
    return createFormatters({ language, uses24HourClock, timeZone });
  }, [language, uses24hourClock, timeZone]);
}
