import type { History } from '@/types/api.gen';

import { baseApi } from './baseApi';

export const historyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getHistory: build.query<History, { membershipId: string; date: string }>({
      query: (params) => ({ url: '/history', params }),
      providesTags: (history, error, { membershipId }) => [{ type: 'History', id: membershipId }],
    }),
  }),
});

export const { useGetHistoryQuery } = historyApi;
