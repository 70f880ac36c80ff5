import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable, useBackPress } from '@/components/ui';
import { motion, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const POSITIONS = ['collapsed', 'default', 'expanded'] as const;
const ANIMATION_CONFIG = { duration: motion.durationMs };

export type DrawerPosition = (typeof POSITIONS)[number];

export interface MapDrawerHandle {
  moveDrawer: (position: DrawerPosition) => void;
}

interface MapDrawerProps {
  ref?: Ref<MapDrawerHandle>;
  /** In points, or as a percentage of the area below `topInset`. Its identity must be stable between renders. */
  heights: Record<DrawerPosition, number | string>;
  topInset?: number;
  /** The last value of `onPositionChange`. Changing it does not move the drawer; `moveDrawer` does. */
  position: DrawerPosition;
  onPositionChange: (position: DrawerPosition) => void;
  children: ReactNode;
}

export function MapDrawer({
  ref,
  heights,
  topInset,
  position,
  onPositionChange,
  children,
}: MapDrawerProps): ReactElement {
  const { t } = useTranslation('map');
  const { colors, shadows } = useTheme();
  const isFocused = useIsFocused();
  const sheetRef = useRef<BottomSheet>(null);
  const [initialIndex] = useState(POSITIONS.indexOf(position));
  const snapPoints = useMemo(() => POSITIONS.map((name) => heights[name]), [heights]);

  const moveDrawer = useCallback(
    (target: DrawerPosition) => sheetRef.current?.snapToIndex(POSITIONS.indexOf(target)),
    [],
  );
  useImperativeHandle(ref, () => ({ moveDrawer }), [moveDrawer]);
  useBackPress(isFocused && position === 'expanded', () => moveDrawer('default'));

  return (
    <BottomSheet
      ref={sheetRef}
      index={initialIndex}
      snapPoints={snapPoints}
      topInset={topInset}
      enableDynamicSizing={false}
      animateOnMount={false}
      animationConfigs={ANIMATION_CONFIG}
      // The default makes the drawer one element for VoiceOver, which hides its rows.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // Leaves horizontal drags to the chips and the slider.
      activeOffsetY={[-8, 8]}
      failOffsetX={[-12, 12]}
      // Without animateOnMount the library leaves the sheet off screen if it measures the container before its handle.
      handleComponent={null}
      backgroundComponent={null}
      style={[
        styles.drawer,
        { backgroundColor: colors.background, borderColor: colors.border, boxShadow: shadows.floating },
      ]}
      onChange={(index) => index >= 0 && onPositionChange(POSITIONS[index])}
    >
      <Touchable
        aria-label={t('drawerHandle')}
        aria-expanded={position === 'expanded'}
        hitSlop={spacing.gap}
        style={styles.handle}
        onPress={() => moveDrawer(position === 'default' ? 'expanded' : 'default')}
      >
        <View style={[styles.handleBar, { backgroundColor: colors.border }]} />
      </Touchable>
      {children}
    </BottomSheet>
  );
}

/** The styles of a drawer's content. */
export const drawerStyles = StyleSheet.create({
  /** The part that stays visible while the drawer is collapsed. */
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm, gap: spacing.gap },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  stack: { gap: spacing.gap },
});

const styles = StyleSheet.create({
  drawer: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, borderTopWidth: 1 },
  handle: { height: spacing.xl, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 40, height: 4, borderRadius: 2 },
});
