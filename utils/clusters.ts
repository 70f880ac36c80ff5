import Supercluster from 'supercluster';

import type { Coordinate } from '@/types/api.gen';

import { calculateBounds, getBoundsCenter, isInsideBounds, type Bounds } from './geo';
import { projectCoordinate, TILE_SIZE } from './viewport';

export interface ClusterItem extends Coordinate {
  id: string;
}

/** A cluster of one item is that item's own marker. `id` is the ID of the first item. */
export interface Cluster<Item extends ClusterItem = ClusterItem> extends ClusterItem {
  items: Item[];
}

const MAX_ZOOM = 22;

/** Groups the items inside `bounds` that are less than `radius` points apart at `zoom`. */
export function clusterItems<Item extends ClusterItem>(
  items: readonly Item[],
  { bounds, zoom }: { bounds: Bounds; zoom: number },
  radius: number,
): Cluster<Item>[] {
  const visibleItems = items.filter((item) => isInsideBounds(item, bounds));
  // Items move, so the index serves one query: it has one level, with the radius scaled to the fractional zoom.
  const level = Math.max(0, Math.min(MAX_ZOOM, Math.floor(zoom)));
  const index = new Supercluster<{ item: Item }, Record<never, never>>({
    minZoom: level,
    maxZoom: level,
    extent: TILE_SIZE,
    radius: radius / 2 ** (zoom - level),
  }).load(
    visibleItems.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], level).map(({ properties }) => {
    const members =
      'cluster' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item)
        : [properties.item];
    return { id: members[0].id, ...getBoundsCenter(calculateBounds(members)), items: members };
  });
}

/** Returns the side for each marker's tag: below, unless only that side has another marker within `reach` points. */
export function selectTagSides(markers: readonly Coordinate[], zoom: number, reach: number): ('above' | 'below')[] {
  const points = markers.map((marker) => projectCoordinate(marker, zoom));
  return points.map((point) => {
    const neighbors = points.filter(({ x, y }) => Math.abs(x - point.x) < reach && Math.abs(y - point.y) < reach);
    return neighbors.some(({ y }) => y > point.y) && !neighbors.some(({ y }) => y < point.y) ? 'above' : 'below';
  });
}
