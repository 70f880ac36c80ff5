import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { motion, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetPanelProps {
  onDismiss: () => void;
  title: string;
  subtitle?: string;
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode;
  /** With `false`, the sheet takes the full height and `children` do their own scrolling. Both forms have gutters. */
  scroll?: boolean;
  children?: ReactNode;
}

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 90;

/** A modal bottom sheet. `children` are mounted only while it is visible. */
export function Sheet({ visible, ...panelProps }: SheetPanelProps & { visible: boolean }): ReactElement | null {
  if (!visible) {
    return null;
  }
  return (
    <Overlay onDismiss={panelProps.onDismiss} style={styles.overlay}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({ onDismiss, title, subtitle, footer, scroll = true, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: motion.durationMs }));
  }, [offset]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
      // `onDismiss` may keep the sheet open, for example to confirm discarding an edit.
      offset.set(withTiming(0, { duration: motion.durationMs }));
    },
  });

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[
        styles.panel,
        !scroll && styles.fill,
        { backgroundColor: colors.background, borderColor: colors.border, paddingBottom: bottom },
        offsetStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <View style={styles.header}>
            <Text role="heading" variant="cardTitle" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="textSecondary" label={t('close')} onPress={onDismiss} />
          </View>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" style={styles.subtitle}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </GestureDetector>
      {scroll ? (
        <KeyboardAwareScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, styles.content]}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { alignSelf: 'center', width: 40, height: 5, marginTop: spacing.sm, borderRadius: 3 },
  header: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.sm, paddingLeft: spacing.gutter },
  title: { flex: 1, marginVertical: spacing.sm },
  subtitle: { marginTop: -spacing.gap, marginBottom: spacing.lg, marginHorizontal: spacing.gutter },
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
