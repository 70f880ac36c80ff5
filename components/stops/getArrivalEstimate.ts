import type { Stop } from '@/types/api.gen';

/** Returns `estimatedArrivalAt` unless it has passed, as a cached one does while the phone is offline. */
export function getArrivalEstimate({ estimatedArrivalAt }: Stop, nowMs: number): string | undefined {
  return estimatedArrivalAt && Date.parse(estimatedArrivalAt) > nowMs ? estimatedArrivalAt : undefined;
}
