import { shallowEqual } from 'react-redux';

import { selectPositions } from '@/store/positionsSlice';
import type { RootState } from '@/store/rootReducer';
import type { Coordinate, MapWorker, PositionEvent } from '@/types/api.gen';
import { applyPosition, getWorkerBadge, type WorkerBadge } from '@/utils/workerStatus';

import { useAppSelector, useAppStore } from './useStore';

export function useWorkerPosition(membershipId: string): PositionEvent | undefined {
  return useAppSelector((state) => selectPositions(state)[membershipId]);
}

/** Returns the badge of each worker, by index. A position event causes a render only if it changes a badge. */
export function useWorkerBadges(workers: readonly MapWorker[], nowMs: number): WorkerBadge[] {
  return useAppSelector((state) => {
    const positions = selectPositions(state);
    return workers.map((worker) => getWorkerBadge(applyPosition(worker, positions[worker.membershipId]), nowMs));
  }, shallowEqual);
}

/**
 * Returns the positions of `workers` as of the current render. A position event causes a render only if it adds a pin,
 * so the result suits the camera, not drawing.
 */
export function usePinCoordinates(workers: readonly MapWorker[]): Coordinate[] {
  const selectCoordinates = (state: RootState): Coordinate[] => {
    const positions = selectPositions(state);
    return workers.flatMap((worker) => applyPosition(worker, positions[worker.membershipId]).lastPoint ?? []);
  };
  useAppSelector((state) => selectCoordinates(state).length);
  return selectCoordinates(useAppStore().getState());
}
