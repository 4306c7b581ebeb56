import { ApiError } from '@lintel/api-client';
import { getStringAsync } from 'expo-clipboard';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSignIn } from '../../queries/auth';
import { getErrorMessage } from '../../services/errorMessage';
import { playHaptic } from '../../services/haptics';
import { space } from '../../theme';
import { Button, NavigationHeader, Screen } from '../ui';
import { CodeField } from './CodeField';
import { StepHeading } from './StepHeading';
import { ResendButton } from './ResendButton';
import { CODE_LENGTH, extractCode } from './signInSchemas';

export function CodeScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeForm email={email} /> : <Redirect href="/welcome" />;
}

function CodeForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleFailure(error: Error): void {
    playHaptic('error');
    setErrorMessage(getErrorMessage(error));
    if (error instanceof ApiError && error.code === 'invalid_code') setCode('');
  }

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) return setErrorMessage(t('code.incomplete'));
    signIn.mutate({ email, code: submittedCode }, { onError: handleFailure });
  }

  function changeCode(nextCode: string): void {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractCode(await getStringAsync());
    if (pastedCode.length === CODE_LENGTH) changeCode(pastedCode);
    else setErrorMessage(t('code.clipboardEmpty'));
  }

  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <Button
          label={t('signIn')}
          variant="solid"
          size="large"
          isLoading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepHeading title={t('code.title')} message={t('code.message', { email })} />
      <CodeField code={code} error={errorMessage} onChange={changeCode} />
      <View style={styles.actions}>
        <Button
          label={t('code.paste')}
          icon="clipboard-outline"
          onPress={pasteCode}
          style={styles.paste}
        />
        <ResendButton email={email} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.xs,
  },
  paste: { flexGrow: 1 },
});
