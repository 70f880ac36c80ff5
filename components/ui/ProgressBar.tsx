import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneFill, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. Other values are clamped. */
  progress: number;
  tone?: Tone;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ progress, tone = 'accent', label }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: getToneFill(colors, tone) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
