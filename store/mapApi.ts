import type { MapSnapshot } from '@/types/api.gen';

import { baseApi } from './baseApi';

/** Progress changes with time alone, and a network can block the WebSocket, so a visible map also polls. */
export const MAP_POLLING_OPTIONS = { pollingInterval: 60_000, skipPollingIfUnfocused: true };

export const mapApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMap: build.query<MapSnapshot, void>({
      query: () => ({ url: '/map' }),
      providesTags: ['Map'],
    }),
  }),
});

export const { useGetMapQuery } = mapApi;
