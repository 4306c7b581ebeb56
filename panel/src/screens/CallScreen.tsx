import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCall, IoCheckmarkCircle, IoMic, IoMicOff } from 'react-icons/io5';
import { useStore } from 'zustand';

import { Button } from '../components/Button';
import { CameraPreview } from '../components/CameraPreview';
import { Layout } from '../components/Layout';
import { Notice } from '../components/Notice';
import { ReplyCard } from '../components/ReplyCard';
import { Title } from '../components/Title';
import { formatUnit } from '../locales/formatting';
import type { CallState } from '../logic/callController';
import { usePanel } from '../panelContext';

type CallInProgress = Extract<CallState, { phase: 'dialing' | 'live' }>;

function getStage(state: CallInProgress): 'calling' | 'connecting' | 'talking' {
  if (state.phase === 'dialing' || state.call.status === 'ringing') return 'calling';
  return state.media.isConnected ? 'talking' : 'connecting';
}

const MEDIA_TIMEOUT_MS = 8_000;

/** Returns true once `isActive` has been true for `timeoutMs` without interruption. */
function useHasTimedOut(isActive: boolean, timeoutMs: number): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setHasTimedOut(true), timeoutMs);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isActive, timeoutMs]);
  return hasTimedOut;
}

export function CallScreen({ state }: { state: CallInProgress }): ReactNode {
  const { t } = useTranslation();
  const { camera, visit, showScreen } = usePanel();
  const { stream } = useStore(camera.store);
  const { isDoorOpen } = useStore(visit);
  const stage = getStage(state);
  const reply = state.phase === 'live' ? state.call.reply : null;
  const hasMicrophoneFailed = state.phase === 'live' && state.media.hasMicrophoneFailed;
  const hasMediaFailed = useHasTimedOut(stage === 'connecting', MEDIA_TIMEOUT_MS);
  const VoiceIcon = stage === 'talking' ? IoMic : IoCall;

  return (
    <Layout className={`status call call-${stage}`}>
      <div className="status-body">
        <div className="call-summary">
          <div className="call-portrait">
            {stream ? (
              <CameraPreview stream={stream} label={t('call.selfView')} />
            ) : (
              <VoiceIcon role="img" aria-label={t('call.voiceOnly')} />
            )}
          </div>
          <div>
            <Title>{formatUnit(t, state.unit.name)}</Title>
            <p className="hint call-stage" role="status">
              {t(`call.${hasMicrophoneFailed && stage === 'talking' ? 'connected' : stage}`)}
            </p>
          </div>
        </div>
        {reply && <ReplyCard reply={reply} />}
        {isDoorOpen && (
          <Notice
            icon={IoCheckmarkCircle}
            tone="success"
            title={t('door.title')}
            message={t('door.message')}
          />
        )}
        {(hasMediaFailed || hasMicrophoneFailed) && !isDoorOpen && (
          <Notice
            icon={IoMicOff}
            tone="warning"
            title={t(hasMediaFailed ? 'call.noMedia' : 'call.noMicrophone')}
          />
        )}
      </div>
      <div className="actions">
        <Button
          label={t(stage === 'calling' ? 'call.cancel' : 'call.end')}
          icon={IoCall}
          variant="decline"
          onClick={() => showScreen('home')}
        />
      </div>
    </Layout>
  );
}
