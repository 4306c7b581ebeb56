import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Keyboard } from '../components/Keyboard';
import { KIOSK_FIELD_PROPS } from '../components/kioskFieldProps';
import { Layout } from '../components/Layout';
import { formatFailure } from '../locales/formatting';
import { getFailureCode } from '../logic/errors';
import { usePanel } from '../panelContext';

const CODE_LENGTH = 8;

export function PairingScreen({ isRevoked }: { isRevoked: boolean }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const pairing = useMutation({ mutationFn: usePanel().session.pairPanel, networkMode: 'always' });

  function changeCode(text: string): void {
    setCode(
      text
        .replace(/[^a-z0-9]/gi, '')
        .toUpperCase()
        .slice(0, CODE_LENGTH),
    );
    if (pairing.isError) pairing.reset();
  }

  return (
    <Layout className="split">
      <form
        className="split-main"
        onSubmit={(event) => {
          event.preventDefault();
          pairing.mutate(code);
        }}
      >
        <h1>{t('pairing.title')}</h1>
        <p className="hint">{t(isRevoked ? 'pairing.revoked' : 'pairing.message')}</p>
        <label className="section-label" htmlFor="code">
          {t('pairing.code')}
        </label>
        <input
          {...KIOSK_FIELD_PROPS}
          id="code"
          className="field code-field"
          value={code}
          aria-invalid={pairing.isError}
          aria-describedby="code-error"
          onChange={(event) => changeCode(event.target.value)}
        />
        <p id="code-error" className="field-error" role="alert">
          {pairing.isError && formatFailure(t, getFailureCode(pairing.error))}
        </p>
        <Button
          label={t('pairing.submit')}
          variant="solid"
          isDisabled={code.length < CODE_LENGTH}
          isLoading={pairing.isPending}
        />
      </form>
      <Keyboard mode="code" value={code} maxLength={CODE_LENGTH} onChange={changeCode} />
    </Layout>
  );
}
