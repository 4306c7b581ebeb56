import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { safeParse } from 'valibot';

import { buildEntrance } from '../../../testing/fixtures';
import {
  buildPassRequest,
  createPassFormSchema,
  getDefaultValues,
  type PassFormValues,
} from '../passForm';

const LOS_ANGELES = 'America/Los_Angeles';
const context = {
  timeZone: LOS_ANGELES,
  entrances: [buildEntrance({ id: 'gate' }), buildEntrance({ id: 'garage', hasCamera: false })],
};

function buildValues(overrides: Partial<PassFormValues> = {}): PassFormValues {
  return { ...getDefaultValues(context, Date.now()), label: 'Guest', ...overrides };
}

function listIssues(overrides: Partial<PassFormValues>) {
  const result = safeParse(createPassFormSchema(context), buildValues(overrides));
  return result.issues?.map(({ message }) => message) ?? [];
}

test.each([
  ['40 emoji', '🎉'.repeat(40), []],
  ['40 letters between spaces', ` ${'é'.repeat(40)} `, []],
  ['41 letters', 'é'.repeat(41), ['labelTooLong']],
  ['only spaces', '   ', ['labelRequired']],
])('a label of %s is counted as the server counts it', (_, label, expectedIssues) => {
  expect(listIssues({ label })).toEqual(expectedIssues);
});

test.each(['', '1', '50'])('the use limit "%s" is accepted', (maxUses) => {
  expect(listIssues({ maxUses })).toEqual([]);
});

test.each(['0', '51', '-1', '1.5', '1e1'])('the use limit "%s" is refused', (maxUses) => {
  expect(listIssues({ maxUses })).toEqual(['useLimitInvalid']);
});

test('every invalid field is reported at once', () => {
  const issues = listIssues({ label: '', maxUses: '0', entranceIds: ['garage'] });

  expect(issues).toEqual(['labelRequired', 'useLimitInvalid', 'entranceRequired']);
});

test.each([
  ['dayRequired', { days: [], startTime: '09:00', endTime: '11:00' }],
  ['equalTimes', { days: [1], startTime: '09:00', endTime: '09:00' }],
])('a weekly window is refused with %s', (expectedIssue, weekly) => {
  expect(listIssues({ isWeekly: true, preset: 'month', weekly })).toEqual([expectedIssue]);
});

test('a weekly window that falls outside the pass is refused', () => {
  const isoWeekday = TZDate.tz(LOS_ANGELES).getDay() || 7;
  const weekly = { days: [((isoWeekday + 2) % 7) + 1], startTime: '09:00', endTime: '11:00' };

  expect(listIssues({ isWeekly: true, preset: 'hour', weekly })).toEqual(['noOccurrence']);
});

test.each([
  ['pass', ['gate']],
  ['pin', ['gate', 'garage']],
] as const)('a %s is requested only for entrances that can read it', (kind, expectedIds) => {
  expect(buildPassRequest(buildValues({ kind }), context, 0).entranceIds).toEqual(expectedIds);
});

test('a phone in Paris that picks 23:59 for Los Angeles gets a pass that covers 23:58 there', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 730 }), (dayOfYear) => {
      const nowMs = new TZDate(2027, 0, dayOfYear, 20, 0, 'Europe/Paris').getTime();
      const endMs = new TZDate(2027, 0, dayOfYear, 23, 59, LOS_ANGELES).getTime();
      const values = buildValues({ preset: 'custom', customWindow: { startMs: nowMs, endMs } });

      const { validTo } = buildPassRequest(values, context, nowMs);

      const lastMinute = new Date(Date.parse(validTo) - 60_000);
      expect(lastMinute.toLocaleTimeString('sv-SE', { timeZone: LOS_ANGELES })).toBe('23:58:00');
    }),
    { seed: 2027 },
  );
});

test('"Today" on a phone in Paris ends at midnight in Los Angeles', () => {
  const nowMs = Date.parse('2027-01-11T01:30+01:00');

  const { validTo } = buildPassRequest(buildValues({ preset: 'today' }), context, nowMs);

  expect(Date.parse(validTo)).toBe(Date.parse('2027-01-11T00:00-08:00'));
});
