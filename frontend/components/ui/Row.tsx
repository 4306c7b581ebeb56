import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useHasRoomForIcon, useIsLargeText } from '../../hooks/useIsLargeText';
import { LARGE_CONTROL_HEIGHT, space, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface RowProps {
  title: string;
  detail?: string;
  /** The current value of a setting, at the end of the row. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Keeps a switch or an icon at the end of the row at every text size. */
  isTrailingCompact?: boolean;
  onPress?: () => void;
  hasChevron?: boolean;
  tone?: 'danger';
  isDisabled?: boolean;
  /** Makes the row a radio button, with a check mark while true. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function Row({
  title,
  detail,
  value,
  leading,
  trailing,
  isTrailingCompact = false,
  onPress,
  hasChevron = false,
  tone,
  isDisabled = false,
  isSelected,
  accessibilityLabel,
  testID,
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsLargeText() && !isTrailingCompact;
  const hasRoomForIcon = useHasRoomForIcon();

  const accessory = (value || trailing) && (
    <View style={[styles.accessory, isStacked ? styles.stackedAccessory : !!value && styles.value]}>
      {value && (
        <Text
          variant="detailStrong"
          color={onPress && !isDisabled && !hasChevron ? 'accentText' : 'textSecondary'}
          align={isStacked ? 'left' : 'right'}
          style={styles.valueText}
        >
          {value}
        </Text>
      )}
      {trailing}
    </View>
  );

  const content = (
    <>
      {hasRoomForIcon && leading}
      <View style={styles.text}>
        <Text
          variant={leading || detail ? 'bodyStrong' : 'body'}
          color={isDisabled ? 'textSecondary' : (tone ?? 'textPrimary')}
        >
          {title}
        </Text>
        {detail && (
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        )}
        {isStacked && accessory}
      </View>
      {!isStacked && accessory}
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? colors.accentText : colors.textSecondary}
        />
      )}
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceRaised }]}
      testID={testID}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: LARGE_CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stackedAccessory: { flexWrap: 'wrap', marginTop: space.sm },
  value: { maxWidth: '66%' },
  valueText: { flexShrink: 1 },
});
