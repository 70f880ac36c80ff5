import { createContext, use } from 'react';

import type { Coordinate } from '@/types/api.gen';
import type { Bounds } from '@/utils/geo';

export interface MapViewport {
  /** The area in which markers are drawn. It exceeds the visible area, so that a short pan shows no empty edge. */
  bounds: Bounds;
  zoom: number;
  showCoordinates: (coordinates: readonly Coordinate[], maxZoom?: number) => void;
}

export const MapViewportContext = createContext<MapViewport | undefined>(undefined);

export function useMapViewport(): MapViewport {
  const viewport = use(MapViewportContext);
  if (!viewport) throw new Error('useMapViewport must be called inside AppMap');
  return viewport;
}
