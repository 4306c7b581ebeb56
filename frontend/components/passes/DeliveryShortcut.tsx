import type { Schemas } from '@lintel/api-client';
import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useGrantedEntrances } from '../../hooks/useGrantedEntrances';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCreateDeliveryPass } from '../../queries/passes';
import { reportFailure } from '../../services/feedback';
import { playHaptic } from '../../services/haptics';
import { space, TOUCH_TARGET, useTheme, withOpacity } from '../../theme';
import { Button, Card, IconButton, IconTile, Row, Sheet, Text } from '../ui';
import { EntrancePicker } from './EntrancePicker';

export function DeliveryShortcut({
  membership,
}: {
  membership: Schemas['Membership'];
}): ReactElement | null {
  const { t } = useTranslation('passes');
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const entrances = useGrantedEntrances(membership).data ?? [];
  const isOffline = useIsOffline();
  const creation = useCreateDeliveryPass();
  const { getKey, resetKeys } = useIdempotencyKey();
  const [isChoosing, setIsChoosing] = useState(false);
  const [chosenIds, setChosenIds] = useState<string[]>();
  // Until the user has left and returned, another tap means the same delivery.
  useFocusEffect(resetKeys);

  const keypadIds = entrances.filter(({ hasKeypad }) => hasKeypad).map(({ id }) => id);
  const entranceIds = keypadIds.filter((id) => chosenIds?.includes(id) ?? true);
  // Stays mounted while offline, so that a retry after a lost response has the same key.
  if (isOffline || keypadIds.length === 0) return null;

  function createDeliveryPass(): void {
    if (entranceIds.length === 0) return setIsChoosing(true);
    const body = { membershipId: membership.id, label: t('delivery.label'), entranceIds };
    creation.mutate(
      { body, idempotencyKey: getKey(body) },
      {
        onSuccess: ({ id }) => {
          playHaptic('success');
          setIsChoosing(false);
          router.navigate(`/passes/${id}`);
        },
        onError: reportFailure,
      },
    );
  }

  return (
    <Card style={[styles.card, { borderColor: withOpacity(colors.accentText, 0.45) }]}>
      <View style={styles.action}>
        <Row
          title={t('delivery.prompt')}
          detail={t('delivery.hint')}
          accessibilityLabel={t('delivery.create')}
          leading={
            creation.isPending ? (
              <ActivityIndicator aria-hidden color={colors.accentText} style={styles.spinner} />
            ) : (
              !isLargeText && <IconTile icon="cube-outline" />
            )
          }
          isDisabled={creation.isPending}
          onPress={createDeliveryPass}
        />
      </View>
      {keypadIds.length > 1 && (
        <View style={styles.options}>
          <IconButton
            icon="options-outline"
            accessibilityLabel={t('delivery.options')}
            onPress={() => setIsChoosing(true)}
          />
        </View>
      )}
      <Sheet
        isVisible={isChoosing}
        title={t('delivery.action')}
        onClose={() => setIsChoosing(false)}
      >
        <Text color="textSecondary">{t('delivery.rule')}</Text>
        <EntrancePicker
          entrances={entrances}
          kind="pin"
          selectedIds={entranceIds}
          error={entranceIds.length === 0 ? t('validation.entranceRequired') : undefined}
          onChange={setChosenIds}
        />
        <Button
          label={t('form.submit.pin')}
          variant="solid"
          size="large"
          isDisabled={entranceIds.length === 0}
          isLoading={creation.isPending}
          onPress={createDeliveryPass}
          style={styles.submit}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    borderStyle: 'dashed',
    backgroundColor: 'transparent',
  },
  action: { flex: 1 },
  options: { paddingRight: space.md },
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  submit: { marginTop: space.sm },
});
