import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import { useCompany } from '@/hooks/useAccount';
import type { MapViewHandle } from '@/services/map';
import type { Coordinate } from '@/types/api.gen';
import type { Bounds } from '@/utils/geo';
import { areBoundsSimilar, calculateFocusBounds, type Size } from '@/utils/viewport';

import type { MapViewport } from './MapViewportContext';

const CITY_ZOOM = 12.5;
const STREET_ZOOM = 16;
const CAMERA_DURATION_MS = 300;

export interface MapFocusProps {
  /** The coordinates to fit when the first ones arrive. While it is empty, the map shows the company's city. */
  focus: readonly Coordinate[];
  /** The map fits `focus` again when this value changes. Otherwise the camera stays where the user left it. */
  focusKey?: string | number;
}

/** `width` and `height` are those of the area between the map's insets. */
interface MapCameraOptions extends MapFocusProps, Size {
  /** Fits a moving `focus` again, for as long as the user leaves the camera on it. */
  followsFocus: boolean;
}

interface MapCamera {
  initialBounds: Bounds;
  bounds: Bounds;
  isOffFocus: boolean;
  showCoordinates: MapViewport['showCoordinates'];
  showFocus: () => void;
  handleBoundsChange: (bounds: Bounds) => void;
  handleReady: () => void;
  handleTouchStart: () => void;
  handleTouchEnd: () => void;
}

export function useMapCamera(
  viewRef: RefObject<MapViewHandle | null>,
  { focus, focusKey, followsFocus, width, height }: MapCameraOptions,
): MapCamera {
  const { mapCenter } = useCompany();
  const hasFocus = focus.length > 0;
  const targetCoordinates = hasFocus ? focus : [mapCenter];
  const targetZoom = hasFocus ? STREET_ZOOM : CITY_ZOOM;

  // The view is not measured yet. Wide bounds give nearly the final zoom in a card and on a full screen.
  const [initialBounds] = useState(() =>
    calculateFocusBounds(targetCoordinates, { width, height: width / 2 }, targetZoom),
  );
  const [bounds, setBounds] = useState(initialBounds);
  const [readyCount, setReadyCount] = useState(0);
  /** The arguments of the latest fit, until the user touches the map. */
  const lastFitRef = useRef<Parameters<MapViewport['showCoordinates']>>(undefined);
  const fittedFocusRef = useRef(focus);
  const isFirstFitRef = useRef(true);
  const isTouchedRef = useRef(false);

  const showCoordinates = useCallback(
    (coordinates: readonly Coordinate[], maxZoom = STREET_ZOOM) => {
      lastFitRef.current = [coordinates, maxZoom];
      const focusBounds = calculateFocusBounds(coordinates, { width, height }, maxZoom);
      viewRef.current?.fitBounds(focusBounds, isFirstFitRef.current ? 0 : CAMERA_DURATION_MS);
      isFirstFitRef.current = false;
    },
    [viewRef, width, height],
  );

  function showFocus(): void {
    fittedFocusRef.current = focus;
    showCoordinates(targetCoordinates, targetZoom);
  }

  function isShowing(coordinates: readonly Coordinate[]): boolean {
    if (coordinates.length === 0) return false;
    return areBoundsSimilar(bounds, calculateFocusBounds(coordinates, { width, height }, STREET_ZOOM));
  }

  // A new size or inset invalidates the latest fit, and a recreated view may have missed it.
  useEffect(() => {
    if (lastFitRef.current) showCoordinates(...lastFitRef.current);
  }, [showCoordinates, readyCount]);

  const isReady = readyCount > 0;
  const showNewFocus = useEffectEvent(showFocus);
  useEffect(() => {
    if (isReady) showNewFocus();
  }, [isReady, hasFocus, focusKey]);

  const isOffFocus = hasFocus && !isShowing(focus);
  const followFocus = useEffectEvent(() => {
    // During a gesture, `bounds` still has its value from before the gesture.
    if (!isTouchedRef.current && isShowing(fittedFocusRef.current)) showFocus();
  });
  useEffect(() => {
    if (followsFocus && isOffFocus) followFocus();
  }, [followsFocus, isOffFocus, bounds, focus]);

  return {
    initialBounds,
    bounds,
    isOffFocus,
    showCoordinates,
    showFocus,
    handleBoundsChange: setBounds,
    handleReady() {
      isFirstFitRef.current = true;
      setReadyCount((count) => count + 1);
    },
    handleTouchStart() {
      lastFitRef.current = undefined;
      isTouchedRef.current = true;
    },
    handleTouchEnd() {
      isTouchedRef.current = false;
    },
  };
}
