import fc from 'fast-check';

import { buildHistoryEntry } from '../../../dev/fake-server/builders';
import { extendFirstPage, groupByDay } from '../historyPages';

const PAGE_SIZE = 5;

function listIds(entryCount: number) {
  return Array.from({ length: entryCount }, (_, index) => String(entryCount - index));
}

function buildFirstPage(entryCount: number) {
  const ids = listIds(entryCount).slice(0, PAGE_SIZE);
  return {
    results: ids.map((id) => buildHistoryEntry({ id })),
    nextCursor: entryCount > PAGE_SIZE ? ids.at(-1)! : null,
  };
}

test('the first page and what follows its cursor are every entry once, after any arrivals', () => {
  const arrivalCounts = fc.array(fc.nat(2 * PAGE_SIZE), { maxLength: 8 });
  fc.assert(
    fc.property(fc.nat(3 * PAGE_SIZE), arrivalCounts, (initialCount, counts) => {
      let entryCount = initialCount;
      let page: Parameters<typeof extendFirstPage>[0] = buildFirstPage(entryCount);
      for (const count of counts) {
        entryCount += count;
        page = extendFirstPage(page, buildFirstPage(entryCount));
      }
      const olderIds = page.nextCursor ? listIds(Number(page.nextCursor) - 1) : [];
      expect([...page.results.map(({ id }) => id), ...olderIds]).toEqual(listIds(entryCount));
    }),
    { seed: 1 },
  );
});

test('the first page keeps its cursor while it overlaps the latest page', () => {
  const cachedPage = buildFirstPage(20);

  expect(extendFirstPage(cachedPage, buildFirstPage(22)).nextCursor).toBe(cachedPage.nextCursor);
});

test("an entry's day is the calendar day in its property's time zone", () => {
  const timeZones = ['America/Los_Angeles', 'Europe/Paris', 'Asia/Kolkata', 'Pacific/Auckland'];
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, fc.constantFrom(...timeZones), (instant, timezone) => {
      const [day] = groupByDay([buildHistoryEntry({ at: instant.toISOString(), timezone })]);
      expect(day?.date).toBe(instant.toLocaleDateString('sv-SE', { timeZone: timezone }));
    }),
    { seed: 1 },
  );
});

test('a day appears once when two time zones interleave', () => {
  const entries = [
    buildHistoryEntry({ at: '2027-01-10T07:00:00Z', timezone: 'America/Los_Angeles' }),
    buildHistoryEntry({ at: '2027-01-10T06:00:00Z', timezone: 'America/New_York' }),
    buildHistoryEntry({ at: '2027-01-10T05:30:00Z', timezone: 'America/Los_Angeles' }),
  ];

  expect(groupByDay(entries).map(({ date }) => date)).toEqual(['2027-01-10', '2027-01-09']);
});
