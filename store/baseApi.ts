import { createAction } from '@reduxjs/toolkit';
import {
  type BaseQueryFn,
  type CombinedState,
  createApi,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';

import type { ApiRequest } from '@/services/api/apiClient';
import type { ApiError, ApiFailure } from '@/services/api/apiError';
import type { Services } from '@/services/services';

export const TAG_TYPES = [
  'Account',
  'Alert',
  'History',
  'Itinerary',
  'Map',
  'Member',
  'Place',
  'Plan',
  'Timesheet',
] as const;

export type TagType = (typeof TAG_TYPES)[number];

type ApiState = CombinedState<EndpointDefinitions, TagType, 'api'>;

/** Query entries by cache key. */
export type QueryEntries = ApiState['queries'];

/** Puts entries from the offline cache into the store. */
export const queriesRestored = createAction<QueryEntries>('offlineCache/queriesRestored');

const sendQuery: BaseQueryFn<ApiRequest, unknown, ApiFailure> = async (request, { extra, signal }) => {
  try {
    // RTK Query requires `data` to be defined, also for a 204.
    return { data: (await (extra as Services).apiClient.sendRequest<unknown>({ ...request, signal })) ?? null };
  } catch (error) {
    const { code, status, field, limit, retryAfterMs } = error as ApiError;
    return { error: { code, status, field, limit, retryAfterMs } };
  }
};

/** Each resource's file adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // The default delays every invalidation until no request is running, so one slow upload would freeze the map.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action): ApiState | undefined =>
    queriesRestored.match(action)
      ? ({ queries: action.payload, mutations: {}, provided: { tags: {}, keys: {} } } as ApiState)
      : undefined,
  endpoints: () => ({}),
});
