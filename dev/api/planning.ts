import type { Route } from './route';

export type PlanningData = object;

export function createPlanningData(): PlanningData {
  return {};
}

export const planningRoutes: Route[] = [];
