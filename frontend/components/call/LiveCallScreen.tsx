import { memo, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { silenceRingtone } from '../../services/call/callActions';
import type { LiveCall } from '../../services/call/callTypes';
import type { VideoViewProps } from '../../services/media/mediaEngine';
import type { CallAudioVideo } from '../../stores/call';
import { CallBackdrop } from './CallBackdrop';
import { CallNotice } from './CallNotice';
import { InCallScreen } from './InCallScreen';
import { IncomingScreen } from './IncomingScreen';
import { RemoteVideo } from './RemoteVideo';
import { ReplySheet } from './ReplySheet';
import { useSnapshot } from './useSnapshot';
import { WaitingCallCard } from './WaitingCallCard';

const SENT_REPLY_DURATION_MS = 10_000;

interface LiveCallScreenProps {
  call: LiveCall;
  audioVideo: CallAudioVideo;
  waitingCall: LiveCall | undefined;
}

export const LiveCallScreen = memo(function LiveCallScreen({
  call,
  audioVideo,
  waitingCall,
}: LiveCallScreenProps): ReactElement {
  const { t } = useTranslation('call');
  const snapshot = useSnapshot(call);
  const [fit, setFit] = useState<VideoViewProps['fit']>('cover');
  const [isReplying, setIsReplying] = useState(false);
  const [sentReply, setSentReply] = useState<string | null>(null);

  useEffect(() => {
    if (sentReply === null) return;
    const timer = setTimeout(() => setSentReply(null), SENT_REPLY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [sentReply]);

  const { videoTrack, status } = audioVideo;
  // The last frame is hidden while media is disconnected, since it could be mistaken for live video.
  const isVideoLive = call.phase === 'active' && status === 'connected' && videoTrack !== null;

  function openReplySheet(): void {
    silenceRingtone(call.callId);
    setIsReplying(true);
  }

  const notices = (
    <>
      {waitingCall && <WaitingCallCard call={waitingCall} isBusy={call.phase !== 'ringing'} />}
      {sentReply && (
        <CallNotice
          tone="success"
          icon="chatbubble"
          message={t('notices.replySent', { text: sentReply })}
        />
      )}
    </>
  );

  return (
    <>
      {/* Mounted under the backdrop during the ring, so that the first frame finds its view. */}
      {videoTrack && <RemoteVideo track={videoTrack} fit={fit} isLive={isVideoLive} />}
      {!isVideoLive && <CallBackdrop snapshotUrl={snapshot.url} />}
      {call.phase === 'ringing' ? (
        <IncomingScreen
          call={call}
          snapshot={snapshot}
          notices={notices}
          onReply={openReplySheet}
        />
      ) : (
        <InCallScreen
          call={call}
          audioVideo={audioVideo}
          snapshot={snapshot}
          videoFit={isVideoLive ? fit : null}
          notices={notices}
          onVideoFitChange={setFit}
          onReply={openReplySheet}
        />
      )}
      <ReplySheet
        callId={call.callId}
        isVisible={isReplying}
        onSent={setSentReply}
        onClose={() => setIsReplying(false)}
      />
    </>
  );
});
