import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCallOutline, IoChatbubbleEllipses, IoCloudOfflineOutline } from 'react-icons/io5';

import { Button } from '../components/Button';
import { StatusScreen } from '../components/StatusScreen';
import { formatFailure, formatUnit } from '../locales/formatting';
import type { CallState } from '../logic/callController';
import { usePanel } from '../panelContext';
import { MessageScreen } from './MessageScreen';

interface CallOutcomeScreenProps {
  state: Extract<CallState, { phase: 'finished' | 'failed' }>;
}

export function CallOutcomeScreen({ state }: CallOutcomeScreenProps): ReactNode {
  const { t } = useTranslation();
  const { calls, showScreen } = usePanel();
  const [isWritingMessage, setIsWritingMessage] = useState(false);
  const unit = formatUnit(t, state.unit.name);
  const restartCall = (): void => void calls.startCall(state.unit);
  const doneButton = <Button label={t('actions.done')} onClick={() => showScreen('home')} />;

  if (state.phase === 'failed') {
    return (
      <StatusScreen
        icon={state.failure === 'rate_limited' ? IoCallOutline : IoCloudOfflineOutline}
        tone="warning"
        title={t('outcomes.failed')}
        message={formatFailure(t, state.failure)}
        actions={
          <>
            <Button label={t('actions.retry')} variant="solid" onClick={restartCall} />
            {doneButton}
          </>
        }
      />
    );
  }

  const { id, status, reply, canLeaveMessage } = state.call;
  if (isWritingMessage) {
    return <MessageScreen callId={id} unit={unit} onBack={() => setIsWritingMessage(false)} />;
  }
  const outcome = status === 'unanswered' || status === 'unavailable' ? status : 'ended';
  // A resident who replied and then declined did answer the visitor.
  const textKey = reply ? 'ended' : outcome;
  return (
    <StatusScreen
      icon={IoCallOutline}
      tone={outcome === 'ended' ? 'accent' : 'warning'}
      title={t(`outcomes.${textKey}.title`)}
      message={reply ? unit : t(`outcomes.${textKey}.message`, { unit })}
      reply={reply}
      actions={
        <>
          {canLeaveMessage && (
            <Button
              label={t('call.leaveMessage')}
              icon={IoChatbubbleEllipses}
              variant="solid"
              onClick={() => setIsWritingMessage(true)}
            />
          )}
          {outcome !== 'unavailable' && <Button label={t('call.again')} onClick={restartCall} />}
          {doneButton}
        </>
      }
    />
  );
}
