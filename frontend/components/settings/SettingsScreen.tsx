import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveMemberships } from '../../hooks/useActiveMemberships';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMe } from '../../queries/me';
import { useMemberships } from '../../queries/memberships';
import {
  Banner,
  NavigationHeader,
  OfflineBanner,
  Row,
  RowGroup,
  Screen,
  SkeletonRows,
} from '../ui';
import { AppSection } from './AppSection';
import { CallsSection } from './CallsSection';
import { PanelNameSection } from './PanelNameSection';
import { PasswordRow } from './PasswordRow';
import { PermissionsSection } from './PermissionsSection';
import { ProfileCard } from './ProfileCard';
import { Section, SettingIcon } from './Section';
import { SignOutRow } from './SignOutRow';

/** A failed load replaces only this card, so that the language and sign-out stay reachable. */
function Profile(): ReactElement | null {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { data: user, error, refetch } = useMe();

  if (user) return <ProfileCard user={user} />;
  if (isOffline) return null;
  if (!error) return <SkeletonRows rowCount={1} />;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: refetch }}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const memberships = useActiveMemberships();
  const meQuery = useMe();
  const membershipsQuery = useMemberships();

  return (
    <Screen
      header={<NavigationHeader title={t('title')} />}
      onRefresh={() => Promise.all([meQuery.refetch(), membershipsQuery.refetch()])}
    >
      <OfflineBanner message={t('offline')} />
      <Profile />
      {memberships.length > 0 && <CallsSection memberships={memberships} />}
      <AppSection />
      {memberships.length > 0 && <PanelNameSection memberships={memberships} />}
      <PermissionsSection />
      <Section title={t('sections.account')}>
        <PasswordRow />
        <Row
          title={t('phones.title')}
          leading={<SettingIcon icon="phone-portrait-outline" />}
          hasChevron
          onPress={() => router.navigate('/settings/phones')}
        />
        <SignOutRow />
      </Section>
      <RowGroup>
        <Row
          title={t('deletion.title')}
          tone="danger"
          leading={<SettingIcon icon="trash-outline" tone="danger" />}
          hasChevron
          onPress={() => router.navigate('/settings/delete-data')}
        />
      </RowGroup>
    </Screen>
  );
}
