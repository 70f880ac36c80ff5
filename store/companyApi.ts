import type { Account, Company, CompanyInput, CompanyUpdate, JoinRequest } from '@/types/api.gen';

import { baseApi } from './baseApi';

export const companyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // The tag also applies after a failure: if only the response was lost, the reloaded account has the company.
    createCompany: build.mutation<Account, CompanyInput>({
      query: (data) => ({ url: '/companies', method: 'POST', data }),
      invalidatesTags: ['Account'],
    }),
    joinCompany: build.mutation<Account, JoinRequest>({
      query: (data) => ({ url: '/join', method: 'POST', data }),
      invalidatesTags: ['Account'],
    }),
    updateCompany: build.mutation<Company, CompanyUpdate>({
      query: (data) => ({ url: '/company', method: 'PATCH', data }),
      invalidatesTags: ['History', 'Itinerary', 'Map', 'Timesheet'],
    }),
  }),
});

export const { useCreateCompanyMutation, useJoinCompanyMutation, useUpdateCompanyMutation } = companyApi;
