import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveMemberships } from '../../hooks/useActiveMemberships';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRequestDeletion } from '../../queries/account';
import { useMemberships } from '../../queries/memberships';
import {
  Banner,
  Button,
  Dialog,
  FieldError,
  NavigationHeader,
  OfflineBanner,
  QueryState,
  Row,
  Screen,
} from '../ui';
import { Section, SettingIcon } from './Section';

const CONSEQUENCES = [
  { key: 'access', icon: 'lock-closed-outline' },
  { key: 'passes', icon: 'ticket-outline' },
  { key: 'data', icon: 'person-remove-outline' },
] as const;

function HouseholdWarning(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { formatUnit } = useFormatters();
  const heldUnits = useActiveMemberships()
    .filter(({ role }) => role === 'holder')
    .map(({ property, unitName }) => `${formatUnit(unitName)} (${property.name})`);
  if (heldUnits.length === 0) return null;
  return (
    <Banner
      icon="people-outline"
      title={t('deletion.householdTitle')}
      message={t('deletion.householdMessage', { units: heldUnits.join(', ') })}
    />
  );
}

export function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  // Without the memberships, a holder could confirm without the warning about their household.
  const membershipsQuery = useMemberships();
  const deletion = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={<NavigationHeader title={t('deletion.title')} />}
      footer={
        membershipsQuery.data && (
          <Button
            label={t('deletion.title')}
            tone="danger"
            size="large"
            isDisabled={isOffline}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <QueryState query={membershipsQuery}>
        {() => (
          <>
            <OfflineBanner message={t('deletion.offline')} />
            <HouseholdWarning />
            <Section title={t('deletion.heading')}>
              {CONSEQUENCES.map(({ key, icon }) => (
                <Row
                  key={key}
                  title={t(`deletion.${key}.title`)}
                  detail={t(`deletion.${key}.detail`)}
                  leading={<SettingIcon icon={icon} tone="danger" />}
                />
              ))}
            </Section>
          </>
        )}
      </QueryState>
      <Dialog
        isVisible={isConfirming}
        isDestructive
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.keep')}
        isLoading={deletion.isPending}
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirming(false)}
        onHidden={deletion.reset}
      >
        <HouseholdWarning />
        {deletion.error && <FieldError message={getErrorMessage(deletion.error)} />}
      </Dialog>
    </Screen>
  );
}
