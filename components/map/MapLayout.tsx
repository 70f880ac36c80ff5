import BottomSheet from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable, useBottomInset } from '@/components/ui';
import { motion, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Coordinate } from '@/types/api.gen';

import { AppMap } from './AppMap';

const COLLAPSED_DRAWER_HEIGHT = 88;
const FOOTER_HEIGHT = sizes.button + 2 * spacing.gap;
const DRAWER_ANIMATION = { duration: motion.durationMs };
const DRAWER_INDEXES = { collapsed: 0, default: 1, expanded: 2 };

export interface MapLayoutHandle {
  moveDrawer: (position: keyof typeof DRAWER_INDEXES) => void;
}

interface MapLayoutProps {
  ref?: Ref<MapLayoutHandle>;
  mapLabel: string;
  focus: readonly Coordinate[];
  focusKey?: string;
  /** The label of the button that fits `focus` again. */
  fitLabel: string;
  /** The markers and lines of the map. */
  overlays: ReactNode;
  /** A row of floating controls. */
  topBar: ReactNode;
  /** The share of the window's height above the drawer in its default position. */
  mapFraction: number;
  /** Pinned below the drawer. */
  footer?: ReactNode;
  /** The content of the drawer. A list must be one of `@gorhom/bottom-sheet`'s. */
  children: ReactNode;
}

/** A screen that consists of a map, floating controls and a drawer. The drawer works without the map. */
export function MapLayout({
  ref,
  mapLabel,
  focus,
  focusKey,
  fitLabel,
  overlays,
  topBar,
  mapFraction,
  footer,
  children,
}: MapLayoutProps): ReactElement {
  const { t } = useTranslation('map');
  const { colors, shadows } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const bottomInset = useBottomInset();
  const navigation = useNavigation();
  const [measuredAreaHeight, setMeasuredAreaHeight] = useState<number>();
  const [topBarHeight, setTopBarHeight] = useState<number>(sizes.touchTarget);
  const [drawerIndex, setDrawerIndex] = useState(DRAWER_INDEXES.default);

  // A hidden screen has a height of 0, at which the drawer would lose its position.
  const isHidden = measuredAreaHeight === 0;
  const areaHeight = measuredAreaHeight || windowHeight - bottomInset - (footer ? FOOTER_HEIGHT : 0);
  const mapTop = topInset + topBarHeight;
  const defaultHeight = Math.max(2 * COLLAPSED_DRAWER_HEIGHT, Math.round(areaHeight - windowHeight * mapFraction));
  const expandedHeight = Math.max(defaultHeight + 1, areaHeight - mapTop - spacing.gap);
  const mapBottom = drawerIndex === DRAWER_INDEXES.collapsed ? COLLAPSED_DRAWER_HEIGHT : defaultHeight;
  const isDefault = drawerIndex === DRAWER_INDEXES.default;

  useImperativeHandle(ref, () => ({ moveDrawer: (position) => setDrawerIndex(DRAWER_INDEXES[position]) }), []);

  const renderHandle = useCallback(
    () => (
      <Touchable
        aria-label={t('drawerHandle')}
        hitSlop={spacing.gap}
        style={styles.handle}
        onPress={() => setDrawerIndex(isDefault ? DRAWER_INDEXES.expanded : DRAWER_INDEXES.default)}
      >
        <View style={[styles.handleBar, { backgroundColor: colors.border }]} />
      </Touchable>
    ),
    [t, colors, isDefault],
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingBottom: bottomInset }]}>
      <View style={styles.area} onLayout={({ nativeEvent: { layout } }) => setMeasuredAreaHeight(layout.height)}>
        <AppMap
          label={mapLabel}
          focus={focus}
          focusKey={focusKey}
          fitLabel={fitLabel}
          insets={{ top: mapTop, bottom: mapBottom }}
          style={StyleSheet.absoluteFill}
        >
          {overlays}
        </AppMap>
        <View
          style={[styles.topBar, { top: topInset }]}
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setTopBarHeight(layout.height)}
        >
          {topBar}
        </View>
        {!isHidden && (
          <BottomSheet
            index={drawerIndex}
            snapPoints={[COLLAPSED_DRAWER_HEIGHT, defaultHeight, expandedHeight]}
            enableDynamicSizing={false}
            animationConfigs={DRAWER_ANIMATION}
            // The default makes the drawer one element for VoiceOver, which hides its rows.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            // Leaves horizontal drags to the chips and the slider.
            activeOffsetY={[-8, 8]}
            failOffsetX={[-12, 12]}
            handleComponent={renderHandle}
            backgroundComponent={null}
            style={[
              styles.drawer,
              { backgroundColor: colors.background, borderColor: colors.border, boxShadow: shadows.floating },
            ]}
            onChange={(index) => index >= 0 && navigation.isFocused() && setDrawerIndex(index)}
          >
            {children}
          </BottomSheet>
        )}
      </View>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </View>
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
  fill: { flex: 1 },
  area: { flex: 1, overflow: 'hidden' },
  topBar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  drawer: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, borderTopWidth: 1 },
  handle: { height: spacing.xl, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 40, height: 4, borderRadius: 2 },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
});
