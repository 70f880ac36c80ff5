import type { Coordinate } from '@/types/api.gen';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the haversine distance. */
export function calculateDistanceM(from: Coordinate, to: Coordinate): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine = latTerm + Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * lonTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function calculatePathLengthM(path: readonly Coordinate[]): number {
  return path.reduce((lengthM, to, index) => lengthM + calculateDistanceM(path[index - 1] ?? to, to), 0);
}

export function offsetCoordinate(origin: Coordinate, northM: number, eastM = 0): Coordinate {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: origin.lon + eastM / (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

/** Returns `from` at `fraction` 0 and `to` at `fraction` 1. */
export function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lon: from.lon + (to.lon - from.lon) * fraction };
}

/** Returns the south-west and north-east corners of the square around a circle. */
export function getCircleCorners(center: Coordinate, radiusM: number): Coordinate[] {
  return [offsetCoordinate(center, -radiusM, -radiusM), offsetCoordinate(center, radiusM, radiusM)];
}

/** `coordinates` must not be empty. */
export function calculateBounds(coordinates: readonly Coordinate[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of coordinates) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function getBoundsCenter(bounds: Bounds): Coordinate {
  return { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
}

/** With `radiusM`, reports whether any part of the square around that circle is inside. */
export function isInsideBounds(center: Coordinate, bounds: Bounds, radiusM = 0): boolean {
  const [southWest, northEast] = getCircleCorners(center, radiusM);
  return (
    northEast.lat >= bounds.south &&
    southWest.lat <= bounds.north &&
    northEast.lon >= bounds.west &&
    southWest.lon <= bounds.east
  );
}
