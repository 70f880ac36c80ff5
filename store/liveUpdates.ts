import type { ChangeEvent, PositionEvent } from '@/types/api.gen';
import { canAppendPosition } from '@/utils/track';

import { baseApi } from './baseApi';
import { historyApi } from './historyApi';
import { positionsReceived } from './positionsSlice';
import { reloadChangedData } from './reloadChangedData';
import type { AppThunk } from './rootReducer';

const FLUSH_INTERVAL_MS = 250;
const RELOAD_INTERVAL_MS = 1000;

/** Extends the cached tracks that `positions` (by membership ID) belong to. */
function extendTracks(positions: Map<string, PositionEvent>): AppThunk {
  return (dispatch, getState) => {
    for (const args of historyApi.util.selectCachedArgsForQuery(getState(), 'getHistory')) {
      const position = positions.get(args.membershipId);
      const history = position && historyApi.endpoints.getHistory.select(args)(getState()).data;
      const shiftIndex = history?.shifts.findIndex(({ id }) => id === position?.shiftId) ?? -1;
      if (!position || !history || shiftIndex < 0) continue;

      if (!canAppendPosition(history, position)) {
        dispatch(baseApi.util.invalidateTags([{ type: 'History', id: args.membershipId }]));
        continue;
      }
      dispatch(
        historyApi.util.updateQueryData('getHistory', args, ({ segments, shifts }) => {
          segments.at(-1)?.points.push(position.lastPoint);
          shifts[shiftIndex].distanceM = position.distanceM;
        }),
      );
    }
  };
}

/**
 * Applies server events to the store in batches: positions every FLUSH_INTERVAL_MS, and reloads one batch at a time,
 * RELOAD_INTERVAL_MS apart. Returns the function that stops it.
 */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, getState, { events }) => {
    // Both buffers are keyed, so they stay bounded while timers are paused in the background.
    const positions = new Map<string, PositionEvent>();
    const changes = new Map<string, ChangeEvent>();
    let flushTimer: ReturnType<typeof setTimeout> | undefined;
    let nextReloadAtMs = 0;

    function scheduleFlush(): void {
      flushTimer ??= setTimeout(flushEvents, FLUSH_INTERVAL_MS);
    }

    function flushEvents(): void {
      flushTimer = undefined;
      if (positions.size > 0) {
        dispatch(positionsReceived([...positions.values()]));
        dispatch(extendTracks(positions));
        positions.clear();
      }
      if (changes.size === 0) return;
      if (performance.now() < nextReloadAtMs) return scheduleFlush();

      nextReloadAtMs = Infinity;
      void dispatch(reloadChangedData([...changes.values()])).finally(() => {
        nextReloadAtMs = performance.now() + RELOAD_INTERVAL_MS;
      });
      changes.clear();
    }

    const unsubscribe = events.subscribe((event) => {
      switch (event.type) {
        case 'connectionChanged':
        case 'heartbeat':
        case 'notificationsChanged':
          return;
        case 'sessionRejected':
          // The response to GET /me tells a sign-out from a removal.
          dispatch(baseApi.util.invalidateTags(['Account']));
          return;
        case 'position':
          positions.set(event.membershipId, mergePositions(positions.get(event.membershipId), event));
          break;
        default:
          changes.set(`${event.type} ${event.membershipId}`, event);
      }
      scheduleFlush();
    });

    return () => {
      unsubscribe();
      clearTimeout(flushTimer);
    };
  };
}

/** Returns one event that is equivalent to both. Replicas can deliver a worker's events out of order. */
function mergePositions(buffered: PositionEvent | undefined, received: PositionEvent): PositionEvent {
  if (!buffered) return received;
  const isOlder = Date.parse(received.lastPoint.recordedAt) < Date.parse(buffered.lastPoint.recordedAt);
  return { ...(isOlder ? buffered : received), acceptedCount: buffered.acceptedCount + received.acceptedCount };
}
