import type { AddressMatch, ImportPreview, Itinerary, Place } from '@/types/api.gen';

import { importRoutes } from './importRoutes';
import { itineraryRoutes } from './itineraryRoutes';
import { placeRoutes } from './placeRoutes';
import type { Route } from './route';

export interface PlanningData {
  places: Place[];
  addresses: AddressMatch[];
  itineraries: Itinerary[];
  /** The response to every import preview. */
  importPreview: ImportPreview;
}

export function createPlanningData(): PlanningData {
  return {
    places: [],
    addresses: [],
    itineraries: [],
    importPreview: { columns: [], rows: [], hasSwappedCoordinates: false },
  };
}

export const planningRoutes: Route[] = [...placeRoutes, ...itineraryRoutes, ...importRoutes];
