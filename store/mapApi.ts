import type { MapSnapshot } from '@/types/api.gen';

import { baseApi } from './baseApi';

export const mapApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMap: build.query<MapSnapshot, void>({
      query: () => ({ url: '/map' }),
      providesTags: ['Map'],
    }),
  }),
});

export const { useGetMapQuery } = mapApi;
