import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, type ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useOverlayLayer } from './OverlayStack';
import { useBackPress } from './useBackPress';

interface OverlayProps {
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** Positions `children` in the area between the status bar and the keyboard. */
  style: ViewProps['style'];
  children: ReactNode;
}

/**
 * The modal layer of sheets and dialogs. It uses a portal instead of React Native's `Modal`, because iOS presents
 * one native modal at a time, and a sheet opens pickers, confirmations and other sheets.
 */
export function Overlay({ onDismiss, style, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);

  // A notification or link can open another screen above the one that owns this overlay.
  const [isScreenFocused, setIsScreenFocused] = useState(() => navigation?.isFocused() ?? true);
  useEffect(() => navigation?.addListener('focus', () => setIsScreenFocused(true)), [navigation]);
  useEffect(() => navigation?.addListener('blur', () => setIsScreenFocused(false)), [navigation]);

  const layerProps = useOverlayLayer(isScreenFocused);
  useBackPress(isScreenFocused, onDismiss);

  // A layout effect runs before the portal mounts `children`, so an `autoFocus` input among them keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        {...layerProps}
        onAccessibilityEscape={onDismiss}
        entering={FadeIn.duration(motion.durationMs)}
        exiting={FadeOut.duration(motion.durationMs)}
        style={[styles.overlay, !isScreenFocused && styles.hidden]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onDismiss()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[styles.content, { paddingTop: top + spacing.gap }, style]}
        >
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
          </NavigationContext>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  hidden: { display: 'none' },
  content: { flex: 1, pointerEvents: 'box-none' },
});
