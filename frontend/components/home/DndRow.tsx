import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUpdateDnd } from '../../queries/dnd';
import { reportFailure } from '../../services/feedback';
import { IconTile, RowGroup, SwitchRow } from '../ui';

interface DndRowProps {
  dnd: Schemas['DndSetting'];
  timeZone: string;
}

export function DndRow({ dnd, timeZone }: DndRowProps): ReactElement {
  const { t } = useTranslation('home');
  const { formatTimeOfDay, timeZoneLabel } = useFormatters(timeZone);
  const isOffline = useIsOffline();
  const updateDnd = useUpdateDnd();

  function getDetail(): string {
    if (dnd.enabled) return t('dnd.on');
    if (!dnd.scheduleStart || !dnd.scheduleEnd) return t('dnd.off');
    const schedule = t('dnd.scheduled', {
      start: formatTimeOfDay(dnd.scheduleStart),
      end: formatTimeOfDay(dnd.scheduleEnd),
    });
    return timeZoneLabel ? `${schedule}, ${timeZoneLabel}` : schedule;
  }

  function setEnabled(enabled: boolean): void {
    updateDnd.mutate({ ...dnd, enabled }, { onError: reportFailure });
  }

  return (
    <RowGroup>
      <SwitchRow
        title={t('dnd.title')}
        detail={getDetail()}
        leading={
          <IconTile
            icon={dnd.enabled ? 'moon' : 'moon-outline'}
            tone={isOffline ? 'neutral' : 'accent'}
          />
        }
        value={dnd.enabled}
        isDisabled={isOffline}
        onValueChange={setEnabled}
      />
    </RowGroup>
  );
}
