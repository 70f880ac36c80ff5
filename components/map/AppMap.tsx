import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCompany } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { MapInsets, MapViewHandle } from '@/services/map';
import type { Coordinate } from '@/types/api.gen';
import type { Bounds } from '@/utils/geo';
import { areBoundsSimilar, calculateFocusBounds, calculateZoom, expandBounds, type Size } from '@/utils/viewport';

import { MapUnavailableNotice } from './MapUnavailableNotice';
import { MapViewportContext, type MapViewport } from './MapViewportContext';

const CITY_ZOOM = 12.5;
const STREET_ZOOM = 16;
const CAMERA_DURATION_MS = 300;
const MIN_VISIBLE_LENGTH = 60;
const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

export type AppMapHandle = Pick<MapViewport, 'showCoordinates'>;

interface AppMapProps {
  ref?: Ref<AppMapHandle>;
  label: string;
  /** The coordinates to fit when the first ones arrive. While it is empty, the map shows the company's city. */
  focus: readonly Coordinate[];
  /** The map fits `focus` again when this value changes. Otherwise the camera stays where the user left it. */
  focusKey?: string | number;
  /** Adds a button with this label that fits `focus`. It appears while the camera shows something else. */
  fitLabel?: string;
  insets?: MapInsets;
  isInteractive?: boolean;
  onPress?: () => void;
  onLongPress?: (coordinate: Coordinate) => void;
  onBoundsChange?: (bounds: Bounds) => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function AppMap({
  ref,
  label,
  focus,
  focusKey,
  fitLabel,
  insets = NO_INSETS,
  isInteractive = true,
  onPress,
  onLongPress,
  onBoundsChange,
  style,
  children,
}: AppMapProps): ReactElement {
  const { map } = useServices();
  const { mapCenter } = useCompany();
  const theme = useTheme();
  const windowSize = useWindowDimensions();
  const viewRef = useRef<MapViewHandle>(null);
  /** The arguments of the latest fit, until the user touches the map. */
  const lastFitRef = useRef<Parameters<AppMapHandle['showCoordinates']>>(undefined);
  const hasFittedRef = useRef(false);
  const [layoutSize, setLayoutSize] = useState<Size>();
  const [isReady, setIsReady] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);

  const size = layoutSize ?? windowSize;
  const width = Math.max(MIN_VISIBLE_LENGTH, size.width);
  const height = Math.max(MIN_VISIBLE_LENGTH, size.height - insets.top - insets.bottom);
  const hasFocus = focus.length > 0;

  // The view is not measured yet. Wide bounds give nearly the final zoom in a card and on a full screen.
  const [initialBounds] = useState(() =>
    calculateFocusBounds(
      hasFocus ? focus : [mapCenter],
      { width, height: width / 2 },
      hasFocus ? STREET_ZOOM : CITY_ZOOM,
    ),
  );
  const [bounds, setBounds] = useState(initialBounds);

  const showCoordinates = useCallback(
    (coordinates: readonly Coordinate[], maxZoom = STREET_ZOOM) => {
      if (coordinates.length === 0) return;
      lastFitRef.current = [coordinates, maxZoom];
      const focusBounds = calculateFocusBounds(coordinates, { width, height }, maxZoom);
      viewRef.current?.fitBounds(focusBounds, hasFittedRef.current ? CAMERA_DURATION_MS : 0);
      hasFittedRef.current = true;
    },
    [width, height],
  );
  useImperativeHandle(ref, () => ({ showCoordinates }), [showCoordinates]);

  // A new size or inset invalidates the latest fit, and cancels its animation.
  useEffect(() => {
    if (lastFitRef.current) showCoordinates(...lastFitRef.current);
  }, [showCoordinates]);

  const showFocus = useEffectEvent(() => (hasFocus ? showCoordinates(focus) : showCoordinates([mapCenter], CITY_ZOOM)));
  useEffect(() => {
    if (isReady) showFocus();
  }, [isReady, hasFocus, focusKey]);

  const isOffFocus = useMemo(
    () => hasFocus && !areBoundsSimilar(bounds, calculateFocusBounds(focus, { width, height }, STREET_ZOOM)),
    [hasFocus, bounds, focus, width, height],
  );
  const colors = useMemo(() => ({ ...theme.map, label: theme.colors.textSecondary }), [theme]);
  const viewport = useMemo(
    () => ({ bounds: expandBounds(bounds, 1), zoom: calculateZoom(bounds, width), showCoordinates }),
    [bounds, width, showCoordinates],
  );

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.container, { backgroundColor: colors.land }, style]}
      onTouchStart={() => (lastFitRef.current = undefined)}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports a size of 0.
        if (layout.width > 0) setLayoutSize(layout);
      }}
    >
      <map.View
        ref={viewRef}
        initialBounds={initialBounds}
        insets={insets}
        colors={colors}
        isDark={theme.isDark}
        isInteractive={isInteractive}
        onReady={() => setIsReady(true)}
        onLoad={() => setIsLoaded(true)}
        onBoundsChange={(newBounds) => {
          setBounds(newBounds);
          onBoundsChange?.(newBounds);
        }}
        onPress={onPress}
        onLongPress={onLongPress}
      >
        <MapViewportContext value={viewport}>{children}</MapViewportContext>
      </map.View>
      {fitLabel !== undefined && isOffFocus && (
        <IconButton
          variant="floating"
          icon="scan-outline"
          label={fitLabel}
          style={[styles.fitButton, { bottom: insets.bottom + spacing.gap }]}
          onPress={() => showCoordinates(focus)}
        />
      )}
      {!isLoaded && <MapUnavailableNotice insets={insets} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  fitButton: { position: 'absolute', right: spacing.lg },
});
