import type { Stop } from '@/types/api.gen';
import { getStopStatus, isStopOpen } from '@/utils/stops';

/** Returns the stop where the worker is, or else the first one without an outcome. */
export function selectNextStop(stops: Stop[]): Stop | undefined {
  return stops.find((stop) => getStopStatus(stop) === 'arrived') ?? stops.find(isStopOpen);
}
