import type { Account, AccountUpdate } from '@/types/api.gen';

import { baseApi } from './baseApi';

// sessionMiddleware copies the account of these responses into the session, where screens read it with useAccount.
export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query<Account, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Account'],
    }),
    updateAccount: build.mutation<Account, AccountUpdate>({
      query: (data) => ({ url: '/me', method: 'PATCH', data }),
      // A getAccount request that is still running would otherwise bring back the old values.
      invalidatesTags: ['Account', 'Member'],
    }),
    deleteAccount: build.mutation<void, { deleteCompany: boolean }>({
      query: (params) => ({ url: '/me', method: 'DELETE', params }),
    }),
    leaveCompany: build.mutation<void, void>({
      query: () => ({ url: '/me/membership', method: 'DELETE' }),
    }),
  }),
});

export const { useDeleteAccountMutation, useGetAccountQuery, useLeaveCompanyMutation, useUpdateAccountMutation } =
  accountApi;
