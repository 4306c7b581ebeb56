import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import { RowGroup } from './RowGroup';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = space.sm,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.border }, PULSE]}
    />
  );
}

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation('common');
  return (
    <RowGroup accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={TOUCH_TARGET} height={TOUCH_TARGET} borderRadius={radius.button} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '55%' : '70%'} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  lines: { flex: 1, gap: space.sm },
});
