import { useMemo, useState } from 'react';

import type { MapWorker, WorkerStatus } from '@/types/api.gen';
import { matchesQuery } from '@/utils/names';
import { getBadgeStatus, getWorkerRank } from '@/utils/workerStatus';

import { useWorkerBadges } from './useLiveWorkers';

export type StatusFilter = WorkerStatus | 'all';

export interface WorkerFilter {
  status: StatusFilter;
  setStatus: (status: StatusFilter) => void;
  /** Undefined while the search field is closed. */
  query: string | undefined;
  setQuery: (query: string | undefined) => void;
  counts: Record<StatusFilter, number>;
  /** Ordered by `getWorkerRank`, then as in `workers`. */
  matchingWorkers: MapWorker[];
}

export function useWorkerFilter(workers: readonly MapWorker[], nowMs: number): WorkerFilter {
  const [status, setStatus] = useState<StatusFilter>('all');
  const [query, setQuery] = useState<string>();
  const badges = useWorkerBadges(workers, nowMs);

  return useMemo(() => {
    const counts = { all: workers.length, onShift: 0, onBreak: 0, stale: 0, offShift: 0 };
    for (const badge of badges) counts[getBadgeStatus(badge)] += 1;

    const matchingWorkers = workers
      .map((worker, index) => ({ worker, badge: badges[index] }))
      .filter(({ badge }) => status === 'all' || getBadgeStatus(badge) === status)
      .filter(({ worker }) => !query || matchesQuery(worker.displayName, query))
      .sort((a, b) => getWorkerRank(a.worker, a.badge) - getWorkerRank(b.worker, b.badge))
      .map(({ worker }) => worker);
    return { status, setStatus, query, setQuery, counts, matchingWorkers };
  }, [workers, badges, status, query]);
}
