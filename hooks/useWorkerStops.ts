import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { applyLocalOutcomes } from '@/services/tracking/stopOutcomes';
import { isRecording } from '@/services/tracking/workdayState';
import { useGetItineraryQuery } from '@/store/itinerariesApi';
import type { Stop } from '@/types/api.gen';

import { useMembership } from './useAccount';
import { useTrackerSelector } from './useTrackerSelector';

// Arrival estimates change with the worker's position, for which the server sends the worker no event.
const ESTIMATE_REFRESH_INTERVAL_MS = 180_000;

interface WorkerStops {
  /** Undefined until the itinerary is loaded or restored from the cache. */
  stops: Stop[] | undefined;
  query: { error?: unknown; fulfilledTimeStamp?: number; refetch: () => Promise<unknown> };
}

/** Returns the signed-in worker's stops on `date`, including the outcomes that are still in the outbox. */
export function useWorkerStops(date: string): WorkerStops {
  const membershipId = useMembership().id;
  const isFocused = useIsFocused();
  const hasEstimates = useTrackerSelector(({ shift }) => isRecording(shift));
  const queuedCommands = useTrackerSelector((snapshot) => snapshot.queuedCommands);
  const outcomes = useTrackerSelector((snapshot) => snapshot.acknowledgedOutcomes);
  const query = useGetItineraryQuery(
    { membershipId, date },
    { pollingInterval: isFocused && hasEstimates ? ESTIMATE_REFRESH_INTERVAL_MS : 0, skipPollingIfUnfocused: true },
  );

  const { currentData, startedTimeStamp = Infinity, fulfilledTimeStamp = 0 } = query;
  // The data is as old as the start of its request, whose time a later request overwrites.
  const fetchedAtMs = Math.min(startedTimeStamp, fulfilledTimeStamp);
  const stops = useMemo(() => {
    const stopCommands = queuedCommands.filter((command) => 'stopId' in command);
    return currentData?.stops.map((stop) => applyLocalOutcomes(stop, fetchedAtMs, outcomes, stopCommands));
  }, [currentData, fetchedAtMs, outcomes, queuedCommands]);

  return { stops, query };
}
