import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { enableMicrophone } from '../../services/call/callActions';
import type { LiveCall } from '../../services/call/callTypes';
import type { CallAudioVideo } from '../../stores/call';
import { CallNotice } from './CallNotice';

interface MediaNoticeProps {
  call: LiveCall;
  audioVideo: CallAudioVideo;
}

export function MediaNotice({ call, audioVideo }: MediaNoticeProps): ReactElement | null {
  const { t } = useTranslation('call');
  const { status, microphone } = audioVideo;

  if (status === 'failed') {
    const message = t(call.hasCamera ? 'notices.videoFailed' : 'notices.voiceFailed');
    return <CallNotice tone="danger" icon="cloud-offline" message={message} />;
  }
  if (microphone === 'open' || microphone === 'closed') return null;

  const isDenied = microphone === 'denied';
  return (
    <CallNotice
      tone="warning"
      icon="mic-off"
      message={t(isDenied ? 'notices.microphoneDenied' : 'notices.microphoneUnavailable')}
      action={{
        label: t(isDenied ? 'notices.enableMicrophone' : 'notices.retryMicrophone'),
        onPress: () => void enableMicrophone(call.callId),
      }}
    />
  );
}
