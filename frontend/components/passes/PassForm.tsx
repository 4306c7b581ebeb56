import type { Schemas } from '@lintel/api-client';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCreatePass } from '../../queries/passes';
import { playHaptic } from '../../services/haptics';
import { buildPassRequest } from '../../services/passes/passForm';
import { Button, FieldError, OfflineBanner, RowGroup, Screen, SegmentedControl, Text } from '../ui';
import { DiscardGuard } from './DiscardGuard';
import { EntrancePicker } from './EntrancePicker';
import { LabelField } from './LabelField';
import { KIND_ICONS } from './passAppearance';
import { UseLimitField } from './UseLimitField';
import { usePassForm } from './usePassForm';
import { WeeklyFields } from './WeeklyFields';
import { WindowFields } from './WindowFields';

const KINDS = ['pass', 'pin'] as const;

interface PassFormProps {
  header: ReactElement;
  membership: Schemas['Membership'];
  entrances: Schemas['Entrance'][];
  template?: Schemas['Pass'];
}

export function PassForm({ header, membership, entrances, template }: PassFormProps): ReactElement {
  const { t } = useTranslation('passes');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const timeZone = membership.property.timezone;
  const context = { entrances, timeZone };
  const form = usePassForm(context, template);
  const { values, updateValues, getError } = form;
  const creation = useCreatePass();
  const { getKey } = useIdempotencyKey();
  const createdId = creation.data?.id;

  // An effect runs after the render that disables DiscardGuard, which would block the navigation.
  useEffect(() => {
    if (createdId) router.replace(`/passes/${createdId}`);
  }, [createdId]);

  function createPass(validValues: typeof values): void {
    const request = buildPassRequest(validValues, context, Date.now());
    creation.mutate(
      { body: { ...request, membershipId: membership.id }, idempotencyKey: getKey(validValues) },
      { onSettled: (pass) => playHaptic(pass ? 'success' : 'error') },
    );
  }

  const footer = (
    <>
      <OfflineBanner message={t('form.offline')} />
      {creation.error && !isOffline && <FieldError message={getErrorMessage(creation.error)} />}
      {form.isRejected && (
        <Text variant="detail" color="danger" align="center">
          {t('form.invalid')}
        </Text>
      )}
      <Button
        label={t(`form.submit.${values.kind}`)}
        variant="solid"
        size="large"
        isLoading={creation.isPending || creation.isSuccess}
        onPress={() => void form.handleSubmit(createPass, () => playHaptic('error'))()}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <SegmentedControl
        accessibilityLabel={t('form.kind')}
        options={KINDS.map((kind) => ({
          value: kind,
          label: t(`kinds.${kind}`),
          icon: KIND_ICONS[kind],
        }))}
        value={values.kind}
        onChange={(kind) => updateValues({ kind })}
      />
      <LabelField control={form.control} error={getError('label')} />
      <EntrancePicker
        entrances={entrances}
        kind={values.kind}
        selectedIds={values.entranceIds}
        error={getError('entranceIds')}
        onChange={(entranceIds) => updateValues({ entranceIds })}
      />
      <WindowFields fields={form} timeZone={timeZone} />
      <RowGroup>
        <WeeklyFields fields={form} timeZone={timeZone} />
        <UseLimitField fields={form} />
      </RowGroup>
      <DiscardGuard isEnabled={form.hasInput && !createdId} />
    </Screen>
  );
}
