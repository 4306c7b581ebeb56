import type { Schemas } from '@lintel/api-client';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRemoveMember } from '../../queries/household';
import { reportSuccess } from '../../services/feedback';
import { space, useTheme } from '../../theme';
import { KIND_ICONS } from '../passes/passAppearance';
import { Dialog, FieldError, Icon, Row, RowGroup, Text } from '../ui';

interface RemoveMemberDialogProps {
  isVisible: boolean;
  member: Schemas['HouseholdMember'];
  onClose: () => void;
}

export function RemoveMemberDialog({
  isVisible,
  member: { id, displayName: name, livePasses },
  onClose,
}: RemoveMemberDialogProps): ReactElement {
  const { t } = useTranslation('household');
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const removal = useRemoveMember();
  const [revokePasses, setRevokePasses] = useState(false);
  const count = livePasses.length;
  const passesTitle = t('remove.passes', { count });

  function removeMember(): void {
    removal.mutate(
      { id, revokePasses },
      {
        onSuccess: () => {
          onClose();
          reportSuccess(t('remove.done', { name }));
        },
      },
    );
  }

  function resetDialog(): void {
    removal.reset();
    setRevokePasses(false);
  }

  return (
    <Dialog
      isVisible={isVisible}
      isDestructive
      title={t('remove.title', { name })}
      message={t('remove.message')}
      confirmLabel={t(revokePasses ? 'remove.confirmAndRevoke' : 'remove.confirm')}
      isLoading={removal.isPending}
      onConfirm={removeMember}
      onCancel={onClose}
      onHidden={resetDialog}
    >
      {count > 0 && (
        <>
          <Text variant="bodyStrong">{passesTitle}</Text>
          {livePasses.map((pass) => (
            <View key={pass.id} style={styles.pass}>
              <Icon name={KIND_ICONS[pass.kind]} size={18} color={colors.accentText} />
              <Text style={styles.passLabel}>{pass.label}</Text>
            </View>
          ))}
          <RowGroup role="radiogroup" aria-label={passesTitle}>
            <Row
              title={t('remove.keep', { count })}
              isSelected={!revokePasses}
              onPress={() => setRevokePasses(false)}
            />
            <Row
              title={t('remove.revoke', { count })}
              isSelected={revokePasses}
              onPress={() => setRevokePasses(true)}
            />
          </RowGroup>
        </>
      )}
      {removal.error && <FieldError message={getErrorMessage(removal.error)} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  pass: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  passLabel: { flex: 1 },
});
