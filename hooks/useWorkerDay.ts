import { skipToken } from '@reduxjs/toolkit/query';

import { useGetHistoryQuery } from '@/store/historyApi';
import { useGetItineraryQuery } from '@/store/itinerariesApi';
import type { History, MapWorker, Stop } from '@/types/api.gen';

import { useFeature } from './useAccount';
import { useFormatters } from './useFormatters';
import { useToday } from './useToday';

// Arrival estimates follow the worker's position, which does not count as a change of the itinerary.
const ESTIMATE_INTERVAL_MS = 30_000;

export interface WorkerDay {
  today: string;
  /** The date of `history`. It is before `today` for a shift that has passed midnight. */
  shiftDate: string;
  history?: History;
  stops?: Stop[];
  error?: unknown;
}

/** Loads the track and the stops that Worker detail shows. */
export function useWorkerDay(membershipId: string, worker: MapWorker | undefined): WorkerDay {
  const { getDate } = useFormatters();
  const hasRoutes = useFeature('routes');
  const today = useToday();
  const shiftDate = worker?.shiftStartedAt ? getDate(worker.shiftStartedAt) : today;

  const historyQuery = useGetHistoryQuery({ membershipId, date: shiftDate });
  const itineraryQuery = useGetItineraryQuery(hasRoutes && worker ? { membershipId, date: today } : skipToken, {
    pollingInterval: worker?.shiftId ? ESTIMATE_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  return {
    today,
    shiftDate,
    history: historyQuery.currentData,
    stops: (hasRoutes ? itineraryQuery : historyQuery).currentData?.stops,
    error: historyQuery.error ?? itineraryQuery.error,
  };
}
