import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import { fontFamilies } from '@/constants/theme';
import type { MapColors } from '@/services/map';

export const STREET_SOURCE_ID = 'streets';
export const INLAND_SOURCE_ID = 'inland';

// The extract has no coastline, so the shore is every road drawn this wide over a water background.
const LAND_WIDTH_M = 190;
const METERS_PER_PIXEL_AT_ZOOM_0 = 64_200;

function scaleWidth(widthM: number, minWidthPx = 0): ExpressionSpecification {
  const stops = [8, 10, 11, 12, 13, 14, 15, 20].flatMap((zoom) => [
    zoom,
    Math.max(minWidthPx * 1.35 ** (zoom - 13), (widthM * 2 ** zoom) / METERS_PER_PIXEL_AT_ZOOM_0),
  ]);
  return ['interpolate', ['exponential', 2], ['zoom'], ...stops] as ExpressionSpecification;
}

function matchKinds(...kinds: string[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

export function createStreetLayers(colors: MapColors): LayerSpecification[] {
  const source = STREET_SOURCE_ID;
  const line = { type: 'line', source, layout: { 'line-cap': 'round', 'line-join': 'round' } } as const;
  const allRoads = matchKinds('road', 'mainRoad');
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': colors.water } },
    { id: 'inland', type: 'fill', source: INLAND_SOURCE_ID, paint: { 'fill-color': colors.land } },
    {
      ...line,
      id: 'land',
      filter: allRoads,
      paint: { 'line-color': colors.land, 'line-width': scaleWidth(LAND_WIDTH_M) },
    },
    { id: 'park', type: 'fill', source, filter: matchKinds('park'), paint: { 'fill-color': colors.park } },
    { id: 'water', type: 'fill', source, filter: matchKinds('water'), paint: { 'fill-color': colors.water } },
    {
      ...line,
      id: 'road',
      filter: matchKinds('road'),
      paint: { 'line-color': colors.road, 'line-width': scaleWidth(9, 1.7) },
    },
    {
      ...line,
      id: 'mainRoad',
      filter: matchKinds('mainRoad'),
      paint: { 'line-color': colors.mainRoad, 'line-width': scaleWidth(14, 2.8) },
    },
    {
      id: 'roadName',
      type: 'symbol',
      source,
      filter: allRoads,
      minzoom: 14.5,
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-font': [fontFamilies.regular],
        'text-size': 12,
      },
      paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
    },
  ];
}
