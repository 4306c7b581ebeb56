import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { LARGE_CONTROL_HEIGHT, radius, space, typography, useTheme } from '../../theme';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows the length of `value` over `maxLength`. */
  hasCounter?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  trailing,
  hasCounter = false,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentText : colors.border;

  return (
    <View style={styles.field}>
      <Text variant="detailStrong" color="textSecondary">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accentText}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.textPrimary }, style]}
        />
        {hasCounter && (
          <Text variant="detail" color="textSecondary" isTabular>
            {`${props.value?.length ?? 0}/${props.maxLength}`}
          </Text>
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error && <FieldError message={error} />}
      {hint && !error && (
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
    paddingHorizontal: space.lg,
  },
  // No lineHeight: iOS shifts the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: LARGE_CONTROL_HEIGHT - 2,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailing: { marginRight: -space.md },
});
