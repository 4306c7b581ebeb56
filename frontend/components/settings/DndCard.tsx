import type { Schemas } from '@lintel/api-client';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUpdateDnd } from '../../queries/dnd';
import { reportFailure } from '../../services/feedback';
import { FieldError, SwitchRow, TimeOfDayRow } from '../ui';
import { Section } from './Section';

/** Times of day as "HH:MM", in the property's time zone. */
interface Schedule {
  start: string;
  end: string;
}

const DEFAULT_SCHEDULE: Schedule = { start: '22:00', end: '07:00' };

export function DndCard({ membership }: { membership: Schemas['Membership'] }): ReactElement {
  const { t } = useTranslation('settings');
  const { dnd, property, unitName } = membership;
  const { formatTimeOfDay, formatUnit, timeZoneLabel } = useFormatters(property.timezone);
  const isOffline = useIsOffline();
  const updateDnd = useUpdateDnd();
  // A schedule with equal ends stays on screen for correction and is never sent.
  const [rejectedSchedule, setRejectedSchedule] = useState<Schedule | null>(null);
  const savedSchedule =
    dnd.scheduleStart && dnd.scheduleEnd
      ? { start: dnd.scheduleStart, end: dnd.scheduleEnd }
      : null;
  const schedule = rejectedSchedule ?? savedSchedule;

  function saveChanges(changes: Partial<Schemas['DndSetting']>): void {
    updateDnd.mutate({ ...dnd, ...changes }, { onError: reportFailure });
  }

  function changeSchedule(nextSchedule: Schedule | null): void {
    if (nextSchedule && nextSchedule.start === nextSchedule.end) {
      return setRejectedSchedule(nextSchedule);
    }
    setRejectedSchedule(null);
    saveChanges({
      scheduleStart: nextSchedule?.start ?? null,
      scheduleEnd: nextSchedule?.end ?? null,
    });
  }

  function describeSchedule({ start, end }: Schedule): string {
    const summary = t(start < end ? 'dnd.sameDay' : 'dnd.overnight', {
      start: formatTimeOfDay(start),
      end: formatTimeOfDay(end),
    });
    return timeZoneLabel ? `${summary} ${t('dnd.timeZone', { zone: timeZoneLabel })}` : summary;
  }

  return (
    <>
      <Section
        title={`${property.name} · ${formatUnit(unitName)}`}
        hint={savedSchedule && !rejectedSchedule ? describeSchedule(savedSchedule) : undefined}
      >
        <SwitchRow
          title={t('dnd.now')}
          detail={t('dnd.nowDetail')}
          value={dnd.enabled}
          isDisabled={isOffline}
          onValueChange={(enabled) => saveChanges({ enabled })}
        />
        <SwitchRow
          title={t('dnd.schedule')}
          detail={t('dnd.scheduleDetail')}
          value={schedule !== null}
          isDisabled={isOffline}
          onValueChange={(isScheduled) => changeSchedule(isScheduled ? DEFAULT_SCHEDULE : null)}
        />
        {schedule &&
          (['start', 'end'] as const).map((bound) => (
            <TimeOfDayRow
              key={bound}
              title={t(`dnd.${bound}`)}
              value={schedule[bound]}
              isDisabled={isOffline}
              onChange={(time) => changeSchedule({ ...schedule, [bound]: time })}
            />
          ))}
      </Section>
      {rejectedSchedule && <FieldError message={t('dnd.equalEnds')} />}
    </>
  );
}
