import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { acceptCall, hangUpCall } from '../../services/call/callActions';
import type { LiveCall } from '../../services/call/callTypes';
import { space } from '../../theme';
import { Button, Card, IconTile, Text } from '../ui';

interface WaitingCallCardProps {
  call: LiveCall;
  /** True when accepting `call` ends a conversation. */
  isBusy: boolean;
}

export function WaitingCallCard({ call, isBusy }: WaitingCallCardProps): ReactElement {
  const { t } = useTranslation('call');
  const heading = t('waiting.heading', { entrance: call.entranceName });
  useAnnouncement(heading);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon="notifications" />
        <View style={styles.text}>
          <Text variant="bodyStrong">{heading}</Text>
          <Text variant="detail" color="textSecondary">
            {call.propertyName}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('waiting.decline')}
          tone="danger"
          onPress={() => hangUpCall(call.callId)}
          style={styles.action}
        />
        <Button
          label={t(isBusy ? 'waiting.endAndAccept' : 'waiting.accept')}
          tone="success"
          onPress={() => acceptCall(call.callId)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
