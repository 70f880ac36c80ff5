import type { PointInput, Shift, ShiftCorrection, TimesheetRow } from '@/types/api.gen';

import type { Route } from './route';
import { shiftRoutes } from './shiftRoutes';
import { stopRoutes } from './stopRoutes';
import { timesheetRoutes } from './timesheetRoutes';

export interface TrackingData {
  shifts: Shift[];
  shiftCorrections: ShiftCorrection[];
  timesheetRows: TimesheetRow[];
  /** In upload order, keyed by shift and time as on the server. */
  points: Map<string, PointInput & { shiftId: string }>;
  /** The lead of `serverTime` over the phone's clock. */
  serverClockOffsetMs: number;
}

export function createTrackingData(): TrackingData {
  return { shifts: [], shiftCorrections: [], timesheetRows: [], points: new Map(), serverClockOffsetMs: 0 };
}

export const trackingRoutes: Route[] = [...shiftRoutes, ...stopRoutes, ...timesheetRoutes];
