import type { Schemas } from '@lintel/api-client';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { motion, radius, space } from '../../theme';
import { IconTile, Row, StatusPill, Text } from '../ui';
import { useEntrySummary } from './useEntrySummary';

interface HistoryRowProps {
  entry: Schemas['HistoryEntry'];
  onPress?: (entry: Schemas['HistoryEntry']) => void;
  /** For a list without day headings. */
  showsDate?: boolean;
  /** For a list that mixes properties. */
  showsPropertyName?: boolean;
  testID?: string;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  onPress,
  showsDate = false,
  showsPropertyName = false,
  testID = 'history-row',
}: HistoryRowProps): ReactElement {
  const { formatTime, formatDay } = useFormatters(entry.timezone);
  const { icon, origin, actor, result } = useEntrySummary(entry);
  const isStacked = useIsLargeText();
  const time = formatTime(entry.at);
  const lines = [
    `${origin} · ${actor}`,
    ...(showsPropertyName ? [entry.propertyName] : []),
    ...(showsDate ? [formatDay(entry.at)] : []),
  ];

  return (
    <Row
      title={entry.entranceName}
      detail={lines.join('\n')}
      accessibilityLabel={[entry.entranceName, ...lines, result.label, time].join(', ')}
      onPress={onPress && (() => onPress(entry))}
      testID={testID}
      leading={
        // The tile stays visible while the snapshot loads, and when it cannot.
        <View aria-hidden>
          <IconTile icon={icon} />
          {entry.snapshotUrl && (
            <Image
              source={{ uri: entry.snapshotUrl, cacheKey: entry.id }}
              cachePolicy="memory"
              accessibilityLabel=""
              transition={motion.transitionMs}
              style={styles.thumbnail}
            />
          )}
        </View>
      }
      trailing={
        <View style={[styles.outcome, isStacked && styles.stackedOutcome]}>
          <Text variant="detail" color="textSecondary" isTabular>
            {time}
          </Text>
          <StatusPill {...result} />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  thumbnail: { position: 'absolute', inset: 0, borderRadius: radius.button },
  outcome: { alignItems: 'flex-end', gap: 2 },
  stackedOutcome: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
});
