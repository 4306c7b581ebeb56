import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { History } from '../../hooks/useHistory';
import { useIsOffline } from '../../hooks/useIsOffline';
import { space, useTheme } from '../../theme';
import { Button, Text } from '../ui';

export function HistoryFooter({ history }: { history: History }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { colors } = useTheme();
  const isOffline = useIsOffline();

  function renderNote(note: string): ReactNode {
    return (
      <Text variant="detail" color="textSecondary" align="center">
        {note}
      </Text>
    );
  }

  function renderStatus(): ReactNode {
    if (!history.hasOlder) return renderNote(t('footer.end'));
    if (isOffline) return renderNote(t('footer.offline'));
    if (history.isLoadingOlder || !history.error) {
      return <ActivityIndicator aria-label={t('common:loading')} color={colors.textSecondary} />;
    }
    return (
      <>
        {renderNote(t('footer.failed'))}
        <Button label={t('common:actions.retry')} onPress={history.refetch} />
      </>
    );
  }

  return <View style={styles.footer}>{renderStatus()}</View>;
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: space.sm, paddingTop: space.sm },
});
