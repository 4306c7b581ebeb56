import type { Schemas } from '@lintel/api-client';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useRevokeSession, useSessions } from '../../queries/sessions';
import { reportSuccess } from '../../services/feedback';
import {
  Dialog,
  EmptyState,
  FieldError,
  IconButton,
  type IconName,
  IconTile,
  NavigationHeader,
  OfflineBanner,
  QueryState,
  Row,
  Screen,
} from '../ui';
import { Section } from './Section';

type Session = Schemas['Session'];

const PLATFORM_ICONS: Record<Session['platform'], IconName> = {
  ios: 'logo-apple',
  android: 'logo-android',
  '': 'phone-portrait-outline',
};

function PhoneList({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation('settings');
  const { formatPattern, formatDay, formatTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const revocation = useRevokeSession();
  const [selectedSession, setSelectedSession] = useState<Session | null>(null);
  const getName = (session?: Session): string => session?.deviceName || t('phones.unnamed');
  const selectedName = getName(useRetainedValue(selectedSession));
  const currentSession = sessions.find(({ isCurrent }) => isCurrent);
  const otherSessions = sessions.filter(({ isCurrent }) => !isCurrent);

  function revokeSelectedSession(): void {
    if (!selectedSession) return;
    revocation.mutate(selectedSession.id, {
      onSuccess: () => {
        setSelectedSession(null);
        reportSuccess(t('phones.done', { name: selectedName }));
      },
    });
  }

  return (
    <>
      <OfflineBanner />
      {currentSession && (
        <Section title={t('phones.current')}>
          <Row
            title={getName(currentSession)}
            detail={t('phones.signedIn', { date: formatPattern(currentSession.createdAt, 'PP') })}
            leading={<IconTile icon={PLATFORM_ICONS[currentSession.platform]} />}
          />
        </Section>
      )}
      {otherSessions.length === 0 ? (
        <EmptyState
          icon="phone-portrait-outline"
          title={t('phones.emptyTitle')}
          message={t('phones.emptyMessage')}
        />
      ) : (
        <Section title={t('phones.others')} hint={t('phones.hint')}>
          {otherSessions.map((session) => (
            <Row
              key={session.id}
              title={getName(session)}
              detail={t('phones.lastUsed', {
                day: formatDay(session.lastSeenAt),
                time: formatTime(session.lastSeenAt),
              })}
              leading={<IconTile icon={PLATFORM_ICONS[session.platform]} tone="neutral" />}
              isTrailingCompact
              trailing={
                <IconButton
                  icon="log-out-outline"
                  accessibilityLabel={t('phones.signOutNamed', { name: getName(session) })}
                  isDisabled={isOffline}
                  onPress={() => setSelectedSession(session)}
                />
              }
            />
          ))}
        </Section>
      )}
      <Dialog
        isVisible={selectedSession !== null}
        isDestructive
        title={t('phones.confirmTitle', { name: selectedName })}
        message={t('phones.confirmMessage')}
        confirmLabel={t('phones.confirm')}
        isLoading={revocation.isPending}
        onConfirm={revokeSelectedSession}
        onCancel={() => setSelectedSession(null)}
        onHidden={revocation.reset}
      >
        {revocation.error && <FieldError message={getErrorMessage(revocation.error)} />}
      </Dialog>
    </>
  );
}

export function PhonesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const query = useSessions();
  return (
    <Screen header={<NavigationHeader title={t('phones.title')} />} onRefresh={query.refetch}>
      <QueryState query={query}>{(sessions) => <PhoneList sessions={sessions} />}</QueryState>
    </Screen>
  );
}
