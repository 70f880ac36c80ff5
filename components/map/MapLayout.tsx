import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, type Ref, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/components/ui';
import { applyOpacity, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppMap } from './AppMap';
import { MapDrawer, type DrawerPosition, type MapDrawerHandle } from './MapDrawer';
import type { MapFocusProps } from './useMapCamera';

const COLLAPSED_DRAWER_HEIGHT = 88;
const FOOTER_HEIGHT = sizes.button + 2 * spacing.gap;

interface MapLayoutProps extends MapFocusProps {
  drawerRef?: Ref<MapDrawerHandle>;
  mapLabel: string;
  /** The label of the button that fits `focus` again. */
  fitLabel: string;
  /** The markers and lines of the map. */
  overlays: ReactNode;
  /** A row of floating controls. */
  topBar: ReactNode;
  /** The share of the area below `topBar` that the drawer covers in its default position. */
  drawerPercent: number;
  /** A row of buttons, pinned below the drawer. */
  footer?: ReactNode;
  /** The content of the drawer. A list must be one of `@gorhom/bottom-sheet`'s. */
  children: ReactNode;
}

/** A screen that consists of a map, floating controls and a drawer. The drawer works without the map. */
export function MapLayout({
  drawerRef,
  mapLabel,
  overlays,
  topBar,
  drawerPercent,
  footer,
  children,
  ...focusProps
}: MapLayoutProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const windowHeight = useWindowDimensions().height;
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const bottomInset = useBottomInset();
  const [measuredAreaHeight, setMeasuredAreaHeight] = useState<number>();
  const [topBarHeight, setTopBarHeight] = useState<number>(sizes.touchTarget);
  const [drawerPosition, setDrawerPosition] = useState<DrawerPosition>('default');
  // Heights in points would follow a resize one render after the drawer's own measurement, and move it twice.
  const drawerHeights = useMemo(
    () => ({ collapsed: COLLAPSED_DRAWER_HEIGHT, default: `${drawerPercent}%`, expanded: '100%' }),
    [drawerPercent],
  );

  // A hidden screen has a height of 0, at which the drawer would lose its position.
  const isHidden = measuredAreaHeight === 0;
  const areaHeight = measuredAreaHeight || windowHeight - bottomInset - (footer ? FOOTER_HEIGHT : 0);
  const mapTop = topInset + topBarHeight;
  const drawerTop = mapTop + spacing.gap;
  const defaultHeight = Math.round(((areaHeight - drawerTop) * drawerPercent) / 100);
  const mapBottom = drawerPosition === 'collapsed' ? COLLAPSED_DRAWER_HEIGHT : defaultHeight;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingBottom: bottomInset }]}>
      <View style={styles.area} onLayout={({ nativeEvent: { layout } }) => setMeasuredAreaHeight(layout.height)}>
        <AppMap
          {...focusProps}
          label={mapLabel}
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
          <MapDrawer
            ref={drawerRef}
            heights={drawerHeights}
            topInset={drawerTop}
            position={drawerPosition}
            onPositionChange={(position) => navigation.isFocused() && setDrawerPosition(position)}
          >
            {children}
          </MapDrawer>
        )}
        {footer === undefined && (
          <LinearGradient colors={[applyOpacity(colors.background, 0), colors.background]} style={styles.fade} />
        )}
      </View>
      {footer !== undefined && <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>}
    </View>
  );
}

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
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: spacing.gap, pointerEvents: 'none' },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap, borderTopWidth: StyleSheet.hairlineWidth },
});
