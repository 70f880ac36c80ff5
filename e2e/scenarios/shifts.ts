import { randomUUID } from 'node:crypto';

import type { Coordinate, DeviceStatus, LocationPoint, Shift } from '@/types/api.gen';
import { interpolateCoordinate } from '@/utils/geo';

import type { Member } from '../support';

const POINT_INTERVAL_MS = 30_000;
const MAX_BATCH_SIZE = 200;

const HEALTHY_DEVICE: DeviceStatus = {
  batteryPercent: 72,
  permission: 'always',
  isPrecise: true,
  isLocationEnabled: true,
  isMocked: false,
};

/** A street in Montevideo's old town. */
export const DEPOT: Coordinate = { lat: -34.9058, lon: -56.2052 };

/** The worker is at `coordinate` at `time`. */
type Waypoint = [time: Date | string, coordinate: Coordinate];

/** Acts as a worker's phone, through the API. An omitted time is the server's current time. */
interface ShiftClient {
  id: string;
  /** Uploads a point at each waypoint, and one every 30 s on the straight line between them. */
  uploadTrack(waypoints: Waypoint[], deviceStatus?: Partial<DeviceStatus>): Promise<void>;
  pauseShift(pausedAt?: Date | string): Promise<Shift>;
  resumeShift(resumedAt?: Date | string): Promise<Shift>;
  endShift(endedAt?: Date | string): Promise<Shift>;
}

function buildPoints(waypoints: Waypoint[]): LocationPoint[] {
  return waypoints.flatMap(([time, coordinate], index) => {
    const [nextTime, nextCoordinate] = waypoints.at(index + 1) ?? [time, coordinate];
    const startMs = new Date(time).getTime();
    const pointCount = Math.max(1, Math.ceil((new Date(nextTime).getTime() - startMs) / POINT_INTERVAL_MS));
    return Array.from({ length: pointCount }, (_, pointIndex) => ({
      ...interpolateCoordinate(coordinate, nextCoordinate, pointIndex / pointCount),
      recordedAt: new Date(startMs + pointIndex * POINT_INTERVAL_MS).toISOString(),
      accuracyM: 10,
    }));
  });
}

export async function startShift(worker: Member, startedAt?: Date | string): Promise<ShiftClient> {
  const { id } = await worker.post<Shift>('/shifts', { id: randomUUID(), startedAt });
  return {
    id,
    async uploadTrack(waypoints, deviceStatus) {
      const points = buildPoints(waypoints);
      do {
        await worker.post('/points/batch', {
          shiftId: id,
          points: points.splice(0, MAX_BATCH_SIZE),
          deviceStatus: { ...HEALTHY_DEVICE, ...deviceStatus },
        });
      } while (points.length > 0);
    },
    pauseShift: (pausedAt) => worker.post(`/shifts/${id}/pause`, { pausedAt }),
    resumeShift: (resumedAt) => worker.post(`/shifts/${id}/resume`, { resumedAt }),
    endShift: (endedAt) => worker.post(`/shifts/${id}/end`, { endedAt }),
  };
}
