import type { Schemas } from '@lintel/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { radius, space, type Tone, useTheme } from '../../theme';
import { Banner, IconTile, Row, RowGroup, SectionLabel, StatusPill, Text } from '../ui';
import { EntrySnapshot } from './EntrySnapshot';
import { useEntrySummary } from './useEntrySummary';

function MessageBubble({ text, tone }: { text: string; tone: Tone }): ReactElement {
  const { background } = useTheme().tones[tone];
  return (
    <View style={[styles.bubble, { backgroundColor: background }]}>
      <Text selectable>{text}</Text>
    </View>
  );
}

export function EntryDetails({ entry }: { entry: Schemas['HistoryEntry'] }): ReactElement {
  const { t } = useTranslation(['history', 'call']);
  const getErrorMessage = useErrorMessage();
  const { formatDateTime, formatUnit, timeZoneLabel } = useFormatters(entry.timezone);
  const { icon, headline, actor, result } = useEntrySummary(entry);
  const { visitorMessage, replies, durationSeconds } = entry;
  const time = formatDateTime(entry.at);

  function formatDuration(totalSeconds: number): string {
    const minutes = Math.floor(totalSeconds / 60);
    const seconds = totalSeconds % 60;
    return minutes ? t('detail.minutes', { minutes, seconds }) : t('detail.seconds', { seconds });
  }

  function getActorTitle(): string | null {
    if (entry.type === 'call') return entry.result === 'answered' ? t('detail.answeredBy') : null;
    return t(entry.type === 'unlock' ? 'detail.member' : 'detail.guest');
  }
  const actorTitle = getActorTitle();

  return (
    <>
      {entry.snapshotUrl && <EntrySnapshot entryId={entry.id} url={entry.snapshotUrl} />}
      {entry.messageKey && (
        <Banner
          tone={result.tone}
          icon="alert-circle-outline"
          title={t(entry.result === 'timeout' ? 'detail.unconfirmed' : 'detail.refused')}
          message={getErrorMessage(entry.messageKey)}
        />
      )}
      {visitorMessage && (
        <>
          <SectionLabel>{t('detail.visitorMessage')}</SectionLabel>
          <MessageBubble
            tone="warning"
            text={
              visitorMessage.preset
                ? t(`visitorPresets.${visitorMessage.preset}`)
                : visitorMessage.text
            }
          />
        </>
      )}
      <RowGroup>
        <Row
          title={headline}
          leading={<IconTile icon={icon} />}
          trailing={<StatusPill {...result} />}
        />
        <Row title={t('detail.time')} value={timeZoneLabel ? `${time}\n${timeZoneLabel}` : time} />
        {actorTitle && <Row title={actorTitle} value={actor} />}
        {durationSeconds !== null && (
          <Row title={t('detail.duration')} value={formatDuration(durationSeconds)} />
        )}
        <Row
          title={t('detail.property')}
          value={`${entry.propertyName}\n${formatUnit(entry.unitName)}`}
        />
      </RowGroup>
      {replies.length > 0 && <SectionLabel>{t('detail.replies')}</SectionLabel>}
      {replies.map(({ id, preset, text }) => (
        <MessageBubble
          key={id}
          tone="accent"
          text={preset ? t(`call:reply.presets.${preset}`) : text}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.card,
    borderTopLeftRadius: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
