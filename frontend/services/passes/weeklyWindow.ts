import { TZDate } from '@date-fns/tz';
import type { Schemas } from '@lintel/api-client';

import type { PassWindow } from './passWindow';

type WeeklyWindow = Schemas['WeeklyWindow'];

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
// The previous day's occurrence may cross midnight, and today's next one is a week away.
const DAY_OFFSETS = [-1, 0, ...ISO_WEEKDAYS];

export function isOvernight({ startTime, endTime }: WeeklyWindow): boolean {
  return endTime < startTime;
}

/** Returns the first instant of `passWindow` that is inside `weekly`, or null if there is none. */
export function findOpeningTime(
  passWindow: PassWindow,
  weekly: WeeklyWindow,
  timeZone: string,
): number | null {
  const start = new TZDate(passWindow.startMs, timeZone);

  function getInstant(dayOffset: number, timeOfDay: string): number {
    const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number);
    const day = start.getDate() + dayOffset;
    return new TZDate(
      start.getFullYear(),
      start.getMonth(),
      day,
      hours,
      minutes,
      timeZone,
    ).getTime();
  }

  for (const dayOffset of DAY_OFFSETS) {
    const isoWeekday = (start.getDay() + dayOffset + 7) % 7 || 7;
    if (!weekly.days.includes(isoWeekday)) continue;
    const endOffset = isOvernight(weekly) ? dayOffset + 1 : dayOffset;
    const opensAtMs = Math.max(getInstant(dayOffset, weekly.startTime), passWindow.startMs);
    if (opensAtMs < Math.min(getInstant(endOffset, weekly.endTime), passWindow.endMs))
      return opensAtMs;
  }
  return null;
}
