import { valibotResolver } from '@hookform/resolvers/valibot';
import type { Schemas } from '@lintel/api-client';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUpdateMe } from '../../queries/me';
import { reportSuccess } from '../../services/feedback';
import { Avatar, Button, Row, RowGroup, Sheet, TextField } from '../ui';
import { MAX_NAME_LENGTH, nameFormSchema } from './settingsSchemas';

const AVATAR_SIZE = 52;

export function ProfileCard({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const updateMe = useUpdateMe();
  const [isEditing, setIsEditing] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(nameFormSchema),
    values: { displayName: user.displayName },
  });
  const saveError = updateMe.error ? getErrorMessage(updateMe.error) : undefined;

  const saveName = handleSubmit((changes) =>
    updateMe.mutate(changes, {
      onSuccess: () => {
        setIsEditing(false);
        reportSuccess(t('name.saved'));
      },
    }),
  );

  return (
    <>
      <RowGroup>
        <Row
          title={user.displayName || t('name.add')}
          detail={user.email}
          accessibilityLabel={
            user.displayName
              ? `${t('name.edit', { name: user.displayName })}, ${user.email}`
              : undefined
          }
          leading={<Avatar name={user.displayName || user.email} size={AVATAR_SIZE} />}
          hasChevron
          isDisabled={isOffline}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      <Sheet
        isVisible={isEditing}
        title={t('name.title')}
        onClose={() => setIsEditing(false)}
        onHidden={updateMe.reset}
      >
        <Controller
          control={control}
          name="displayName"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <TextField
              ref={ref}
              label={t('name.label')}
              hint={t('name.hint')}
              value={value}
              onChangeText={onChange}
              error={fieldState.invalid ? t('name.required') : saveError}
              maxLength={MAX_NAME_LENGTH}
              icon="person-outline"
              autoFocus
              autoComplete="name"
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="done"
              onSubmitEditing={() => saveName()}
            />
          )}
        />
        <Button
          label={t('common:actions.save')}
          variant="solid"
          size="large"
          isLoading={updateMe.isPending}
          onPress={saveName}
        />
      </Sheet>
    </>
  );
}
