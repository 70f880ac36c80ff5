import type { Feature, FeatureCollection, Position } from 'geojson';

import { listLines, type OsmFeature } from './osmFeatures';

type Bounds = readonly [west: number, south: number, east: number, north: number];

interface SimulatorStreet {
  isMainRoad: boolean;
  positions: Position[];
}

const PREVIEW_BOUNDS: Bounds = [-56.235, -34.94, -56.11, -34.85];
const SIMULATOR_BOUNDS: Bounds = [-56.215, -34.93, -56.135, -34.88];
const MAIN_ROAD_PATTERN = /^(trunk|primary|secondary)(_link)?$/;
const STREET_PATTERN = /^(tertiary|tertiary_link|residential|living_street|unclassified|pedestrian)$/;
const PARK_PATTERN = /^(park|garden|golf_course|recreation_ground|grass|forest|cemetery|village_green)$/;

function classifyFeature({ geometry, properties }: OsmFeature): 'mainRoad' | 'road' | 'park' | 'water' | undefined {
  if (geometry.type.endsWith('LineString')) {
    if (MAIN_ROAD_PATTERN.test(properties.highway ?? '')) return 'mainRoad';
    if (STREET_PATTERN.test(properties.highway ?? '')) return 'road';
  }
  if (geometry.type.endsWith('Polygon')) {
    if (PARK_PATTERN.test(properties.leisure ?? properties.landuse ?? '')) return 'park';
    if (properties.natural === 'water') return 'water';
  }
  return undefined;
}

/** Returns the lines of a feature that touch the bounds, rounded to five decimals (about one metre). */
function listLinesInBounds(feature: OsmFeature, [west, south, east, north]: Bounds): Position[][] {
  return listLines(feature.geometry)
    .filter((line) => line.some(([lon = 0, lat = 0]) => lon >= west && lon <= east && lat >= south && lat <= north))
    .map((line) => line.map((position) => position.map((degrees) => Number(degrees.toFixed(5)))));
}

/** Builds the street map that the browser preview draws. */
export function buildPreviewMap(osmFeatures: OsmFeature[]): FeatureCollection {
  const features = osmFeatures.flatMap((feature): Feature[] => {
    const kind = classifyFeature(feature);
    if (!kind) return [];
    const isArea = kind === 'park' || kind === 'water';
    return listLinesInBounds(feature, PREVIEW_BOUNDS).map((line) => ({
      type: 'Feature',
      properties: { kind, name: feature.properties.name },
      geometry: isArea ? { type: 'Polygon', coordinates: [line] } : { type: 'LineString', coordinates: line },
    }));
  });
  return { type: 'FeatureCollection', features };
}

/** Builds the streets that the demo's simulated workers drive along. */
export function buildSimulatorStreets(osmFeatures: OsmFeature[]): SimulatorStreet[] {
  return osmFeatures.flatMap((feature) => {
    const kind = classifyFeature(feature);
    if (kind !== 'mainRoad' && kind !== 'road') return [];
    return listLinesInBounds(feature, SIMULATOR_BOUNDS).map((positions) => ({
      isMainRoad: kind === 'mainRoad',
      positions,
    }));
  });
}
