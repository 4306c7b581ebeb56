import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getServices } from '../../services/appServices';
import type { VideoViewProps } from '../../services/media/mediaEngine';

interface RemoteVideoProps extends VideoViewProps {
  isLive: boolean;
}

export const RemoteVideo = memo(function RemoteVideo({
  track,
  fit,
  isLive,
}: RemoteVideoProps): ReactElement {
  const { t } = useTranslation('call');
  const { VideoView } = getServices().mediaEngine;
  return (
    <View
      accessible
      role="img"
      aria-label={t('controls.video')}
      aria-hidden={!isLive}
      style={StyleSheet.absoluteFill}
    >
      <VideoView track={track} fit={fit} />
    </View>
  );
});
