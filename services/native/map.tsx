import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  memo,
  use,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapMarker,
  type Region,
} from 'react-native-maps';

import type { MapCircleProps, MapMarkerProps, MapPolylineProps, MapService, MapViewProps } from '@/services/map';
import type { Coordinate } from '@/types/api.gen';
import { calculatePathLengthM, getBoundsCenter, type Bounds } from '@/utils/geo';

import { createGoogleMapStyle } from './googleMapStyle';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

const DASH_LENGTH = 5;
const DASH_COUNT = 60;

const ScreenReaderContext = createContext(false);

function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

function toRegion(bounds: Bounds): Region {
  return {
    ...toLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  // Android reports a negative longitudeDelta for a region that crosses the antimeridian.
  const lonSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - lonSpan / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + lonSpan / 2,
  };
}

/** `lineDashPattern` is in pixels on Android, in metres on Google Maps for iOS, and in points on Apple Maps. */
function getDashPattern(coordinates: readonly Coordinate[], isGoogle: boolean): number[] {
  let length = DASH_LENGTH;
  if (Platform.OS === 'android') length = PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH);
  else if (isGoogle) length = Math.max(1, calculatePathLengthM(coordinates) / (2 * DASH_COUNT));
  return [length, length];
}

function NativeMarker({
  coordinate,
  width,
  height,
  anchorY = height / 2,
  contentKey,
  zIndex,
  label,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const isScreenReaderEnabled = use(ScreenReaderContext);

  useEffect(() => {
    // The bitmap is taken from the native children, which are mounted by the next frame.
    const frame = requestAnimationFrame(() => markerRef.current?.redraw());
    return () => cancelAnimationFrame(frame);
  }, [contentKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(coordinate)}
      // Google Maps reads anchor; Apple Maps reads centerOffset.
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      tracksViewChanges={false}
      zIndex={zIndex}
      // The native maps ignore accessibilityLabel and read out the title, which also opens a callout on each tap.
      title={isScreenReaderEnabled ? label : undefined}
      onPress={() => onPress?.()}
    >
      <View collapsable={false} style={{ width, height }}>
        {children}
      </View>
    </Marker>
  );
}

function NativeCircle({ center, radiusM, strokeColor, fillColor }: MapCircleProps): ReactElement {
  return (
    <Circle
      center={toLatLng(center)}
      radius={radiusM}
      strokeColor={strokeColor}
      strokeWidth={1.5}
      fillColor={fillColor}
    />
  );
}

/** Returns how many times the screen has regained the focus. */
function useRefocusCount(): number {
  const isFocused = useIsFocused();
  const [previous, setPrevious] = useState({ isFocused, count: 0 });
  if (isFocused !== previous.isFocused) setPrevious({ isFocused, count: previous.count + Number(isFocused) });
  return previous.count;
}

/** The iOS build contains Google Maps only if its key was configured; otherwise it uses Apple Maps. */
export function createNativeMap({ hasIosGoogleMapsKey }: { hasIosGoogleMapsKey: boolean }): MapService {
  const isGoogle = Platform.OS === 'android' || hasIosGoogleMapsKey;

  function NativeMapView({
    ref,
    initialBounds,
    insets,
    colors,
    isDark,
    isInteractive,
    onReady,
    onLoad,
    onBoundsChange,
    onLongPress,
    children,
  }: MapViewProps): ReactElement {
    const mapRef = useRef<MapView>(null);
    const refocusCount = useRefocusCount();
    const isScreenReaderEnabled = useIsScreenReaderEnabled();
    const [readyCount, setReadyCount] = useState(0);
    const [lastBounds, setLastBounds] = useState(initialBounds);
    const mapStyle = useMemo(() => createGoogleMapStyle(colors), [colors]);
    useImperativeHandle(ref, () => ({
      fitBounds: (bounds, durationMs) => mapRef.current?.animateToRegion(toRegion(bounds), durationMs),
    }));

    return (
      <MapView
        // Android detaches a covered screen. A map that is detached before it is ready never draws its children.
        key={Platform.OS === 'android' ? refocusCount : 0}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={isGoogle ? PROVIDER_GOOGLE : undefined}
        initialRegion={toRegion(lastBounds)}
        // The padding also keeps the provider's logo clear of the drawer, as its terms require.
        mapPadding={{ ...insets, left: 0, right: 0 }}
        paddingAdjustmentBehavior="never"
        customMapStyle={mapStyle}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        showsPointsOfInterests={false}
        onMapReady={() => {
          setReadyCount((count) => count + 1);
          onReady();
          // Apple Maps never calls onMapLoaded.
          if (!isGoogle) onLoad();
        }}
        onMapLoaded={onLoad}
        onRegionChangeComplete={(region) => {
          const bounds = toBounds(region);
          setLastBounds(bounds);
          onBoundsChange(bounds);
        }}
        onLongPress={({ nativeEvent: { coordinate } }) =>
          onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
        }
      >
        {/* Android restores the circles and lines of a reattached map with their first props, so they are remounted. */}
        {readyCount > 0 && (
          <ScreenReaderContext key={readyCount} value={isScreenReaderEnabled}>
            {children}
          </ScreenReaderContext>
        )}
      </MapView>
    );
  }

  function NativePolyline({ coordinates, color, width, isDashed }: MapPolylineProps): ReactElement {
    return (
      <Polyline
        coordinates={coordinates.map(toLatLng)}
        strokeColor={color}
        strokeWidth={width}
        lineCap={isDashed ? 'butt' : 'round'}
        lineJoin="round"
        lineDashPattern={isDashed ? getDashPattern(coordinates, isGoogle) : undefined}
      />
    );
  }

  return { View: NativeMapView, Marker: NativeMarker, Circle: NativeCircle, Polyline: memo(NativePolyline) };
}
