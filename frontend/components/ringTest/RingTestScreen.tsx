import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMembership } from '../../hooks/useCurrentMembership';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePermissions } from '../../hooks/usePermissions';
import { useMemberships } from '../../queries/memberships';
import { type RingTestResult, useRingTest } from '../../queries/ringTest';
import {
  Banner,
  Button,
  EmptyState,
  NavigationHeader,
  OfflineBanner,
  QueryState,
  Screen,
  SectionLabel,
  SkeletonRows,
} from '../ui';
import { Checklist } from './Checklist';
import { ResultCard, type RingTestStatus } from './ResultCard';
import { type DisplayedBlocker, useBlockerFix } from './useBlockerFix';

function getStatus(result: RingTestResult | undefined, isDndEnabled: boolean): RingTestStatus {
  if (!result) return { type: 'idle' };
  if (result.blocker === null) return { type: 'rang', delayMs: result.delayMs };
  const isScheduled = result.blocker === 'do_not_disturb' && !isDndEnabled;
  return { type: 'blocked', blocker: isScheduled ? 'do_not_disturb_schedule' : result.blocker };
}

function RingTest({ membership }: { membership: Schemas['Membership'] }): ReactElement {
  const { t } = useTranslation('ringTest');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { permissions } = usePermissions();
  const ringTest = useRingTest();
  const blockerFix = useBlockerFix(membership.dnd);

  const isBusy = ringTest.isPending || blockerFix.isPending;
  const error = blockerFix.error ?? ringTest.error;
  // Turning Do Not Disturb off updates the membership before the request has finished.
  const isDndEnabled =
    membership.dnd.enabled || (blockerFix.isPending && blockerFix.variables === 'do_not_disturb');
  const testStatus: RingTestStatus = ringTest.isPending
    ? { type: 'running' }
    : getStatus(ringTest.data, isDndEnabled);

  function startTest(): void {
    blockerFix.reset();
    ringTest.mutate(membership.id);
  }

  function fixBlocker(blocker: DisplayedBlocker): void {
    blockerFix.mutate(blocker, {
      onSuccess: (outcome) => (outcome === 'applied' ? startTest() : ringTest.reset()),
    });
  }

  const action =
    testStatus.type === 'blocked'
      ? {
          label: t(`blockers.${testStatus.blocker}.action`),
          onPress: () => fixBlocker(testStatus.blocker),
        }
      : { label: t(testStatus.type === 'rang' ? 'startAgain' : 'start'), onPress: startTest };

  return (
    <Screen
      header={<NavigationHeader title={t('title')} />}
      footer={
        <Button
          {...action}
          variant="solid"
          size="large"
          isLoading={isBusy}
          isDisabled={isOffline}
        />
      }
    >
      <OfflineBanner message={t('offline')} />
      {error && !isOffline && (
        <Banner tone="danger" icon="alert-circle-outline" title={getErrorMessage(error)} />
      )}
      <ResultCard testStatus={testStatus} />
      <SectionLabel>{t('checks.heading')}</SectionLabel>
      {permissions ? (
        <Checklist permissions={permissions} isDndEnabled={isDndEnabled} testStatus={testStatus} />
      ) : (
        <SkeletonRows rowCount={3} />
      )}
    </Screen>
  );
}

export function RingTestScreen(): ReactElement {
  const { t } = useTranslation('ringTest');
  const memberships = useMemberships();
  const membership = useCurrentMembership();
  if (membership) return <RingTest membership={membership} />;

  return (
    <Screen header={<NavigationHeader title={t('title')} />}>
      <QueryState query={memberships}>
        {() => (
          <EmptyState
            icon="business-outline"
            title={t('noProperty.title')}
            message={t('noProperty.message')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
