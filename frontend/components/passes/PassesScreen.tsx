import type { Schemas } from '@lintel/api-client';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveMemberships } from '../../hooks/useActiveMemberships';
import { useCurrentMembership } from '../../hooks/useCurrentMembership';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getPassesQuery } from '../../queries/passes';
import { space } from '../../theme';
import { Button, EmptyState, LargeHeader, OfflineBanner, Screen } from '../ui';
import { DeliveryShortcut } from './DeliveryShortcut';
import { PassList } from './PassList';
import { TimeZoneNote } from './TimeZoneNote';

export function PassesScreen(): ReactElement | null {
  const membership = useCurrentMembership();
  return membership ? <UnitPasses key={membership.id} membership={membership} /> : null;
}

function UnitPasses({ membership }: { membership: Schemas['Membership'] }): ReactElement {
  const { t } = useTranslation('passes');
  const query = useQuery(getPassesQuery(membership.id));
  const hasOtherProperties = useActiveMemberships().length > 1;
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const newPassAction = { isDisabled: isOffline, onPress: () => router.navigate('/passes/new') };

  const newButton = (
    <Button
      {...newPassAction}
      label={t('new')}
      accessibilityLabel={t('newLabel')}
      icon="add"
      variant="solid"
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <LargeHeader
          title={t('title')}
          subtitle={hasOtherProperties ? membership.property.name : undefined}
          action={!isLargeText && newButton}
        />
      }
    >
      <PassList
        query={query}
        header={
          <View style={styles.header}>
            <OfflineBanner message={t('offline')} />
            {isLargeText && newButton}
            <DeliveryShortcut membership={membership} />
            {Boolean(query.data?.length) && (
              <TimeZoneNote timeZone={membership.property.timezone} />
            )}
          </View>
        }
        emptyState={
          <EmptyState
            icon="ticket-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ ...newPassAction, label: t('empty.action') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
});
