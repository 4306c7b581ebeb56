import { valibotResolver } from '@hookform/resolvers/valibot';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRequestCode } from '../../queries/auth';
import { space } from '../../theme';
import { Button, Glow, Logo, Screen, Text } from '../ui';
import { EmailField } from './EmailField';
import { emailFormSchema } from './signInSchemas';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const { email: invitedEmail = '' } = useLocalSearchParams<{ email?: string }>();
  const isLargeText = useIsLargeText();
  const requestCode = useRequestCode();
  const { control, getValues, handleSubmit } = useForm({
    resolver: valibotResolver(emailFormSchema),
    values: { email: invitedEmail },
  });

  const submitEmail = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: () => router.push({ pathname: '/code', params: { email } }),
    }),
  );

  return (
    <Screen
      backdrop={<Glow centerY={32} spread={70} />}
      footer={
        <>
          <EmailField
            control={control}
            label={t('welcome.emailLabel')}
            error={requestCode.error ? getErrorMessage(requestCode.error) : undefined}
            enterKeyHint="send"
            onSubmitEditing={() => submitEmail()}
          />
          <Button
            label={t('welcome.sendCode')}
            variant="solid"
            size="large"
            isLoading={requestCode.isPending}
            onPress={submitEmail}
            style={styles.submit}
          />
          <Button
            label={t('welcome.usePassword')}
            variant="plain"
            onPress={() => router.push({ pathname: '/password', params: getValues() })}
          />
        </>
      }
    >
      <View style={styles.hero}>
        <Logo size={isLargeText ? 72 : 128} />
        <Text role="heading" variant="display" style={styles.wordmark}>
          Lintel
        </Text>
        <Text
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.tagline}
        >
          {t('welcome.tagline')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: space.xxl },
  wordmark: { fontSize: 40, lineHeight: 48, letterSpacing: -1.2, marginTop: space.xl },
  tagline: { fontSize: 17, lineHeight: 24, marginTop: space.sm },
  submit: { marginTop: space.xs },
});
