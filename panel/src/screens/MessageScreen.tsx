import { unwrapResponse } from '@lintel/api-client';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoCallOutline,
  IoCheckmark,
  IoCreateOutline,
  IoCubeOutline,
  IoTimeOutline,
} from 'react-icons/io5';

import { Button } from '../components/Button';
import { Keyboard } from '../components/Keyboard';
import { KIOSK_FIELD_PROPS } from '../components/kioskFieldProps';
import { Layout } from '../components/Layout';
import { StatusScreen } from '../components/StatusScreen';
import { Title } from '../components/Title';
import { formatFailure } from '../locales/formatting';
import { getFailureCode } from '../logic/errors';
import { usePanel } from '../panelContext';

const MAX_MESSAGE_LENGTH = 200;
const PRESETS = [
  { preset: 'delivery_left', Icon: IoCubeOutline },
  { preset: 'will_return', Icon: IoTimeOutline },
  { preset: 'please_call', Icon: IoCallOutline },
] as const;

type MessageBody = { preset: (typeof PRESETS)[number]['preset'] } | { text: string };

interface MessageScreenProps {
  callId: string;
  unit: string;
  onBack: () => void;
}

export function MessageScreen({ callId, unit, onBack }: MessageScreenProps): ReactNode {
  const { t } = useTranslation();
  const { session, endVisit } = usePanel();
  const [isTyping, setIsTyping] = useState(false);
  const [text, setText] = useState('');
  const params = { path: { id: callId } };
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (body: MessageBody) =>
      unwrapResponse(session.api.POST('/api/v1/panel/calls/{id}/message', { params, body })),
    networkMode: 'always',
    gcTime: 0,
  });
  const errorMessage = (
    <p className="field-error" role="alert">
      {error && formatFailure(t, getFailureCode(error))}
    </p>
  );

  if (isSuccess) {
    return (
      <StatusScreen
        icon={IoCheckmark}
        tone="success"
        title={t('message.sent')}
        message={t('message.sentHint')}
        actions={<Button label={t('actions.done')} onClick={endVisit} />}
      />
    );
  }

  if (isTyping) {
    return (
      <Layout className="split" onBack={() => setIsTyping(false)}>
        <div className="split-main">
          <h1>{t('message.title', { unit })}</h1>
          <textarea
            {...KIOSK_FIELD_PROPS}
            className="field message-field"
            aria-label={t('message.field')}
            placeholder={t('message.field')}
            maxLength={MAX_MESSAGE_LENGTH}
            value={text}
            onChange={(event) => setText(event.target.value)}
          />
          <div className="field-footer">
            {errorMessage}
            <p className="row-detail">{`${text.length}/${MAX_MESSAGE_LENGTH}`}</p>
          </div>
          <Button
            label={t('message.send')}
            variant="solid"
            isDisabled={!text.trim()}
            isLoading={isPending}
            onClick={() => mutate({ text: text.trim() })}
          />
        </div>
        <Keyboard mode="sentence" value={text} maxLength={MAX_MESSAGE_LENGTH} onChange={setText} />
      </Layout>
    );
  }

  return (
    <Layout className="centered" onBack={onBack}>
      <div className="centered-text">
        <Title>{t('message.title', { unit })}</Title>
        {errorMessage}
      </div>
      <fieldset className="presets" disabled={isPending}>
        {PRESETS.map(({ preset, Icon }) => (
          <button key={preset} type="button" className="card" onClick={() => mutate({ preset })}>
            <span className="icon-tile tone-accent" aria-hidden>
              <Icon />
            </span>
            {t(`message.presets.${preset}`)}
          </button>
        ))}
        <Button
          label={t('message.write')}
          icon={IoCreateOutline}
          onClick={() => setIsTyping(true)}
        />
      </fieldset>
    </Layout>
  );
}
