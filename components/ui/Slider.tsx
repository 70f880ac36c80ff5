import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface SliderProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Read by screen readers, followed by `valueText`. */
  label: string;
  valueText?: string;
}

export function Slider({ value, min, max, step, onChange, label, valueText }: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSlider
      aria-label={label}
      aria-valuemin={Math.round(min)}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      // Without it, iOS responds only to a drag that starts on the thumb.
      tapToSeek
      minimumTrackTintColor={colors.track}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
