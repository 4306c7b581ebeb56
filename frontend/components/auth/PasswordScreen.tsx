import { valibotResolver } from '@hookform/resolvers/valibot';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSignIn } from '../../queries/auth';
import { playHaptic } from '../../services/haptics';
import { Button, NavigationHeader, Screen } from '../ui';
import { EmailField } from './EmailField';
import { StepHeading } from './StepHeading';
import { PasswordField } from './PasswordField';
import { passwordFormSchema } from './signInSchemas';

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const signIn = useSignIn();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(passwordFormSchema),
    defaultValues: { email, password: '' },
  });

  const submitCredentials = handleSubmit((credentials) =>
    signIn.mutate(credentials, { onError: () => playHaptic('error') }),
  );
  const signInError = signIn.error ? getErrorMessage(signIn.error) : undefined;

  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <Button
          label={t('signIn')}
          variant="solid"
          size="large"
          isLoading={signIn.isPending}
          onPress={submitCredentials}
        />
      }
    >
      <StepHeading title={t('password.title')} message={t('password.message')} />
      <EmailField
        control={control}
        label={t('email.label')}
        autoFocus={!email}
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <Controller
        control={control}
        name="password"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <PasswordField
            ref={ref}
            label={t('password.label')}
            value={value}
            onChangeText={onChange}
            error={fieldState.invalid ? t('password.required') : signInError}
            autoFocus={!!email}
            autoComplete="current-password"
            onSubmitEditing={() => submitCredentials()}
          />
        )}
      />
      <Button
        label={t('password.useCode')}
        variant="plain"
        onPress={() =>
          router.dismissTo({ pathname: '/welcome', params: { email: getValues('email') } })
        }
      />
    </Screen>
  );
}
