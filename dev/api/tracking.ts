import type { Route } from './route';

export type TrackingData = object;

export function createTrackingData(): TrackingData {
  return {};
}

export const trackingRoutes: Route[] = [];
