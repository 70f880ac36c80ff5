import type { ComponentType, ReactNode, Ref } from 'react';

import type { Coordinate } from '@/types/api.gen';
import type { Bounds } from '@/utils/geo';

/** The heights that controls cover at the top and bottom of a map. Bounds describe the area between them. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapColors {
  land: string;
  road: string;
  mainRoad: string;
  park: string;
  water: string;
  label: string;
}

export interface MapViewHandle {
  fitBounds: (bounds: Bounds, durationMs: number) => void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialBounds: Bounds;
  insets: MapInsets;
  colors: MapColors;
  isDark: boolean;
  isInteractive: boolean;
  /** Called when the view accepts `fitBounds`, and again each time that the platform recreates it. */
  onReady: () => void;
  /** Called when the first tiles are drawn. */
  onLoad: () => void;
  /** Called when the camera stops. */
  onBoundsChange: (bounds: Bounds) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinate: Coordinate;
  /** Android draws a marker as a bitmap, so its size is fixed and its content is clipped to it. */
  width: number;
  height: number;
  /** The distance from the top edge to the point that lies on `coordinate`. The default is half of `height`. */
  anchorY?: number;
  /** Must change whenever `children` look different; the bitmap is redrawn only then. */
  contentKey: string;
  zIndex?: number;
  /** The text that a screen reader announces. */
  label: string;
  onPress?: () => void;
  children: ReactNode;
}

export interface MapCircleProps {
  center: Coordinate;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapPolylineProps {
  coordinates: readonly Coordinate[];
  color: string;
  width: number;
  isDashed?: boolean;
}

/** The drawing primitives of a map. Screens use the components in components/map, which are built on them. */
export interface MapService {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Circle: ComponentType<MapCircleProps>;
  Polyline: ComponentType<MapPolylineProps>;
}
