import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

/** The half-open interval [`startMs`, `endMs`). */
export interface PassWindow {
  startMs: number;
  endMs: number;
}

export type WindowPreset = 'hour' | 'today' | 'week' | 'month' | 'quarter';
export type WindowIssue = 'startTooLate' | 'endBeforeStart' | 'endInPast' | 'windowTooLong';

/** The server counts 24-hour days, also across a change of UTC offset. */
export const MAX_DURATION_MS = 90 * millisecondsInDay;
export const MAX_LEAD_TIME_MS = 366 * millisecondsInDay;

export function truncateToMinute(timeMs: number): number {
  return timeMs - (timeMs % millisecondsInMinute);
}

function addLocalDays(timeMs: number, dayCount: number, timeZone: string): number {
  return addDays(timeMs, dayCount, { in: tz(timeZone) }).getTime();
}

/** Returns the first instant of the day after `timeMs` in `timeZone`. */
export function getEndOfDay(timeMs: number, timeZone: string): number {
  const context = { in: tz(timeZone) };
  return startOfDay(addDays(startOfDay(timeMs, context), 1, context), context).getTime();
}

export function resolvePreset(preset: WindowPreset, nowMs: number, timeZone: string): PassWindow {
  const startMs = truncateToMinute(nowMs);
  switch (preset) {
    case 'hour':
      return { startMs, endMs: startMs + millisecondsInHour };
    case 'today':
      return { startMs, endMs: getEndOfDay(startMs, timeZone) };
    case 'week':
      return { startMs, endMs: addLocalDays(startMs, 7, timeZone) };
    case 'month':
      return { startMs, endMs: addLocalDays(startMs, 30, timeZone) };
    case 'quarter':
      return { startMs, endMs: startMs + MAX_DURATION_MS };
  }
}

/** Late in the evening, `today` would end before the guest arrives. */
export function getDefaultPreset(nowMs: number, timeZone: string): WindowPreset {
  return getEndOfDay(nowMs, timeZone) - nowMs < millisecondsInHour ? 'hour' : 'today';
}

/** A start at or after the end moves the end too: to the end of that day, or by the duration. */
export function moveWindowStart(
  passWindow: PassWindow,
  startMs: number,
  timeZone: string,
): PassWindow {
  if (startMs < passWindow.endMs) return { startMs, endMs: passWindow.endMs };
  const durationMs = passWindow.endMs - passWindow.startMs;
  const isRestOfDay =
    durationMs <= 0 || passWindow.endMs === getEndOfDay(passWindow.startMs, timeZone);
  return { startMs, endMs: isRestOfDay ? getEndOfDay(startMs, timeZone) : startMs + durationMs };
}

export function findWindowIssue({ startMs, endMs }: PassWindow, nowMs: number): WindowIssue | null {
  if (startMs > nowMs + MAX_LEAD_TIME_MS) return 'startTooLate';
  if (endMs <= startMs) return 'endBeforeStart';
  if (endMs <= nowMs) return 'endInPast';
  if (endMs - startMs > MAX_DURATION_MS) return 'windowTooLong';
  return null;
}
