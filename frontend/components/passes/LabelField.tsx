import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  countLabelCharacters,
  MAX_LABEL_LENGTH,
  type PassFormValues,
} from '../../services/passes/passForm';
import { space } from '../../theme';
import { Text, TextField } from '../ui';

interface LabelFieldProps {
  control: Control<PassFormValues>;
  error?: string;
}

/** Has no `maxLength`, which counts UTF-16 units and would silently cut a pasted label. */
export function LabelField({ control, error }: LabelFieldProps): ReactElement {
  const { t } = useTranslation('passes');
  const { ref, value, onChange } = useController({ control, name: 'label' }).field;
  const characterCount = countLabelCharacters(value);
  return (
    <TextField
      ref={ref}
      label={t('form.label')}
      placeholder={t('form.labelPlaceholder')}
      value={value}
      onChangeText={onChange}
      error={error}
      autoFocus={value === ''}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <Text
          variant="detail"
          color={characterCount > MAX_LABEL_LENGTH ? 'danger' : 'textSecondary'}
          isTabular
          style={styles.counter}
        >
          {`${characterCount}/${MAX_LABEL_LENGTH}`}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  counter: { marginRight: space.md },
});
