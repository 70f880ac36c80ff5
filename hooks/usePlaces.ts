import type { BaseQueryFn, TypedUseInfiniteQueryHookResult } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';

import { type PlaceFilter, useListPlacesInfiniteQuery } from '@/store/placesApi';
import type { Place, PlacePage } from '@/types/api.gen';

interface PlaceList {
  /** The loaded pages, by name. While a new `query` loads, these are the previous query's. */
  places: Place[];
  /** The company's saved places, whatever the query. Undefined until the first response. */
  totalCount?: number;
  result: TypedUseInfiniteQueryHookResult<PlacePage, PlaceFilter, string, BaseQueryFn>;
  loadNextPage: () => void;
}

/** Lists the saved places that match `query`, or all of them when it is empty. */
export function usePlaces(query: string): PlaceList {
  const result = useListPlacesInfiniteQuery(query ? { query } : {});
  const pages = result.data?.pages;
  const places = useMemo(() => pages?.flatMap((page) => page.places) ?? [], [pages]);

  function loadNextPage(): void {
    if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
  }

  return { places, totalCount: pages?.[0]?.totalCount, result, loadNextPage };
}
