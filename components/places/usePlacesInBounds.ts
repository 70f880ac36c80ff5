import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useMemo } from 'react';

import { useListPlacesInfiniteQuery } from '@/store/placesApi';
import type { Place } from '@/types/api.gen';
import type { Bounds } from '@/utils/geo';

interface PlacesInBounds {
  places: Place[];
  isComplete: boolean;
}

const MAX_PAGE_COUNT = 5;

/** Loads up to `MAX_PAGE_COUNT` pages of the places in `bounds`. Returns undefined without `bounds` or a response. */
export function usePlacesInBounds(query: string, bounds: Bounds | undefined): PlacesInBounds | undefined {
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useListPlacesInfiniteQuery(
    bounds ? { ...bounds, query: query || undefined } : skipToken,
  );
  const pages = bounds && data?.pages;
  const pageCount = pages?.length ?? 0;
  const canLoadNextPage = pages !== undefined && hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (canLoadNextPage && pageCount < MAX_PAGE_COUNT) void fetchNextPage();
  }, [canLoadNextPage, pageCount, fetchNextPage]);

  return useMemo(
    () => pages && { places: pages.flatMap((page) => page.places), isComplete: pages.at(-1)?.nextCursor === undefined },
    [pages],
  );
}
