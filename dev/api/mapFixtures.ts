import type {
  Alert,
  History,
  LocationPoint,
  MapSnapshot,
  MapWorker,
  Notification,
  PositionEvent,
} from '@/types/api.gen';
import { offsetCoordinate } from '@/utils/geo';

import { buildCompany, COMPANY_ID, WORKER_MEMBERSHIP_ID } from './accountFixtures';

const STALE_AFTER_MS = 5 * 60_000;

/** Builds a point relative to the centre of the company's map. */
export function buildPoint({ northM = 0, eastM = 0, timeMs = Date.now() } = {}): LocationPoint {
  const coordinate = offsetCoordinate(buildCompany().mapCenter, northM, eastM);
  return { ...coordinate, recordedAt: new Date(timeMs).toISOString(), accuracyM: 10 };
}

function getStaleAt({ recordedAt }: LocationPoint): string {
  return new Date(Date.parse(recordedAt) + STALE_AFTER_MS).toISOString();
}

/** Builds a worker who is on shift. */
export function buildMapWorker({ lastPoint = buildPoint(), ...overrides }: Partial<MapWorker> = {}): MapWorker {
  return {
    membershipId: WORKER_MEMBERSHIP_ID,
    displayName: 'Mateo Silva',
    status: 'onShift',
    shiftId: 'shift-1',
    shiftStartedAt: lastPoint.recordedAt,
    distanceM: 0,
    lastPoint,
    staleAt: getStaleAt(lastPoint),
    ...overrides,
  };
}

export function buildMap(overrides: Partial<MapSnapshot> = {}): Omit<MapSnapshot, 'serverTime'> {
  return { workers: [], places: [], hasMorePlaces: false, ...overrides };
}

export function buildPositionEvent({
  lastPoint = buildPoint(),
  ...overrides
}: Partial<PositionEvent> = {}): PositionEvent {
  return {
    type: 'position',
    membershipId: WORKER_MEMBERSHIP_ID,
    shiftId: 'shift-1',
    lastPoint,
    acceptedCount: 1,
    staleAt: getStaleAt(lastPoint),
    distanceM: 0,
    ...overrides,
  };
}

export function buildHistory(overrides: Partial<History> = {}): History {
  return { displayName: 'Mateo Silva', shifts: [], stops: [], segments: [], gaps: [], ...overrides };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    companyId: COMPANY_ID,
    membershipId: WORKER_MEMBERSHIP_ID,
    displayName: 'Mateo Silva',
    type: 'shiftStart',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    type: 'arrival',
    title: 'Mateo arrived',
    body: 'Farmacia Central',
    membershipId: WORKER_MEMBERSHIP_ID,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
