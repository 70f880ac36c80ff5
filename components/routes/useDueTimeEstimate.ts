import { useEstimateDueTimesQuery } from '@/store/itinerariesApi';
import type { DueTimeEstimate } from '@/types/api.gen';
import { toDraftStop } from '@/utils/plannedStops';

import type { RouteDraft } from './useRouteDraft';

interface DueTimeEstimateResult {
  /** While `isCurrent` is false, this is the estimate for the previous stops or `startAt`. */
  estimate?: DueTimeEstimate;
  isCurrent: boolean;
  error: unknown;
}

/** Estimates the due times and the duration of the draft's stops, in their order, from `startAt`. */
export function useDueTimeEstimate({ itinerary, stops }: RouteDraft, startAt: string): DueTimeEstimateResult {
  const { membershipId, date } = itinerary;
  const body = { stops: stops.map(toDraftStop), startAt };
  const { data, currentData, error } = useEstimateDueTimesQuery({ membershipId, date, body });
  return { estimate: error ? undefined : data, isCurrent: currentData !== undefined, error };
}
