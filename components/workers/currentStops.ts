import type { Stop } from '@/types/api.gen';
import { isStopOpen, isStopUpcoming } from '@/utils/stops';

const MIN_COLLAPSED_STOP_COUNT = 2;
/** The markers of a longer itinerary overlap on Worker detail's map. */
const MAX_FRAMED_STOP_COUNT = 6;
const NEIGHBOR_COUNT = 2;

/** Returns the done stops that would push the open ones out of view. Failures and the last done stop are not among them. */
export function listCollapsibleStops(stops: readonly Stop[]): Stop[] {
  const earlierStops = stops.filter(({ state }) => state === 'done').slice(0, -1);
  return stops.some(isStopOpen) && earlierStops.length >= MIN_COLLAPSED_STOP_COUNT ? earlierStops : [];
}

/** Returns the next stop of a long itinerary with its neighbours, or undefined when the whole day should show. */
export function listCurrentStops(stops: readonly Stop[]): Stop[] | undefined {
  const nextIndex = stops.findIndex(isStopUpcoming);
  if (nextIndex < 0 || stops.length <= MAX_FRAMED_STOP_COUNT) return undefined;
  return stops.slice(Math.max(0, nextIndex - NEIGHBOR_COUNT), nextIndex + NEIGHBOR_COUNT + 1);
}
