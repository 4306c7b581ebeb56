import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDefaultPreset } from '../../services/passes/passWindow';
import { isOvernight } from '../../services/passes/weeklyWindow';
import { space } from '../../theme';
import { FieldError, SwitchRow, Text, TimeOfDayRow } from '../ui';
import type { PassFields } from './usePassForm';
import { WeekdayPicker } from './WeekdayPicker';

interface WeeklyFieldsProps {
  fields: PassFields;
  timeZone: string;
}

export function WeeklyFields({ fields, timeZone }: WeeklyFieldsProps): ReactElement {
  const { t } = useTranslation('passes');
  const { values, updateValues, getError } = fields;
  const { weekly, preset } = values;
  const error = getError('weekly');

  // A weekly pass offers longer presets than a plain one.
  function setIsWeekly(isWeekly: boolean): void {
    if (preset === 'custom') return updateValues({ isWeekly });
    updateValues({ isWeekly, preset: isWeekly ? 'month' : getDefaultPreset(Date.now(), timeZone) });
  }

  function updateWeekly(changes: Partial<Schemas['WeeklyWindow']>): void {
    updateValues({ weekly: { ...weekly, ...changes } });
  }

  const renderTimeRow = (name: 'startTime' | 'endTime', title: string): ReactElement => (
    <TimeOfDayRow
      title={title}
      value={weekly[name]}
      onChange={(time) => updateWeekly({ [name]: time })}
    />
  );

  return (
    <View>
      <SwitchRow title={t('form.weekly')} value={values.isWeekly} onValueChange={setIsWeekly} />
      {values.isWeekly && (
        <>
          <WeekdayPicker days={weekly.days} onChange={(days) => updateWeekly({ days })} />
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
