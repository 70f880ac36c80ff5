import type { AlertCategory, AlertPage, AlertSelection, UnreadAlertCounts } from '@/types/api.gen';

import { baseApi } from './baseApi';

const alertsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listAlerts: build.infiniteQuery<AlertPage, { category?: AlertCategory }, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({ url: '/alerts', params: { ...queryArg, cursor: pageParam || undefined } }),
      providesTags: ['Alert'],
    }),
    countUnreadAlerts: build.query<UnreadAlertCounts, void>({
      query: () => ({ url: '/alerts/unread' }),
      providesTags: ['Alert'],
    }),
    markAlertsRead: build.mutation<UnreadAlertCounts, AlertSelection>({
      query: (data) => ({ method: 'post', url: '/alerts/read', data }),
      invalidatesTags: (counts) => (counts ? ['Alert'] : []),
    }),
  }),
});

export const { useCountUnreadAlertsQuery, useListAlertsInfiniteQuery, useMarkAlertsReadMutation } = alertsApi;
