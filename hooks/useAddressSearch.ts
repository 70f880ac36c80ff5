import { skipToken } from '@reduxjs/toolkit/query/react';

import { useSearchAddressesQuery } from '@/store/placesApi';
import type { AddressMatch, Coordinate } from '@/types/api.gen';

import { useDebouncedValue } from './useDebouncedValue';

interface AddressSearch {
  /** Undefined while `searchText` is too short or has no response yet. */
  matches?: AddressMatch[];
  isSearching: boolean;
  error: unknown;
}

const MIN_QUERY_LENGTH = 2;

/** Searches addresses as `searchText` is typed, nearest to `center` first. */
export function useAddressSearch(searchText: string, { lat, lon }: Coordinate): AddressSearch {
  const query = useDebouncedValue(searchText.trim());
  const isActive = query.length >= MIN_QUERY_LENGTH && searchText !== '';
  const { data, isFetching, error } = useSearchAddressesQuery(isActive ? { query, lat, lon } : skipToken);
  return { matches: isActive && !error ? data?.matches : undefined, isSearching: isFetching, error };
}
