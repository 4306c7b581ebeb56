import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWeekday } from '../../services/passes/passText';
import { getDefaultPreset } from '../../services/passes/passWindow';
import { ISO_WEEKDAYS, isOvernight } from '../../services/passes/weeklyWindow';
import { space } from '../../theme';
import { Chip, DateTimeRow, FieldError, SwitchRow, Text } from '../ui';
import { ChipGroup, toggleItem } from './ChipGroup';
import type { PassFields } from './usePassForm';
import { usePassText } from './usePassText';

interface WeeklyFieldsProps {
  fields: PassFields;
  timeZone: string;
}

export function WeeklyFields({ fields, timeZone }: WeeklyFieldsProps): ReactElement {
  const { t, formatters } = usePassText(timeZone);
  const { values, updateValues, getError } = fields;
  const { weekly, preset } = values;
  const error = getError('weekly');

  // A weekly pass offers longer presets than a plain one. They share only `week` and `custom`.
  function setIsWeekly(isWeekly: boolean): void {
    if (preset === 'custom' || preset === 'week') return updateValues({ isWeekly });
    updateValues({ isWeekly, preset: isWeekly ? 'month' : getDefaultPreset(Date.now(), timeZone) });
  }

  function updateWeekly(changes: Partial<Schemas['WeeklyWindow']>): void {
    updateValues({ weekly: { ...weekly, ...changes } });
  }

  // The picker edits an instant. A day in UTC has every time of day, unlike one with a clock change.
  const renderTimeRow = (name: 'startTime' | 'endTime', title: string): ReactElement => (
    <DateTimeRow
      title={title}
      mode="time"
      timeZone="UTC"
      value={new Date(`2000-01-01T${weekly[name]}:00Z`)}
      onChange={(date) => updateWeekly({ [name]: date.toISOString().slice(11, 16) })}
    />
  );

  return (
    <View>
      <SwitchRow title={t('form.weekly')} value={values.isWeekly} onValueChange={setIsWeekly} />
      {values.isWeekly && (
        <>
          <ChipGroup aria-label={t('form.days')} style={styles.inset}>
            {ISO_WEEKDAYS.map((day) => (
              <Chip
                key={day}
                role="checkbox"
                label={formatWeekday(day, 'abbreviated', formatters)}
                accessibilityLabel={formatWeekday(day, 'wide', formatters)}
                isSelected={weekly.days.includes(day)}
                onPress={() => updateWeekly({ days: toggleItem(weekly.days, day).sort() })}
              />
            ))}
          </ChipGroup>
          {renderTimeRow('startTime', t('form.dailyStart'))}
          {renderTimeRow('endTime', t('form.dailyEnd'))}
          {isOvernight(weekly) && (
            <Text variant="detail" color="textSecondary" style={styles.inset}>
              {t('form.overnight')}
            </Text>
          )}
          {error && (
            <View style={styles.inset}>
              <FieldError message={error} />
            </View>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: 14, paddingBottom: space.md },
});
