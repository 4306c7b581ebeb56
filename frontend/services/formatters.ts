import { isUnitNumber, type Schemas } from '@lintel/api-client';
import { TZDate, tzOffset } from '@date-fns/tz';
import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';

import { i18n } from '../locales';

type Language = Schemas['Language'];
type DateInput = Date | string | number;

interface FormatterOptions {
  language: Language;
  /** Null uses the language's usual clock. */
  uses24HourClock: boolean | null;
  /** An IANA zone. Defaults to the phone's. */
  timeZone?: string;
}

export interface Formatters {
  locale: Locale;
  /** Names `timeZone` when its offset differs from the phone's, and is null otherwise. */
  timeZoneLabel: string | null;
  formatPattern: (date: DateInput, pattern: string) => string;
  formatTime: (date: DateInput) => string;
  /** Takes "HH:MM". */
  formatTimeOfDay: (timeOfDay: string) => string;
  formatDate: (date: DateInput) => string;
  formatWeekdayDate: (date: DateInput) => string;
  formatDateTime: (date: DateInput) => string;
  formatDay: (date: DateInput) => string;
  /** "4B" becomes "Unit 4B". A name with a word in it, such as "Front desk", is unchanged. */
  formatUnit: (unitName: string) => string;
}

const LOCALES = {
  en: { locale: enUS, date: 'MMM d', weekdayDate: 'EEE, MMM d' },
  es: { locale: es, date: 'd MMM', weekdayDate: 'EEE d MMM' },
  fr: { locale: fr, date: 'd MMM', weekdayDate: 'EEE d MMM' },
};

const RELATIVE_DAYS: Partial<Record<number, 'yesterday' | 'today' | 'tomorrow'>> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

export function createFormatters({
  language,
  uses24HourClock,
  timeZone,
}: FormatterOptions): Formatters {
  const t = i18n.getFixedT(language, 'common');
  const { locale, ...patterns } = LOCALES[language];
  const timePattern = (uses24HourClock ?? language !== 'en') ? 'HH:mm' : 'h:mm a';

  const toZonedDate = (date: DateInput): Date =>
    timeZone ? new TZDate(new Date(date), timeZone) : new Date(date);
  const formatPattern = (date: DateInput, pattern: string): string =>
    format(toZonedDate(date), pattern, { locale });

  function getTimeZoneLabel(): string | null {
    const now = new Date();
    if (!timeZone || tzOffset(timeZone, now) === -now.getTimezoneOffset()) return null;
    return t('timeZone', { city: timeZone.split('/').at(-1)?.replaceAll('_', ' ') });
  }

  return {
    locale,
    timeZoneLabel: getTimeZoneLabel(),
    formatPattern,
    formatTime: (date) => formatPattern(date, timePattern),
    formatTimeOfDay: (timeOfDay) =>
      format(new Date(`2000-01-01T${timeOfDay}`), timePattern, { locale }),
    formatDate: (date) => formatPattern(date, patterns.date),
    formatWeekdayDate: (date) => formatPattern(date, patterns.weekdayDate),
    formatDateTime: (date) => formatPattern(date, `${patterns.weekdayDate} · ${timePattern}`),
    formatDay(date) {
      const dayOffset = differenceInCalendarDays(toZonedDate(date), toZonedDate(Date.now()));
      const relativeDay = RELATIVE_DAYS[dayOffset];
      return relativeDay ? t(relativeDay) : formatPattern(date, patterns.weekdayDate);
    },
    formatUnit: (name) => (isUnitNumber(name) ? t('unit', { name }) : name),
  };
}

/** Formats as "m:ss". A negative duration is "0:00". */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.max(totalSeconds, 0);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
