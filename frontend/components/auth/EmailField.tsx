import type { ReactElement } from 'react';
import { type Control, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../ui/TextField';

interface EmailFieldProps<Values extends { email: string }> extends TextFieldProps {
  control: Control<Values>;
}

export function EmailField<Values extends { email: string }>({
  control,
  error,
  ...props
}: EmailFieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'email' as Path<Values> });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? t('email.invalid') : error}
      icon="mail-outline"
      placeholder={t('email.placeholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
