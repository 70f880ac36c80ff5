import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import type { Feature, Geometry, Position } from 'geojson';
import { PbfReader } from 'pbf';

const TILE_DIRECTORY = 'node_modules/@mapbox/mvt-fixtures/real-world/osm-qa-montevideo';

/** An OpenStreetMap node or way, with its tags as properties. */
export type OsmFeature = Feature<Geometry, Partial<Record<string, string>>>;

function readTileFeatures(fileName: string): OsmFeature[] {
  const [zoom, x, y] = fileName.split(/[-.]/).map(Number) as [number, number, number];
  const layer = new VectorTile(new PbfReader(readFileSync(join(TILE_DIRECTORY, fileName)))).layers.osm;
  if (!layer) throw new Error(`Tile ${fileName} has no layer "osm"`);
  return Array.from({ length: layer.length }, (_, index) => layer.feature(index).toGeoJSON(x, y, zoom) as OsmFeature);
}

export function readMontevideoFeatures(): OsmFeature[] {
  return readdirSync(TILE_DIRECTORY).sort().flatMap(readTileFeatures);
}

/** Returns the lines or rings of a geometry. A point is a line with one position. */
export function listLines(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listLines);
  }
}
