import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { radius, space, useTheme } from '../../theme';
import { FieldError, Text } from '../ui';
import { CODE_LENGTH, extractCode } from './signInSchemas';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One real input lies over the digit cells, so that paste, autofill and screen readers work. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (error) return colors.danger;
    return isFocused && index === code.length ? colors.accentText : colors.border;
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <Text variant="title" isTabular>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('code.label')}
          value={code}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={scheme}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.md },
  cells: { flexDirection: 'row', gap: space.sm },
  cell: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1.5,
  },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
