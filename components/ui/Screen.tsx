import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { useBottomInset } from './useBottomInset';
import { type RefreshProps, useRefreshControl } from './useRefreshControl';

interface ScreenProps extends RefreshProps {
  header?: ReactNode;
  /** Pinned below the header. It takes no space while it renders nothing. */
  banner?: ReactNode;
  /** Pinned above the keyboard, the tab bar or the home bar. */
  footer?: ReactNode;
  /** With `false`, `children` fill the screen without padding and do their own scrolling. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
  children?: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { header, banner, footer, scroll = true, scrollRef, children } = props;
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const footerPadding = Math.max(bottomInset + spacing.xs, spacing.lg);
  const refreshControl = useRefreshControl(props);

  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? spacing.gap - footerPadding : 0}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: header ? 0 : top }]}
    >
      {header}
      <View style={styles.banner}>
        {/* The gap after this empty view exists only when `banner` renders an element. */}
        <View />
        {banner}
      </View>
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { borderColor: colors.border, paddingBottom: footerPadding }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
  content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
