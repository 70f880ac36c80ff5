import type { Coordinate } from '@/types/api.gen';

import { calculateBounds, type Bounds } from './geo';

export interface Size {
  width: number;
  height: number;
}

/** The width of the world in points at zoom 0. */
export const TILE_SIZE = 256;

const MAX_MERCATOR_LAT = 85;
/** Enough for a pin with its tag. */
const MARGIN = 54;
const MAX_EDGE_DEVIATION = 0.12;

/** Returns the Web Mercator ordinate, in the same unit as a degree of longitude. */
function projectLat(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return (Math.atanh(Math.sin((clampedLat * Math.PI) / 180)) * 180) / Math.PI;
}

function unprojectLat(y: number): number {
  return (Math.atan(Math.sinh((y * Math.PI) / 180)) * 180) / Math.PI;
}

function subtractMargins(length: number): number {
  return length >= 4 * MARGIN ? length - 2 * MARGIN : (length * 2) / 3;
}

/** Returns bounds with the aspect ratio of `size` that contain `coordinates` and leave a margin for their markers. */
export function calculateFocusBounds(coordinates: readonly Coordinate[], size: Size, maxZoom: number): Bounds {
  const { south, west, north, east } = calculateBounds(coordinates);
  const [bottom, top] = [projectLat(south), projectLat(north)];
  const degreesPerPoint = Math.max(
    (east - west) / subtractMargins(size.width),
    (top - bottom) / subtractMargins(size.height),
    360 / (TILE_SIZE * 2 ** maxZoom),
  );
  const halfWidth = (size.width * degreesPerPoint) / 2;
  const halfHeight = (size.height * degreesPerPoint) / 2;
  return {
    south: unprojectLat((bottom + top) / 2 - halfHeight),
    north: unprojectLat((bottom + top) / 2 + halfHeight),
    // Google Maps normalises 180 to -180, which would turn the whole world into an empty span.
    west: Math.max(-179.99, (west + east) / 2 - halfWidth),
    east: Math.min(179.99, (west + east) / 2 + halfWidth),
  };
}

export function calculateZoom(bounds: Bounds, width: number): number {
  return Math.log2((360 * width) / (TILE_SIZE * (bounds.east - bounds.west)));
}

/** Extends each side of `bounds` by `fraction` of its span, within the valid coordinate ranges. */
export function expandBounds({ south, west, north, east }: Bounds, fraction: number): Bounds {
  const latMargin = (north - south) * fraction;
  const lonMargin = (east - west) * fraction;
  return {
    south: Math.max(-90, south - latMargin),
    west: Math.max(-180, west - lonMargin),
    north: Math.min(90, north + latMargin),
    east: Math.min(180, east + lonMargin),
  };
}

export function areBoundsSimilar(actual: Bounds, expected: Bounds): boolean {
  const latDeviation = Math.max(Math.abs(actual.south - expected.south), Math.abs(actual.north - expected.north));
  const lonDeviation = Math.max(Math.abs(actual.west - expected.west), Math.abs(actual.east - expected.east));
  return (
    latDeviation <= (expected.north - expected.south) * MAX_EDGE_DEVIATION &&
    lonDeviation <= (expected.east - expected.west) * MAX_EDGE_DEVIATION
  );
}

/** Returns the position of `coordinate` on the world map, in points. `y` grows southward. */
export function projectCoordinate({ lat, lon }: Coordinate, zoom: number): { x: number; y: number } {
  const pointsPerDegree = (TILE_SIZE * 2 ** zoom) / 360;
  return { x: lon * pointsPerDegree, y: -projectLat(lat) * pointsPerDegree };
}
