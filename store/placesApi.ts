import type { AddressList, Coordinate, Place, PlaceInput, PlacePage, PlaceUpdate } from '@/types/api.gen';
import type { Bounds } from '@/utils/geo';

import { baseApi } from './baseApi';

export type PlaceFilter = Partial<Bounds> & { query?: string };

const PLACE_LIST_TAG = { type: 'Place', id: 'LIST' } as const;

const placesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPlaces: build.infiniteQuery<PlacePage, PlaceFilter, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (lastPage) => lastPage.nextCursor },
      query: ({ queryArg, pageParam }) => ({ url: '/places', params: { ...queryArg, cursor: pageParam || undefined } }),
      providesTags: [PLACE_LIST_TAG],
    }),
    getPlace: build.query<Place, string>({
      query: (placeId) => ({ url: `/places/${placeId}` }),
      providesTags: (_place, _error, placeId) => [{ type: 'Place', id: placeId }],
    }),
    createPlace: build.mutation<Place, PlaceInput>({
      query: (data) => ({ url: '/places', method: 'post', data }),
      invalidatesTags: [PLACE_LIST_TAG, 'Map'],
    }),
    updatePlace: build.mutation<Place, { placeId: string; update: PlaceUpdate }>({
      query: ({ placeId, update }) => ({ url: `/places/${placeId}`, method: 'patch', data: update }),
      invalidatesTags: ['Place', 'Map', 'Itinerary'],
    }),
    archivePlace: build.mutation<null, string>({
      query: (placeId) => ({ url: `/places/${placeId}`, method: 'delete' }),
      invalidatesTags: [PLACE_LIST_TAG, 'Map'],
    }),
    searchAddresses: build.query<AddressList, Coordinate & { query: string }>({
      query: (params) => ({ url: '/addresses', params }),
    }),
  }),
});

export const {
  useArchivePlaceMutation,
  useCreatePlaceMutation,
  useGetPlaceQuery,
  useListPlacesInfiniteQuery,
  useSearchAddressesQuery,
  useUpdatePlaceMutation,
} = placesApi;
