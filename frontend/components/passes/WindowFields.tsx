import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { getFormWindow } from '../../services/passes/passForm';
import {
  MAX_DURATION_MS,
  MAX_LEAD_TIME_MS,
  moveWindowStart,
  type PassWindow,
  truncateToMinute,
} from '../../services/passes/passWindow';
import { Chip, DateTimeRow, FieldError, RowGroup, SectionLabel } from '../ui';
import { ChipGroup } from './ChipGroup';
import { TimeZoneNote } from './TimeZoneNote';
import type { PassFields } from './usePassForm';

const SINGLE_PRESETS = ['hour', 'today', 'week', 'custom'] as const;
const WEEKLY_PRESETS = ['month', 'quarter', 'custom'] as const;

interface WindowFieldsProps {
  fields: PassFields;
  timeZone: string;
}

export function WindowFields({ fields, timeZone }: WindowFieldsProps): ReactElement {
  const { t } = useTranslation('passes');
  const { values, updateValues, getError } = fields;
  const nowMs = useNow(millisecondsInMinute);
  const passWindow = getFormWindow(values, nowMs, timeZone);
  const error = getError('customWindow');

  function setWindow(customWindow: PassWindow): void {
    updateValues({ preset: 'custom', customWindow });
  }

  return (
    <>
      <SectionLabel>{t('form.when')}</SectionLabel>
      <ChipGroup role="radiogroup" aria-label={t('form.when')}>
        {(values.isWeekly ? WEEKLY_PRESETS : SINGLE_PRESETS).map((preset) => (
          <Chip
            key={preset}
            label={t(`form.presets.${preset}`)}
            isSelected={values.preset === preset}
            onPress={() => updateValues({ preset, customWindow: passWindow })}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        <DateTimeRow
          title={t('form.starts')}
          mode="datetime"
          timeZone={timeZone}
          value={new Date(passWindow.startMs)}
          minimumDate={new Date(Math.min(nowMs, passWindow.startMs))}
          maximumDate={new Date(nowMs + MAX_LEAD_TIME_MS)}
          onChange={(date) =>
            setWindow(moveWindowStart(passWindow, truncateToMinute(date.getTime()), timeZone))
          }
        />
        <DateTimeRow
          title={t('form.ends')}
          mode="datetime"
          timeZone={timeZone}
          value={new Date(passWindow.endMs)}
          minimumDate={new Date(passWindow.startMs)}
          maximumDate={new Date(passWindow.startMs + MAX_DURATION_MS)}
          onChange={(date) => setWindow({ ...passWindow, endMs: truncateToMinute(date.getTime()) })}
        />
      </RowGroup>
      {error && <FieldError message={error} />}
      <TimeZoneNote timeZone={timeZone} />
    </>
  );
}
