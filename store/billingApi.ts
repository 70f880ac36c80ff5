import type { PlanOffer } from '@/services/billing';
import type { Services } from '@/services/services';
import type {
  Company,
  PlanList,
  PurchaseInput,
  SupportTicket,
  SupportTicketInput,
  UpgradeRequest,
} from '@/types/api.gen';

import { baseApi } from './baseApi';

export const billingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPlans: build.query<PlanList, void>({
      query: () => ({ url: '/plans' }),
      providesTags: ['Plan'],
    }),
    listPlanOffers: build.query<PlanOffer[], void>({
      queryFn: async (_, { extra }) => {
        try {
          return { data: await (extra as Services).billing.getPlans() };
        } catch {
          return { error: { code: 'serverUnreachable' } };
        }
      },
    }),
    recordPurchase: build.mutation<Company, PurchaseInput>({
      query: (data) => ({ url: '/billing/purchases', method: 'POST', data }),
      invalidatesTags: ['History', 'Itinerary', 'Map', 'Place', 'Timesheet'],
    }),
    requestUpgrade: build.mutation<void, UpgradeRequest>({
      query: (data) => ({ url: '/billing/upgrade-requests', method: 'POST', data }),
    }),
    createSupportTicket: build.mutation<SupportTicket, SupportTicketInput>({
      query: (data) => ({ url: '/support-tickets', method: 'POST', data }),
    }),
  }),
});

export const {
  useCreateSupportTicketMutation,
  useListPlanOffersQuery,
  useListPlansQuery,
  useRecordPurchaseMutation,
  useRequestUpgradeMutation,
} = billingApi;
