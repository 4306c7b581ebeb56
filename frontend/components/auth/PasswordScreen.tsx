import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSignIn } from '../../queries/auth';
import { playHaptic } from '../../services/haptics';
import { Button, IconButton, NavigationHeader, Screen, TextField } from '../ui';
import { EmailField } from './EmailField';
import { Intro } from './Intro';
import { passwordFormSchema } from './signInSchemas';

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const signIn = useSignIn();
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(passwordFormSchema),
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
      <Intro title={t('password.title')} message={t('password.message')} />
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
          <TextField
            ref={ref}
            label={t('password.label')}
            value={value}
            onChangeText={onChange}
            error={fieldState.invalid ? t('password.required') : signInError}
            icon="key-outline"
            autoFocus={!!email}
            secureTextEntry={!isPasswordShown}
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={() => submitCredentials()}
            trailing={
              <IconButton
                variant="plain"
                icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
                accessibilityLabel={t(isPasswordShown ? 'password.hide' : 'password.show')}
                onPress={() => setIsPasswordShown(!isPasswordShown)}
              />
            }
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
