import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type {
  DueTimeEstimate,
  Itinerary,
  ItineraryCopyRequest,
  ItineraryCopyResult,
  ItineraryDraft,
  ItineraryInput,
  ItinerarySummaryList,
  Recurrence,
  StopOrder,
  StopTransfer,
} from '@/types/api.gen';

import { baseApi } from './baseApi';

export type ItineraryKey = Pick<Itinerary, 'membershipId' | 'date'>;

type ItineraryRequest<Body> = ItineraryKey & { body: Body };

const PLAN_CHANGE_TAGS = ['Itinerary', 'Map', 'History'] as const;

function getItineraryUrl({ membershipId, date }: ItineraryKey): string {
  return `/itineraries/${membershipId}/${date}`;
}

const itineraryQueries = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listItineraries: build.query<ItinerarySummaryList, { date: string }>({
      query: (params) => ({ url: '/itineraries', params }),
      providesTags: [{ type: 'Itinerary', id: 'LIST' }, 'Member'],
    }),
    getItinerary: build.query<Itinerary, ItineraryKey>({
      query: (key) => ({ url: getItineraryUrl(key) }),
      providesTags: (_itinerary, _error, { membershipId }) => [{ type: 'Itinerary', id: membershipId }],
    }),
    estimateDueTimes: build.query<DueTimeEstimate, ItineraryRequest<ItineraryDraft>>({
      query: ({ body, ...key }) => ({ url: `${getItineraryUrl(key)}/due-times`, method: 'post', data: body }),
      keepUnusedDataFor: 0,
    }),
  }),
});

interface ItineraryMutationLifecycle {
  dispatch: (thunk: ThunkAction<unknown, never, unknown, UnknownAction>) => unknown;
  queryFulfilled: Promise<{ data: Itinerary }>;
}

/** Caches the itinerary in a mutation's response, so that no screen shows the previous one until the refetch ends. */
async function cacheItinerary(
  _request: unknown,
  { dispatch, queryFulfilled }: ItineraryMutationLifecycle,
): Promise<void> {
  // The mutation's caller reports a failure.
  const response = await queryFulfilled.catch(() => undefined);
  if (response) {
    const { membershipId, date } = response.data;
    dispatch(itineraryQueries.util.updateQueryData('getItinerary', { membershipId, date }, () => response.data));
  }
}

const itinerariesApi = itineraryQueries.injectEndpoints({
  endpoints: (build) => ({
    saveItinerary: build.mutation<Itinerary, ItineraryRequest<ItineraryInput>>({
      query: ({ body, ...key }) => ({ url: getItineraryUrl(key), method: 'put', data: body }),
      onQueryStarted: cacheItinerary,
      invalidatesTags: PLAN_CHANGE_TAGS,
    }),
    copyItinerary: build.mutation<ItineraryCopyResult, ItineraryRequest<ItineraryCopyRequest>>({
      query: ({ body, ...key }) => ({ url: `${getItineraryUrl(key)}/copies`, method: 'post', data: body }),
      invalidatesTags: PLAN_CHANGE_TAGS,
    }),
    setItineraryRecurrence: build.mutation<Itinerary, ItineraryRequest<Recurrence>>({
      query: ({ body, ...key }) => ({ url: `${getItineraryUrl(key)}/recurrence`, method: 'put', data: body }),
      onQueryStarted: cacheItinerary,
      invalidatesTags: ['Itinerary'],
    }),
    transferStops: build.mutation<Itinerary, ItineraryRequest<StopTransfer>>({
      query: ({ body, ...key }) => ({ url: `${getItineraryUrl(key)}/transfers`, method: 'post', data: body }),
      onQueryStarted: cacheItinerary,
      invalidatesTags: PLAN_CHANGE_TAGS,
    }),
    optimizeStopOrder: build.mutation<StopOrder, ItineraryRequest<ItineraryDraft>>({
      query: ({ body, ...key }) => ({ url: `${getItineraryUrl(key)}/best-order`, method: 'post', data: body }),
    }),
  }),
});

export const {
  useCopyItineraryMutation,
  useEstimateDueTimesQuery,
  useGetItineraryQuery,
  useListItinerariesQuery,
  useOptimizeStopOrderMutation,
  useSaveItineraryMutation,
  useSetItineraryRecurrenceMutation,
  useTransferStopsMutation,
} = itinerariesApi;
