import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { postReply, type Reply, type ReplyPreset } from '../../services/call/callApi';
import { playHaptic } from '../../services/haptics';
import { useTheme } from '../../theme';
import {
  Button,
  FieldError,
  type IconName,
  IconTile,
  Row,
  RowGroup,
  Sheet,
  Text,
  TextField,
} from '../ui';

const MAX_REPLY_LENGTH = 120;
const PRESETS: readonly { preset: ReplyPreset; icon: IconName }[] = [
  { preset: 'on_my_way', icon: 'walk-outline' },
  { preset: 'leave_at_door', icon: 'cube-outline' },
  { preset: 'come_back_later', icon: 'time-outline' },
];

interface ReplySheetProps {
  callId: string;
  isVisible: boolean;
  /** Receives the reply as the resident reads it. */
  onSent: (text: string) => void;
  onClose: () => void;
}

export function ReplySheet({ callId, isVisible, onSent, onClose }: ReplySheetProps): ReactElement {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const [draft, setDraft] = useState('');
  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: (reply: Reply) => postReply(callId, reply),
    onSuccess(_response, reply) {
      playHaptic('success');
      if ('text' in reply) setDraft('');
      onSent('text' in reply ? reply.text : t(`reply.presets.${reply.preset}`));
      onClose();
    },
  });
  const text = draft.trim();
  const pendingPreset = isPending && 'preset' in variables ? variables.preset : null;

  function sendReply(reply: Reply): void {
    if (!isPending) mutate(reply);
  }

  return (
    <Sheet isVisible={isVisible} isAboveCall title={t('reply.title')} onClose={onClose}>
      <Text variant="detail" color="textSecondary">
        {t('reply.description')}
      </Text>
      <RowGroup>
        {PRESETS.map(({ preset, icon }) => (
          <Row
            key={preset}
            title={t(`reply.presets.${preset}`)}
            leading={<IconTile icon={icon} />}
            trailing={preset === pendingPreset && <ActivityIndicator color={colors.accentText} />}
            onPress={() => sendReply({ preset })}
          />
        ))}
      </RowGroup>
      <TextField
        label={t('reply.textLabel')}
        value={draft}
        maxLength={MAX_REPLY_LENGTH}
        hasCounter
        returnKeyType="send"
        onChangeText={setDraft}
        onSubmitEditing={() => text && sendReply({ text })}
      />
      {error && <FieldError message={getErrorMessage(error)} />}
      <Button
        label={t('reply.send')}
        variant="solid"
        size="large"
        isDisabled={!text}
        isLoading={isPending && !pendingPreset}
        onPress={() => sendReply({ text })}
      />
    </Sheet>
  );
}
