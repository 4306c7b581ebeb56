import { valibotResolver } from '@hookform/resolvers/valibot';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSetPassword } from '../../queries/account';
import { useMe } from '../../queries/me';
import { reportSuccess } from '../../services/feedback';
import { PasswordField } from '../auth/PasswordField';
import { Button, Row, Sheet, Text } from '../ui';
import { SettingIcon } from './Section';
import { newPasswordFormSchema, PASSWORD_LENGTH } from './settingsSchemas';

export function PasswordRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const title = t(useMe().data?.hasPassword ? 'password.change' : 'password.set');
  const setPassword = useSetPassword();
  const [isEditing, setIsEditing] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: valibotResolver(newPasswordFormSchema),
    defaultValues: { password: '' },
  });
  const saveError = setPassword.error ? getErrorMessage(setPassword.error) : undefined;

  const savePassword = handleSubmit(({ password }) =>
    setPassword.mutate(password, {
      onSuccess: () => {
        setIsEditing(false);
        reportSuccess(t('password.saved'));
      },
    }),
  );

  function clearForm(): void {
    reset();
    setPassword.reset();
  }

  return (
    <>
      <Row
        title={title}
        leading={<SettingIcon icon="key-outline" />}
        hasChevron
        isDisabled={isOffline}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isVisible={isEditing}
        title={title}
        onClose={() => setIsEditing(false)}
        onHidden={clearForm}
      >
        <Text color="textSecondary">{t('password.description')}</Text>
        <Controller
          control={control}
          name="password"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <PasswordField
              ref={ref}
              label={t('password.label')}
              hint={t('password.hint', PASSWORD_LENGTH)}
              value={value}
              onChangeText={onChange}
              error={fieldState.invalid ? t('password.invalidLength', PASSWORD_LENGTH) : saveError}
              autoFocus
              autoComplete="new-password"
              passwordRules={`minlength: ${PASSWORD_LENGTH.minLength};`}
              onSubmitEditing={() => savePassword()}
            />
          )}
        />
        <Button
          label={t('common:actions.save')}
          variant="solid"
          size="large"
          isLoading={setPassword.isPending}
          onPress={savePassword}
        />
      </Sheet>
    </>
  );
}
