import { tz } from '@date-fns/tz';
import type { Schemas } from '@lintel/api-client';
import type { Day } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import type { Formatters } from '../formatters';
import { isLiveStatus, type ShareablePass } from './passStatus';
import { getEndOfDay } from './passWindow';

type Pass = Schemas['Pass'];

/** `formatters` must be in the pass's time zone. */
export interface TextContext {
  t: TFunction<'passes'>;
  formatters: Formatters;
}

const DAY_SET_NAMES: Partial<Record<string, 'all' | 'weekdays' | 'weekends'>> = {
  '1234567': 'all',
  '12345': 'weekdays',
  '67': 'weekends',
};

export function formatPin(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

export function formatWeekday(
  isoWeekday: number,
  width: 'short' | 'abbreviated' | 'wide',
  { locale }: Formatters,
): string {
  return locale.localize.day((isoWeekday % 7) as Day, { width });
}

export function formatWeeklyWindow(
  { days, startTime, endTime }: Schemas['WeeklyWindow'],
  { t, formatters }: TextContext,
): string {
  const setName = DAY_SET_NAMES[days.join('')];
  const dayNames = setName
    ? t(`days.${setName}`)
    : days.map((day) => formatWeekday(day, 'abbreviated', formatters)).join(', ');
  return `${dayNames} · ${[startTime, endTime].map(formatters.formatTimeOfDay).join(' – ')}`;
}

export function formatDayAndTime(time: string | number, formatters: Formatters): string {
  return `${formatters.formatDay(time)}, ${formatters.formatTime(time)}`;
}

export function describeSchedule(pass: Pass, nowMs: number, context: TextContext): string {
  const { t, formatters } = context;
  if (!isLiveStatus(pass.status)) return formatters.formatDate(pass.validFrom);
  if (pass.status === 'scheduled') return formatDayAndTime(pass.validFrom, formatters);
  if (pass.weekly) return formatWeeklyWindow(pass.weekly, context);

  const endMs = Date.parse(pass.validTo);
  const midnightMs = getEndOfDay(nowMs, pass.timezone);
  if (endMs === midnightMs) return t('summary.untilMidnight');
  const format = endMs < midnightMs ? formatters.formatTime : formatters.formatWeekdayDate;
  return t('summary.until', { time: format(endMs) });
}

/** A scheduled pass that starts after tomorrow counts the days. Any other names its status. */
export function describeStatus(pass: Pass, nowMs: number, { t }: TextContext): string {
  const count =
    pass.status === 'scheduled'
      ? differenceInCalendarDays(pass.validFrom, nowMs, { in: tz(pass.timezone) })
      : 0;
  return count > 1 ? t('summary.startsIn', { count }) : t(`statuses.${pass.status}`);
}

/** Returns null for a pass that has no limit and no use. */
export function describeUses({ uses, maxUses }: Pass, { t }: TextContext): string | null {
  if (maxUses !== null) return t('summary.uses', { uses, count: maxUses });
  return uses > 0 ? t('summary.used', { count: uses }) : null;
}

/** Names the unit, which a keypad may ask for. Dates are absolute, since it is read later. */
export function buildShareMessage(pass: ShareablePass, context: TextContext): string {
  const { t, formatters } = context;
  const { formatDateTime, formatUnit, timeZoneLabel } = formatters;
  const location = { property: pass.propertyName, unit: formatUnit(pass.unitName) };
  const windowText = `${formatDateTime(pass.validFrom)} – ${formatDateTime(pass.validTo)}`;
  const lines = [
    pass.kind === 'pin'
      ? t('message.pin', { ...location, code: pass.code })
      : t('message.pass', location),
    t('message.where', { entrances: pass.entranceNames.join(', ') }),
    t('message.when', { window: timeZoneLabel ? `${windowText} (${timeZoneLabel})` : windowText }),
    pass.weekly && formatWeeklyWindow(pass.weekly, context),
    pass.isDelivery && t('delivery.rule'),
    pass.guestUrl,
  ];
  return lines.filter(Boolean).join('\n');
}
