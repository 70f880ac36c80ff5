import { buildCompany, COMPANY_ID, PLAN_LIMITS } from './accountFixtures';
import { defineRoute, type Route } from './route';

export const billingRoutes: Route[] = [
  defineRoute('get', '/plans', () => ({
    plans: (['free', 'pro', 'enterprise'] as const).map((plan) => ({ plan, limits: PLAN_LIMITS[plan] })),
  })),
  defineRoute('post', '/billing/purchases', ({ data, body: { plan } }) => {
    data.account.company = buildCompany({ ...data.account.company, plan, limits: PLAN_LIMITS[plan] });
    return data.account.company;
  }),
  defineRoute('post', '/billing/upgrade-requests', () => undefined),
  defineRoute('post', '/support-tickets', ({ body }) => ({
    ...body,
    id: 'ticket-1',
    companyId: COMPANY_ID,
    createdAt: new Date().toISOString(),
  })),
];
