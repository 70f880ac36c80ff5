import { type AccountData, createAccountData } from './account';
import { createMapData, type MapData } from './map';
import { createPlanningData, type PlanningData } from './planning';
import { createTrackingData, type TrackingData } from './tracking';

/** Everything that the in-memory API stores. A test reads and writes it directly. */
export interface ApiData extends AccountData, MapData, PlanningData, TrackingData {}

export function createApiData(): ApiData {
  return { ...createAccountData(), ...createMapData(), ...createPlanningData(), ...createTrackingData() };
}
