import { tzOffset } from '@date-fns/tz';
import type { Schemas } from '@lintel/api-client';

type HistoryEntry = Schemas['HistoryEntry'];
type HistoryPage = Schemas['HistoryPage'];

export interface HistoryDay {
  /** "YYYY-MM-DD" in each entry's own time zone. */
  date: string;
  entries: HistoryEntry[];
}

/**
 * Appends the entries that new ones pushed off `latestPage`, and keeps the cursor of `cachedPage`.
 * Returns `latestPage` when the two do not overlap, since joining them could leave a gap.
 */
export function extendFirstPage(cachedPage: HistoryPage, latestPage: HistoryPage): HistoryPage {
  const lastId = latestPage.results.at(-1)?.id;
  const overlapIndex = cachedPage.results.findIndex(({ id }) => id === lastId);
  if (overlapIndex === -1 || !latestPage.nextCursor) return latestPage;
  return {
    results: [...latestPage.results, ...cachedPage.results.slice(overlapIndex + 1)],
    nextCursor: cachedPage.nextCursor,
  };
}

function getLocalDate({ at, timezone }: HistoryEntry): string {
  const instant = new Date(at);
  const offsetMs = tzOffset(timezone, instant) * 60_000;
  return new Date(instant.getTime() + offsetMs).toISOString().slice(0, 10);
}

/** Newest day first. A day appears once, also when properties in two time zones interleave. */
export function groupByDay(entries: HistoryEntry[]): HistoryDay[] {
  const days = new Map<string, HistoryDay>();
  for (const entry of entries) {
    const date = getLocalDate(entry);
    const day = days.get(date) ?? { date, entries: [] };
    day.entries.push(entry);
    days.set(date, day);
  }
  return [...days.values()].sort((first, second) => (first.date < second.date ? 1 : -1));
}
