import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../queries/auth';
import { useMe } from '../../queries/me';
import { useSessionStore } from '../../stores/session';
import { ReturnHome } from '../navigation/ReturnHome';
import { EmptyState, NavigationHeader, QueryState, Screen } from '../ui';
import { parseEmail } from './signInSchemas';

/** The target of the link in an invitation e-mail. */
export function InviteLinkScreen(): ReactElement {
  const isSignedIn = useSessionStore(({ status }) => status === 'signedIn');
  const email = parseEmail(useLocalSearchParams().email);

  if (!isSignedIn) return <Redirect href={{ pathname: '/welcome', params: { email } }} />;
  return email ? <AccountCheck invitedEmail={email} /> : <ReturnHome />;
}

function AccountCheck({ invitedEmail }: { invitedEmail: string }): ReactElement {
  const { t } = useTranslation('auth');
  const meQuery = useMe();
  const signOut = useSignOut();
  if (meQuery.data?.email === invitedEmail) return <ReturnHome />;

  return (
    <Screen header={<NavigationHeader leading="close" />}>
      <QueryState query={meQuery}>
        {({ email }) => (
          <EmptyState
            icon="swap-horizontal-outline"
            title={t('otherAccount.title')}
            message={t('otherAccount.message', { invitedEmail, email })}
            action={{
              label: t('otherAccount.switch'),
              isLoading: signOut.isPending,
              onPress: signOut.mutate,
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
