import { useMemo } from 'react';

import { useGetMapQuery } from '@/store/mapApi';
import type { MapWorker } from '@/types/api.gen';
import { sortByDisplayName } from '@/utils/names';

/** Returns the company's active workers by name; none until they are loaded. Only admin screens may call it. */
export function useWorkers(): MapWorker[] {
  const { workers } = useGetMapQuery(undefined, {
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ data }) => ({ workers: data?.workers }),
  });
  return useMemo(() => sortByDisplayName(workers ?? []), [workers]);
}
