import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { MapInsets, MapViewHandle } from '@/services/map';
import type { Coordinate } from '@/types/api.gen';
import type { Bounds } from '@/utils/geo';
import { calculateZoom, expandBounds, type Size } from '@/utils/viewport';

import { MapUnavailableNotice } from './MapUnavailableNotice';
import { MapViewportContext } from './MapViewportContext';
import { useMapCamera, type MapFocusProps } from './useMapCamera';

const MIN_VISIBLE_HEIGHT = 60;
const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

interface AppMapProps extends MapFocusProps {
  label: string;
  /** Makes the camera follow `focus`. While the user looks elsewhere, a button with this label returns to it. */
  fitLabel?: string;
  insets?: MapInsets;
  isInteractive?: boolean;
  onLongPress?: (coordinate: Coordinate) => void;
  onBoundsChange?: (bounds: Bounds) => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function AppMap({
  label,
  focus,
  focusKey,
  fitLabel,
  insets = NO_INSETS,
  isInteractive = true,
  onLongPress,
  onBoundsChange,
  style,
  children,
}: AppMapProps): ReactElement {
  const { map } = useServices();
  const theme = useTheme();
  const windowSize = useWindowDimensions();
  const viewRef = useRef<MapViewHandle>(null);
  const [layoutSize, setLayoutSize] = useState<Size>();
  const [isLoaded, setIsLoaded] = useState(false);

  const { width, height: viewHeight } = layoutSize ?? windowSize;
  // Google Maps cannot fit bounds when its padding leaves no area, as happens in Android's split screen.
  const viewInsets = viewHeight - insets.top - insets.bottom >= MIN_VISIBLE_HEIGHT ? insets : NO_INSETS;
  const height = viewHeight - viewInsets.top - viewInsets.bottom;

  const camera = useMapCamera(viewRef, { focus, focusKey, followsFocus: fitLabel !== undefined, width, height });
  const { bounds, showCoordinates } = camera;
  const colors = useMemo(() => ({ ...theme.map, label: theme.colors.textSecondary }), [theme]);
  const viewport = useMemo(
    () => ({ bounds: expandBounds(bounds, 1), zoom: calculateZoom(bounds, width), showCoordinates }),
    [bounds, width, showCoordinates],
  );

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.container, !isInteractive && styles.static, { backgroundColor: colors.land }, style]}
      onTouchStart={camera.handleTouchStart}
      onTouchEnd={camera.handleTouchEnd}
      onTouchCancel={camera.handleTouchEnd}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports a size of 0.
        if (layout.width > 0 && layout.height > 0) setLayoutSize(layout);
      }}
    >
      <map.View
        ref={viewRef}
        initialBounds={camera.initialBounds}
        insets={viewInsets}
        colors={colors}
        isDark={theme.isDark}
        isInteractive={isInteractive}
        onReady={camera.handleReady}
        onLoad={() => setIsLoaded(true)}
        onBoundsChange={(newBounds) => {
          camera.handleBoundsChange(newBounds);
          onBoundsChange?.(newBounds);
        }}
        onLongPress={onLongPress}
      >
        <MapViewportContext value={viewport}>{children}</MapViewportContext>
      </map.View>
      {fitLabel !== undefined && camera.isOffFocus && (
        <IconButton
          variant="floating"
          icon="scan-outline"
          label={fitLabel}
          style={[styles.fitButton, { bottom: insets.bottom + spacing.gap }]}
          onPress={camera.showFocus}
        />
      )}
      {!isLoaded && <MapUnavailableNotice insets={insets} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  // Google Maps on iOS consumes drags even with its gestures disabled, which blocks the scroll view around it.
  static: { pointerEvents: 'none' },
  fitButton: { position: 'absolute', right: spacing.lg },
});
