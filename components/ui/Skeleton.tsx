import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { RowGroup } from './RowGroup';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

const PULSE_DURATION_MS = 800;

export function Skeleton({ width = '100%', height, radius = radii.badge }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.9);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]} />
  );
}

interface SkeletonRowsProps {
  count?: number;
  /** `plain` is for the lists of drawers and sheets, which have no card. */
  variant?: 'card' | 'plain';
}

/** The first-load state of a list. */
export function SkeletonRows({ count = 5, variant = 'card' }: SkeletonRowsProps): ReactElement {
  const { t } = useTranslation('ui');
  const rows = Array.from({ length: count }, (_, index) => (
    <View key={index} style={styles.row}>
      <Skeleton width={40} height={40} radius={variant === 'card' ? radii.input : 20} />
      <View style={styles.lines}>
        <Skeleton width={index % 2 === 0 ? '62%' : '48%'} height={14} />
        <Skeleton width={index % 2 === 0 ? '40%' : '70%'} height={10} />
      </View>
    </View>
  ));
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {variant === 'card' ? <RowGroup>{rows}</RowGroup> : rows}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.gap },
  lines: { flex: 1, gap: spacing.sm },
});
