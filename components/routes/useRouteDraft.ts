import { useMemo, useState } from 'react';

import type { Itinerary, Stop } from '@/types/api.gen';
import { isDueOutOfOrder, isSamePlan, mergeStops, type PlannedStop, toPlannedStop } from '@/utils/plannedStops';
import { isStopUpcoming } from '@/utils/stops';

/** Describes a change that can be undone. */
export interface ChangeNotice {
  title: string;
  detail?: string;
  /** The server found that the new order reaches every stop on time, even if its due times do not ascend. */
  isOnSchedule?: boolean;
}

interface Edit {
  /** The saved itinerary that the edit started from. */
  base: Itinerary;
  stops: PlannedStop[];
  lastChange?: { notice: ChangeNotice; previousStops: PlannedStop[] };
}

export interface RouteDraft {
  /** The latest saved itinerary. */
  itinerary: Itinerary;
  stops: PlannedStop[];
  isDirty: boolean;
  /** The `version` to save with. */
  baseVersion: number;
  /** Present until the next edit, when the last one can be undone. */
  notice?: ChangeNotice;
  /** Returns the saved stop behind `stop`, which has its current state. */
  findSavedStop: (stop: PlannedStop) => Stop | undefined;
  /** Whether the worker has yet to arrive at `stop`. */
  isUpcoming: (stop: PlannedStop) => boolean;
  /** Whether to warn that `stop` is due before the one above it. */
  isOutOfOrder: (stop: PlannedStop) => boolean;
  /** With `notice`, the change can be undone. */
  setStops: (stops: PlannedStop[], notice?: ChangeNotice) => void;
  updateStop: (key: string, changes: Partial<PlannedStop>) => void;
  undoChange: () => void;
  mergeWithLatest: () => void;
  discardEdits: () => void;
}

/**
 * Follows `itinerary` until the first edit, and then keeps the edits whatever the server sends. `movedStops`, which come
 * from another date's draft, are a first edit.
 */
export function useRouteDraft(itinerary: Itinerary, movedStops: PlannedStop[]): RouteDraft {
  const savedStops = useMemo(() => itinerary.stops.map(toPlannedStop), [itinerary.stops]);
  const [edit, setEdit] = useState<Edit | undefined>(
    movedStops.length > 0 ? { base: itinerary, stops: [...savedStops, ...movedStops] } : undefined,
  );
  const stops = edit?.stops ?? savedStops;
  const base = edit?.base ?? itinerary;

  function findSavedStop({ id }: PlannedStop): Stop | undefined {
    return itinerary.stops.find((savedStop) => savedStop.id === id);
  }

  function isUpcoming(stop: PlannedStop): boolean {
    return isStopUpcoming(findSavedStop(stop) ?? { state: 'pending' });
  }

  function applyEdit(nextEdit: Edit): void {
    setEdit(isSamePlan(nextEdit.stops, nextEdit.base.stops.map(toPlannedStop)) ? undefined : nextEdit);
  }

  return {
    itinerary,
    stops,
    isDirty: edit !== undefined,
    baseVersion: base.version,
    notice: edit?.lastChange?.notice,
    findSavedStop,
    isUpcoming,
    isOutOfOrder: (stop) =>
      !edit?.lastChange?.notice.isOnSchedule && isUpcoming(stop) && isDueOutOfOrder(stops, stops.indexOf(stop)),
    setStops: (nextStops, notice) =>
      applyEdit({ base, stops: nextStops, lastChange: notice && { notice, previousStops: stops } }),
    updateStop: (key, changes) =>
      applyEdit({ base, stops: stops.map((stop) => (stop.key === key ? { ...stop, ...changes } : stop)) }),
    undoChange: () => applyEdit({ base, stops: edit?.lastChange?.previousStops ?? stops }),
    mergeWithLatest: () =>
      applyEdit({
        base: itinerary,
        stops: mergeStops({ base: base.stops.map(toPlannedStop), draft: stops, latest: savedStops }),
      }),
    discardEdits: () => setEdit(undefined),
  };
}
