import type { ReactElement } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/constants/theme';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: ViewProps['style'] };

/** The base of every control: a `Pressable` with the app's pressed and disabled feedback. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        disabled === true && styles.disabled,
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  scaled: { transform: [{ scale: motion.pressScale }] },
  disabled: { opacity: 0.45 },
});
