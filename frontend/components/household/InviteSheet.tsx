import { valibotResolver } from '@hookform/resolvers/valibot';
import { ApiError, type Schemas } from '@lintel/api-client';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { getLanguage } from '../../locales';
import { LANGUAGE_OPTIONS } from '../../locales/languageOptions';
import { useInviteMember } from '../../queries/household';
import { reportSuccess } from '../../services/feedback';
import { playHaptic } from '../../services/haptics';
import { EmailField } from '../auth/EmailField';
import { emailFormSchema } from '../auth/signInSchemas';
import { Banner, Button, SegmentedControl, Sheet, Text } from '../ui';

interface InviteSheetProps {
  isVisible: boolean;
  membershipId: string;
  isFull: boolean;
  onClose: () => void;
}

function LimitBanner({ isRejected }: { isRejected: boolean }): ReactElement {
  const { t } = useTranslation('household');
  const message = useErrorMessage()('household_full');
  const title = t(isRejected ? 'invite.notSent' : 'invite.full');
  useAnnouncement(`${title}. ${message}`);
  return (
    <Banner
      icon="people-outline"
      tone={isRejected ? 'danger' : 'warning'}
      title={title}
      message={message}
    />
  );
}

/** The typed address survives closing, so that the holder can make room and come back. */
export function InviteSheet({
  isVisible,
  membershipId,
  isFull,
  onClose,
}: InviteSheetProps): ReactElement {
  const { t } = useTranslation('household');
  const getErrorMessage = useErrorMessage();
  const invite = useInviteMember();
  const [selectedLanguage, setSelectedLanguage] = useState<Schemas['Language']>();
  const language = selectedLanguage ?? getLanguage();
  const { control, handleSubmit, reset, clearErrors } = useForm({
    resolver: valibotResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const isLimitError = invite.error instanceof ApiError && invite.error.code === 'household_full';

  const sendInvite = handleSubmit(({ email }) => {
    if (invite.isPending) return;
    invite.mutate(
      { membershipId, email, language },
      {
        onSuccess: () => {
          onClose();
          reset();
          reportSuccess(t('invite.sent', { email }));
        },
        onError: () => playHaptic('error'),
      },
    );
  });

  function clearFailure(): void {
    clearErrors();
    if (invite.isError) invite.reset();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('invite.title')}
      onClose={onClose}
      onHidden={clearFailure}
    >
      {isFull || isLimitError ? (
        <LimitBanner isRejected={isLimitError} />
      ) : (
        <Text color="textSecondary">{t('invite.description')}</Text>
      )}
      <EmailField
        control={control}
        label={t('invite.email')}
        error={invite.error && !isLimitError ? getErrorMessage(invite.error) : undefined}
        autoFocus={!isFull}
        // Autofill would offer the holder's own address.
        autoComplete="off"
        enterKeyHint="send"
        onChange={() => invite.isError && invite.reset()}
        onSubmitEditing={() => sendInvite()}
      />
      <Text variant="detailStrong" color="textSecondary">
        {t('invite.language')}
      </Text>
      <SegmentedControl
        accessibilityLabel={t('invite.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setSelectedLanguage}
      />
      <Text variant="detail" color="textSecondary">
        {t('invite.languageHint')}
      </Text>
      <Button
        label={t('invite.send')}
        variant="solid"
        size="large"
        isLoading={invite.isPending}
        onPress={sendInvite}
      />
    </Sheet>
  );
}
