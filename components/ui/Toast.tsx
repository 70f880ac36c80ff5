import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { Action } from './action';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { toneIcons } from './toneIcons';
import { Touchable } from './Touchable';

export interface ToastOptions {
  message: string;
  tone?: Tone;
  action?: Action;
}

export function Toast(props: ToastOptions & { onDismiss: () => void }): ReactElement {
  const { message, tone = 'success', action, onDismiss } = props;
  const { colors, shadows } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.container, { top: top + spacing.sm }]}>
      <Animated.View
        entering={FadeInUp.duration(motion.durationMs)}
        exiting={FadeOutUp.duration(motion.durationMs)}
        style={[
          styles.toast,
          { backgroundColor: colors.surface, borderColor: colors.border, boxShadow: shadows.floating },
        ]}
      >
        <Touchable role="alert" aria-label={message} onPress={onDismiss} style={styles.content}>
          <Icon name={toneIcons[tone]} size={24} color={tone} />
          <Text variant="label" style={styles.message}>
            {message}
          </Text>
        </Touchable>
        {action && (
          <Button
            variant="text"
            size="small"
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.button, borderWidth: 1 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 58, padding: spacing.gap },
  message: { flex: 1 },
});
