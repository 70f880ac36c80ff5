import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  label: string;
  previousLabel: string;
  nextLabel: string;
  /** An arrow without its handler is disabled. */
  onPrevious?: () => void;
  onNext?: () => void;
  /** Makes the label a button, usually one that opens a picker. */
  onPress?: () => void;
  variant?: 'card' | 'floating';
  style?: ViewProps['style'];
}

/** Steps through dates or periods. */
export function Stepper(props: StepperProps): ReactElement {
  const { label, previousLabel, nextLabel, onPrevious, onNext, onPress, variant = 'card', style } = props;
  const { colors, shadows } = useTheme();
  const variantStyles = {
    card: { backgroundColor: colors.surface },
    floating: { backgroundColor: colors.floating, boxShadow: shadows.floating },
  };
  const labelText = (
    <Text variant="bodyStrong" align="center" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
      {label}
    </Text>
  );

  return (
    <View style={[styles.container, { borderColor: colors.border }, variantStyles[variant], style]}>
      <IconButton icon="chevron-back" label={previousLabel} disabled={!onPrevious} onPress={() => onPrevious?.()} />
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.label}>
          {labelText}
        </Touchable>
      ) : (
        <View style={styles.label}>{labelText}</View>
      )}
      <IconButton icon="chevron-forward" label={nextLabel} disabled={!onNext} onPress={() => onNext?.()} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', padding: 1, borderRadius: radii.button, borderWidth: 1 },
  label: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
