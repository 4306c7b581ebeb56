import type { Schemas } from '@lintel/api-client';

import { buildHistoryEntry } from './builders';
import { getTimestamp, HOUR_MS } from './time';

type HistoryEntry = Schemas['HistoryEntry'];

const ENTRY_INTERVAL_MS = 3.3 * HOUR_MS;

const SNAPSHOT_URL = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" viewBox="0 0 64 48">
    <rect width="64" height="48" fill="#4a5878"/><rect y="34" width="64" height="14" fill="#39435c"/>
    <circle cx="9" cy="10" r="3" fill="#ffd9a0"/><ellipse cx="32" cy="50" rx="18" ry="17" fill="#1f2430"/>
    <circle cx="32" cy="19" r="10.5" fill="#2b1d18"/><ellipse cx="32" cy="23" rx="8" ry="10" fill="#c98f6b"/>
  </svg>`,
)}`;

const NO_ACTOR = { actorId: null, actorName: null };
const ROBIN = { actorId: 'user-robin', actorName: 'Robin' };
const LOBBY = {
  entranceId: 'entrance-lobby',
  entranceName: 'Lobby door',
  entranceType: 'door',
} as const;
const CALL = { type: 'call', source: null, snapshotUrl: SNAPSHOT_URL } as const;

const ENTRY_VARIANTS: Partial<HistoryEntry>[] = [
  {
    ...CALL,
    ...LOBBY,
    result: 'answered',
    durationSeconds: 72,
    replies: [
      { id: 'reply-preset', preset: 'on_my_way', text: '' },
      { id: 'reply-text', preset: null, text: 'Fourth floor, on the left' },
    ],
  },
  { ...LOBBY, source: 'call' },
  {
    ...NO_ACTOR,
    type: 'pin',
    source: 'pin',
    result: 'denied',
    messageKey: 'pass_outside_hours',
    passId: 'pass-walker',
    passLabel: 'Dog walker',
  },
  { ...CALL, ...NO_ACTOR, result: 'missed', visitorMessage: { preset: 'delivery_left', text: '' } },
  { ...NO_ACTOR, type: 'pass', source: 'pass', passId: 'pass-parents', passLabel: 'Mom and Dad' },
  ROBIN,
  { result: 'timeout', messageKey: 'entrance_timeout' },
  { ...CALL, ...NO_ACTOR, result: 'declined', snapshotUrl: null },
];

/** Newest first, with IDs from `entry-0`. */
export function buildSampleHistory(entryCount: number): HistoryEntry[] {
  return Array.from({ length: entryCount }, (_, index) =>
    buildHistoryEntry({
      ...ENTRY_VARIANTS[index % ENTRY_VARIANTS.length],
      id: `entry-${index}`,
      at: getTimestamp(-index * ENTRY_INTERVAL_MS),
    }),
  );
}
