import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../queries/auth';
import { useMe } from '../../queries/me';
import { useMemberships } from '../../queries/memberships';
import { reportFailure } from '../../services/feedback';
import { showToast } from '../../stores/toast';
import { Button, EmptyState, OfflineBanner, Screen } from '../ui';
import { BrandHeader } from './BrandHeader';

export function NoPropertyScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { data: user } = useMe();
  const { refetch, isRefetching } = useMemberships();
  const signOut = useSignOut();

  async function refetchMemberships(): Promise<void> {
    const { data, error } = await refetch();
    if (error) reportFailure(error);
    else if (data?.length === 0) showToast({ message: t('noProperty.unchanged'), tone: 'neutral' });
  }

  return (
    <Screen
      header={<BrandHeader />}
      onRefresh={refetch}
      footer={
        <Button
          label={t('signOut')}
          variant="plain"
          isLoading={signOut.isPending}
          onPress={signOut.mutate}
        />
      }
    >
      <OfflineBanner />
      <EmptyState
        icon="business-outline"
        title={t('noProperty.title')}
        message={user && t('noProperty.message', { email: user.email })}
        action={{
          label: t('noProperty.checkAgain'),
          isLoading: isRefetching,
          onPress: refetchMemberships,
        }}
      />
    </Screen>
  );
}
