import { createFormatters } from '../formatters';

const EVENING_IN_NEW_YORK = '2027-01-16T23:00:00Z';
const NEW_YORK = { language: 'en', uses24HourClock: null, timeZone: 'America/New_York' } as const;

afterEach(() => jest.useRealTimers());

test.each([
  ['en', 'Sat, Jan 16 · 6:00 PM'],
  ['es', 'sáb 16 ene · 18:00'],
  ['fr', 'sam. 16 janv. · 18:00'],
] as const)("formatDateTime uses the property's zone and the clock of %s", (language, expected) => {
  const { formatDateTime } = createFormatters({ ...NEW_YORK, language });

  expect(formatDateTime(EVENING_IN_NEW_YORK)).toBe(expected);
});

test("the phone's 24-hour setting overrides the language's clock", () => {
  const { formatTimeOfDay } = createFormatters({ ...NEW_YORK, uses24HourClock: true });

  expect(formatTimeOfDay('22:00')).toBe('22:00');
});

test("formatDay counts days in the property's zone", () => {
  jest.useFakeTimers({ now: new Date('2027-01-17T03:00:00Z') });

  expect(createFormatters(NEW_YORK).formatDay(EVENING_IN_NEW_YORK)).toBe('Today');
});

test("timeZoneLabel names a zone that differs from the phone's", () => {
  const { timeZoneLabel } = createFormatters({ ...NEW_YORK, timeZone: 'Australia/Lord_Howe' });

  expect(timeZoneLabel).toBe('Lord Howe time');
});

test("timeZoneLabel is null in the phone's zone", () => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  expect(createFormatters({ ...NEW_YORK, timeZone }).timeZoneLabel).toBeNull();
});
