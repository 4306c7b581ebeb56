import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Chip, Row, TextField } from '../ui';
import { ChipGroup } from './ChipGroup';
import type { PassFields } from './usePassForm';

const COMMON_LIMITS = ['', '1', '2', '5'];

export function UseLimitField({ fields }: { fields: PassFields }): ReactElement {
  const { t } = useTranslation('passes');
  const { values, updateValues, getError } = fields;
  const [isExpanded, setIsExpanded] = useState(false);
  const error = getError('maxUses');

  return (
    <View>
      <Row
        title={t('form.useLimit')}
        value={values.maxUses || t('form.noLimit')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {(isExpanded || error) && (
        <View style={styles.editor}>
          <ChipGroup role="radiogroup" aria-label={t('form.useLimit')}>
            {COMMON_LIMITS.map((maxUses) => (
              <Chip
                key={maxUses}
                label={maxUses || t('form.noLimit')}
                isSelected={values.maxUses === maxUses}
                onPress={() => updateValues({ maxUses })}
              />
            ))}
          </ChipGroup>
          <TextField
            label={t('form.useCount')}
            hint={t('form.useCountHint')}
            placeholder={t('form.noLimit')}
            value={values.maxUses}
            onChangeText={(maxUses) => updateValues({ maxUses })}
            onFocus={() => setIsExpanded(true)}
            error={error}
            inputMode="numeric"
            enterKeyHint="done"
            maxLength={3}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.md, paddingHorizontal: 14, paddingBottom: space.lg },
});
