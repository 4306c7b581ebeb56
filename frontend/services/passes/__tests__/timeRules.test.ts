import fc from 'fast-check';

import { buildPass } from '../../../../dev/fake-server/builders';
import { findNextOpening, getPassStatus, groupPasses } from '../passStatus';
import {
  findWindowIssue,
  getDefaultPreset,
  getEndOfDay,
  moveWindowStart,
  resolvePreset,
} from '../passWindow';
import { findOpeningTime, ISO_WEEKDAYS } from '../weeklyWindow';

fc.configureGlobal({ seed: 2027, numRuns: 100 });

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const NEW_YORK = 'America/New_York';

// Santiago changes its clock at midnight, Lord Howe by 30 minutes, and Kathmandu is at +05:45.
const timeZones = fc.constantFrom(
  NEW_YORK,
  'America/Los_Angeles',
  'Europe/Paris',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
);
const instants = fc.oneof(
  fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2029-01-01') }),
  fc
    .tuple(
      fc.constantFrom('2027-03-14', '2027-03-28', '2027-04-04', '2027-09-05', '2027-11-07'),
      fc.integer({ min: -24 * 60, max: 24 * 60 }),
    )
    .map(([clockChange, minutes]) => Date.parse(clockChange) + minutes * MINUTE_MS),
);
// These hours exist exactly once on every day in each zone.
const timesOfDay = fc.integer({ min: 4, max: 22 }).map((hour) => `${hour}:00`.padStart(5, '0'));
const weeklyWindows = fc
  .record({
    days: fc.subarray(ISO_WEEKDAYS, { minLength: 1 }),
    startTime: timesOfDay,
    endTime: timesOfDay,
  })
  .filter(({ startTime, endTime }) => startTime !== endTime);

/** Reads the wall clock through Intl, independently of the code under test. */
function readClock(timeMs: number, timeZone: string) {
  const [date = '', time = ''] = new Date(timeMs).toLocaleString('sv-SE', { timeZone }).split(' ');
  return { date, time: time.slice(0, 5), isoWeekday: new Date(date).getUTCDay() || 7 };
}

function buildTimedPass(startMs: number, endMs: number, overrides = {}) {
  const [validFrom, validTo] = [startMs, endMs].map((timeMs) => new Date(timeMs).toISOString());
  return buildPass('pass', { status: 'scheduled', validFrom, validTo, ...overrides });
}

describe('windows', () => {
  test('every preset is a valid window that contains the present', () => {
    const presets = fc.constantFrom('hour', 'today', 'week', 'month', 'quarter');
    fc.assert(
      fc.property(presets, instants, timeZones, (preset, nowMs, timeZone) => {
        const passWindow = resolvePreset(preset, nowMs, timeZone);

        expect(findWindowIssue(passWindow, nowMs)).toBeNull();
        expect(passWindow.startMs).toBeLessThanOrEqual(nowMs);
      }),
    );
  });

  test("the day ends exactly when the property's date changes", () => {
    fc.assert(
      fc.property(instants, timeZones, (nowMs, timeZone) => {
        const endMs = getEndOfDay(nowMs, timeZone);

        expect(readClock(endMs - 1, timeZone).date).toBe(readClock(nowMs, timeZone).date);
        expect(readClock(endMs, timeZone).date).not.toBe(readClock(nowMs, timeZone).date);
      }),
    );
  });

  test('exactly 90 days is accepted, and one minute more is refused', () => {
    fc.assert(
      fc.property(instants, (startMs) => {
        const endMs = startMs + 90 * DAY_MS;

        expect(findWindowIssue({ startMs, endMs }, startMs)).toBeNull();
        expect(findWindowIssue({ startMs, endMs: endMs + MINUTE_MS }, startMs)).toBe(
          'windowTooLong',
        );
      }),
    );
  });

  test.each([
    ['endBeforeStart', 2, 2],
    ['endInPast', -2, 0],
    ['startTooLate', 367, 368],
  ])('%s is reported for days %i to %i', (expectedIssue, startDay, endDay) => {
    const passWindow = { startMs: startDay * DAY_MS, endMs: endDay * DAY_MS };

    expect(findWindowIssue(passWindow, 0)).toBe(expectedIssue);
  });

  test('the default preset lasts at least an hour', () => {
    fc.assert(
      fc.property(instants, timeZones, (nowMs, timeZone) => {
        const { startMs, endMs } = resolvePreset(
          getDefaultPreset(nowMs, timeZone),
          nowMs,
          timeZone,
        );

        expect(endMs - startMs).toBeGreaterThanOrEqual(60 * MINUTE_MS);
      }),
    );
  });

  test('moving the start leaves the end after it', () => {
    fc.assert(
      fc.property(instants, instants, instants, timeZones, (startMs, endMs, movedMs, timeZone) => {
        expect(moveWindowStart({ startMs, endMs }, movedMs, timeZone).endMs).toBeGreaterThan(
          movedMs,
        );
      }),
    );
  });

  test('moving a window that ends at midnight to Saturday evening ends it that night', () => {
    const passWindow = resolvePreset('today', Date.parse('2027-01-10T09:41-05:00'), NEW_YORK);

    const { endMs } = moveWindowStart(passWindow, Date.parse('2027-01-16T18:00-05:00'), NEW_YORK);

    expect(endMs).toBe(Date.parse('2027-01-17T00:00-05:00'));
  });
});

describe('weekly windows', () => {
  test('a pass is open exactly when the wall clock is inside its days and hours', () => {
    fc.assert(
      fc.property(weeklyWindows, instants, timeZones, (weekly, nowMs, timeZone) => {
        const { days, startTime, endTime } = weekly;
        const { time, isoWeekday } = readClock(nowMs, timeZone);
        const hasStarted = days.includes(isoWeekday) && time >= startTime;
        const isExpectedOpen =
          startTime < endTime
            ? hasStarted && time < endTime
            : hasStarted || (days.includes(isoWeekday - 1 || 7) && time < endTime);

        const opensAtMs = findOpeningTime({ startMs: nowMs, endMs: nowMs + 1 }, weekly, timeZone);

        expect(opensAtMs === nowMs).toBe(isExpectedOpen);
      }),
    );
  });

  test('a closed pass next opens at its start time on one of its days', () => {
    fc.assert(
      fc.property(weeklyWindows, instants, timeZones, (weekly, nowMs, timeZone) => {
        const passWindow = { startMs: nowMs, endMs: nowMs + 8 * DAY_MS };
        const opensAtMs = findOpeningTime(passWindow, weekly, timeZone);
        fc.pre(opensAtMs !== nowMs);

        const { time, isoWeekday } = readClock(opensAtMs!, timeZone);

        expect(time).toBe(weekly.startTime);
        expect(weekly.days).toContain(isoWeekday);
      }),
    );
  });

  test('Mondays at 09:00 in New York stay at 09:00 across 2027-03-14', () => {
    const weekly = { days: [1], startTime: '09:00', endTime: '11:00' };
    const pass = buildTimedPass(Date.parse('2027-03-01'), Date.parse('2027-04-01'), { weekly });

    const openings = ['2027-03-07', '2027-03-13'].map((day) =>
      findNextOpening(pass, Date.parse(day)),
    );

    expect(openings).toEqual([Date.parse('2027-03-08T14:00Z'), Date.parse('2027-03-15T13:00Z')]);
  });
});

describe('statuses', () => {
  test('a pass is active from validFrom up to, but not at, validTo', () => {
    fc.assert(
      fc.property(instants, fc.integer({ min: 1, max: 90 * DAY_MS }), (startMs, durationMs) => {
        const endMs = startMs + durationMs;
        const pass = buildTimedPass(startMs, endMs);

        const statuses = [startMs - 1, startMs, endMs - 1, endMs].map((nowMs) =>
          getPassStatus(pass, nowMs),
        );

        expect(statuses).toEqual(['scheduled', 'active', 'active', 'expired']);
      }),
    );
  });

  test("no clock changes an ended pass's status", () => {
    const statuses = fc.constantFrom('revoked', 'used_up', 'expired');
    fc.assert(
      fc.property(statuses, instants, instants, (status, startMs, nowMs) => {
        expect(getPassStatus(buildTimedPass(startMs, startMs + DAY_MS, { status }), nowMs)).toBe(
          status,
        );
      }),
    );
  });

  test('a phone whose clock is slow keeps an active pass active', () => {
    const pass = buildTimedPass(DAY_MS, 2 * DAY_MS, { status: 'active' });

    expect(getPassStatus(pass, DAY_MS - MINUTE_MS)).toBe('active');
  });

  test('scheduled passes are listed soonest first', () => {
    const passes = [3, 1, 2].map((day) => buildTimedPass(day * DAY_MS, 9 * DAY_MS, { id: day }));

    expect(groupPasses(passes, 0)[0]?.passes.map(({ id }) => id)).toEqual([1, 2, 3]);
  });
});
