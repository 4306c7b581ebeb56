import type { Schemas } from '@lintel/api-client';

import { findOpeningTime } from './weeklyWindow';

type Pass = Schemas['Pass'];
type PassStatus = Pass['status'];

export interface PassSection {
  name: 'active' | 'scheduled' | 'past';
  passes: Pass[];
}

export type ShareablePass = Pass & { code: string; guestUrl: string };

export function isLiveStatus(status: PassStatus): boolean {
  return status === 'active' || status === 'scheduled';
}

export function isShareable(pass: Pass): pass is ShareablePass {
  return isLiveStatus(pass.status) && pass.code !== null && pass.guestUrl !== null;
}

/** Advances the server's status to `nowMs`. A phone whose clock is slow never moves it back. */
export function getPassStatus(pass: Pass, nowMs: number): PassStatus {
  if (!isLiveStatus(pass.status)) return pass.status;
  if (nowMs >= Date.parse(pass.validTo)) return 'expired';
  return nowMs >= Date.parse(pass.validFrom) ? 'active' : pass.status;
}

export function advancePass(pass: Pass, nowMs: number): Pass {
  const status = getPassStatus(pass, nowMs);
  return status === pass.status ? pass : { ...pass, status };
}

/** Returns when a weekly pass next opens. Null while it is open, and for any other pass. */
export function findNextOpening(pass: Pass, nowMs: number): number | null {
  if (!pass.weekly || !isLiveStatus(pass.status)) return null;
  const startMs = Math.max(nowMs, Date.parse(pass.validFrom));
  const passWindow = { startMs, endMs: Date.parse(pass.validTo) };
  const opensAtMs = findOpeningTime(passWindow, pass.weekly, pass.timezone);
  return opensAtMs !== null && opensAtMs > nowMs ? opensAtMs : null;
}

/** Returns the non-empty sections. Scheduled passes are soonest first, the others newest first. */
export function groupPasses(passes: Pass[], nowMs: number): PassSection[] {
  const newestFirst = passes
    .map((pass) => advancePass(pass, nowMs))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  const scheduledPasses = newestFirst
    .filter(({ status }) => status === 'scheduled')
    .sort((first, second) => Date.parse(first.validFrom) - Date.parse(second.validFrom));
  const sections: PassSection[] = [
    { name: 'active', passes: newestFirst.filter(({ status }) => status === 'active') },
    { name: 'scheduled', passes: scheduledPasses },
    { name: 'past', passes: newestFirst.filter(({ status }) => !isLiveStatus(status)) },
  ];
  return sections.filter((section) => section.passes.length > 0);
}
