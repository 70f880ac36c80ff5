import type { Route } from './route';

export type MapData = object;

export function createMapData(): MapData {
  return {};
}

export const mapRoutes: Route[] = [];
