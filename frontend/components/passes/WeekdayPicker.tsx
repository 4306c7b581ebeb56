import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { playHaptic } from '../../services/haptics';
import { formatWeekday } from '../../services/passes/passText';
import { ISO_WEEKDAYS } from '../../services/passes/weeklyWindow';
import { radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import { PressableScale, Text } from '../ui';
import { toggleItem } from './ChipGroup';

// Seven touch targets, with their hit slop, fill one row of a window this wide.
const MIN_WIDTH_FOR_ONE_ROW = 375;
const MAX_FONT_SCALE = 1.6;

interface WeekdayPickerProps {
  days: number[];
  onChange: (days: number[]) => void;
}

export function WeekdayPicker({ days, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation('passes');
  const { colors } = useTheme();
  const formatters = useFormatters();
  const hasTwoRows = useIsLargeText(MIN_WIDTH_FOR_ONE_ROW);

  return (
    <View role="group" aria-label={t('form.days')} style={styles.days}>
      {ISO_WEEKDAYS.map((day) => {
        const isSelected = days.includes(day);
        return (
          <PressableScale
            key={day}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatWeekday(day, 'wide', formatters)}
            hitSlop={space.xs / 2}
            onPress={() => {
              playHaptic('selection');
              onChange(toggleItem(days, day).sort());
            }}
            style={[
              styles.day,
              hasTwoRows ? styles.quarterWidth : styles.equalWidth,
              isSelected
                ? { backgroundColor: colors.accent, borderColor: colors.accent }
                : { borderColor: colors.border },
            ]}
          >
            <Text
              variant="detailStrong"
              color={isSelected ? 'onAccent' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.label}
            >
              {formatWeekday(day, 'short', formatters)}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingBottom: space.xs,
  },
  equalWidth: { flex: 1 },
  quarterWidth: { width: '23.5%' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  label: { textTransform: 'capitalize' },
});
