import type { Schemas } from '@lintel/api-client';
import * as v from 'valibot';

import { findWindowIssue, getDefaultPreset, type PassWindow, resolvePreset } from './passWindow';
import { findOpeningTime } from './weeklyWindow';

type Entrance = Schemas['Entrance'];
type PassKind = Schemas['PassKind'];

export const MAX_LABEL_LENGTH = 40;
const MAX_USE_LIMIT = 50;
const DEFAULT_WEEKLY_WINDOW = { days: [1, 2, 3, 4, 5], startTime: '09:00', endTime: '17:00' };

export interface PassFormContext {
  /** The entrances of the membership's grant. */
  entrances: Entrance[];
  timeZone: string;
}

/** Counts code points after trimming, as the server does. `String.length` counts an emoji twice. */
export function countLabelCharacters(label: string): number {
  return [...label.trim()].length;
}

export function supportsKind(entrance: Entrance, kind: PassKind): boolean {
  return kind === 'pin' ? entrance.hasKeypad : entrance.hasCamera;
}

function isValidUseLimit(text: string): boolean {
  return text === '' || (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_USE_LIMIT);
}

// Each message is a key of `validation` in the passes namespace.
const fieldsSchema = v.object({
  kind: v.picklist(['pass', 'pin']),
  label: v.pipe(
    v.string(),
    v.check((label) => countLabelCharacters(label) > 0, 'labelRequired'),
    v.check((label) => countLabelCharacters(label) <= MAX_LABEL_LENGTH, 'labelTooLong'),
  ),
  /** Keeps entrances that `kind` does not support, so that switching `kind` loses no choice. */
  entranceIds: v.array(v.string()),
  preset: v.picklist(['hour', 'today', 'week', 'month', 'quarter', 'custom']),
  /** Applies while `preset` is custom. A preset is resolved at the time of saving. */
  customWindow: v.object({ startMs: v.number(), endMs: v.number() }),
  isWeekly: v.boolean(),
  weekly: v.object({ days: v.array(v.number()), startTime: v.string(), endTime: v.string() }),
  maxUses: v.pipe(v.string(), v.trim(), v.check(isValidUseLimit, 'useLimitInvalid')),
});

export type PassFormValues = v.InferOutput<typeof fieldsSchema>;

export function getFormWindow(values: PassFormValues, nowMs: number, timeZone: string): PassWindow {
  const { preset, customWindow } = values;
  return preset === 'custom' ? customWindow : resolvePreset(preset, nowMs, timeZone);
}

function listUsableEntranceIds(values: PassFormValues, entrances: Entrance[]): string[] {
  return entrances
    .filter((entrance) => supportsKind(entrance, values.kind))
    .map(({ id }) => id)
    .filter((id) => values.entranceIds.includes(id));
}

function findWeeklyIssue(values: PassFormValues, nowMs: number, timeZone: string): string | null {
  const { isWeekly, weekly } = values;
  if (!isWeekly) return null;
  if (weekly.days.length === 0) return 'dayRequired';
  if (weekly.startTime === weekly.endTime) return 'equalTimes';
  const passWindow = getFormWindow(values, nowMs, timeZone);
  if (findWindowIssue(passWindow, nowMs)) return null;
  const remainingWindow = { ...passWindow, startMs: Math.max(passWindow.startMs, nowMs) };
  return findOpeningTime(remainingWindow, weekly, timeZone) === null ? 'noOccurrence' : null;
}

export function createPassFormSchema({
  entrances,
  timeZone,
}: PassFormContext): v.GenericSchema<PassFormValues> {
  return v.pipe(
    fieldsSchema,
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) return;
      const values = dataset.value;
      const nowMs = Date.now();
      const issues = {
        entranceIds:
          listUsableEntranceIds(values, entrances).length > 0 ? null : 'entranceRequired',
        customWindow: findWindowIssue(getFormWindow(values, nowMs, timeZone), nowMs),
        weekly: findWeeklyIssue(values, nowMs, timeZone),
      };
      for (const [key, message] of Object.entries(issues)) {
        const field = {
          type: 'unknown',
          origin: 'value',
          input: values,
          key,
          value: null,
        } as const;
        if (message) addIssue({ message, path: [field] });
      }
    }),
  );
}

/** With `template`, the form repeats that pass from now on. */
export function getDefaultValues(
  { entrances, timeZone }: PassFormContext,
  nowMs: number,
  template?: Schemas['Pass'],
): PassFormValues {
  const preset = template?.weekly ? 'month' : getDefaultPreset(nowMs, timeZone);
  return {
    kind: template?.kind ?? (entrances.some(({ hasCamera }) => hasCamera) ? 'pass' : 'pin'),
    label: template?.label ?? '',
    entranceIds: template?.entranceIds ?? entrances.map(({ id }) => id),
    preset,
    customWindow: resolvePreset(preset, nowMs, timeZone),
    isWeekly: Boolean(template?.weekly),
    weekly: template?.weekly ?? DEFAULT_WEEKLY_WINDOW,
    maxUses: template?.maxUses?.toString() ?? '',
  };
}

export function buildPassRequest(
  values: PassFormValues,
  { entrances, timeZone }: PassFormContext,
  nowMs: number,
): Omit<Schemas['NewPassRequest'], 'membershipId'> {
  const { startMs, endMs } = getFormWindow(values, nowMs, timeZone);
  return {
    kind: values.kind,
    label: values.label.trim(),
    entranceIds: listUsableEntranceIds(values, entrances),
    validFrom: new Date(startMs).toISOString(),
    validTo: new Date(endMs).toISOString(),
    maxUses: values.maxUses === '' ? null : Number(values.maxUses),
    weekly: values.isWeekly ? values.weekly : null,
  };
}
