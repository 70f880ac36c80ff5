import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, use } from 'react';

export const MapLibreContext = createContext<MapLibreMap | undefined>(undefined);

export function useMapLibreMap(): MapLibreMap {
  const map = use(MapLibreContext);
  if (!map) throw new Error('useMapLibreMap must be called inside PreviewMapView');
  return map;
}
