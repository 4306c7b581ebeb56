import type { Schemas } from '@lintel/api-client';
import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { queryClient } from '../../queries/queryClient';
import { getServices } from '../../services/appServices';
import { reportFailure } from '../../services/feedback';
import { advancePass, isLiveStatus, isShareable } from '../../services/passes/passStatus';
import { buildShareMessage } from '../../services/passes/passText';
import { useSessionStore } from '../../stores/session';
import { Button, NavigationHeader, OfflineBanner, Screen, Text } from '../ui';
import { PassActions } from './PassActions';
import { PassActivity } from './PassActivity';
import { PassCard } from './PassCard';
import { RevokeButton } from './RevokeButton';
import { TimeZoneNote } from './TimeZoneNote';
import { usePassText } from './usePassText';

interface PassDetailsProps {
  fetchedPass: Schemas['Pass'];
  refetchPass: () => Promise<unknown>;
}

export function PassDetails({ fetchedPass, refetchPass }: PassDetailsProps): ReactElement {
  const nowMs = useNow(millisecondsInMinute);
  const pass = advancePass(fetchedPass, nowMs);
  const context = usePassText(pass.timezone);
  const { t } = context;
  const isOffline = useIsOffline();
  const isOwnPass = useSessionStore(({ session }) => session?.userId === pass.createdBy);
  const isLive = isLiveStatus(pass.status);
  const notes = [
    !isOwnPass && pass.createdByName && t('detail.createdBy', { name: pass.createdByName }),
    isLive && pass.walletSaved && t('detail.walletSaved'),
  ].filter(Boolean);

  function renderFooter(): ReactNode {
    if (isShareable(pass)) {
      const { shareText } = getServices().sharing;
      return (
        <Button
          label={t('actions.share')}
          icon="share-outline"
          variant="solid"
          size="large"
          onPress={() => void shareText(buildShareMessage(pass, context)).catch(reportFailure)}
        />
      );
    }
    if (isLive || pass.isDelivery) return null;
    return (
      <Button
        label={t('detail.duplicate')}
        icon="refresh"
        variant="solid"
        size="large"
        isDisabled={isOffline}
        onPress={() => router.replace(`/passes/new?templateId=${pass.id}`)}
      />
    );
  }

  return (
    <Screen
      header={<NavigationHeader title={t(`detail.title.${pass.kind}`)} />}
      footer={renderFooter()}
      onRefresh={() =>
        Promise.all([refetchPass(), queryClient.invalidateQueries({ queryKey: ['history'] })])
      }
    >
      <OfflineBanner />
      <PassCard pass={pass} nowMs={nowMs} />
      <TimeZoneNote timeZone={pass.timezone} />
      {isShareable(pass) && <PassActions pass={pass} />}
      {notes.length > 0 && (
        <Text variant="detail" color="textSecondary" align="center">
          {notes.join(' · ')}
        </Text>
      )}
      <RevokeButton pass={pass} />
      <PassActivity passId={pass.id} />
    </Screen>
  );
}
