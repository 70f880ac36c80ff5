import type { Account, AuthProvider, Membership } from '@/types/api.gen';

import { buildAccount, buildMembership } from './accountFixtures';
import { authRoutes } from './authRoutes';
import { billingRoutes } from './billingRoutes';
import { meRoutes } from './meRoutes';
import type { Route } from './route';
import { teamRoutes } from './teamRoutes';

export interface AccountData {
  account: Account;
  members: Membership[];
  authProviders: AuthProvider[];
  pushToken?: string;
}

export function createAccountData(): AccountData {
  return {
    account: buildAccount({ role: 'admin' }),
    members: [buildMembership({ role: 'admin' }), buildMembership({ role: 'worker' })],
    authProviders: [],
  };
}

export const accountRoutes: Route[] = [...authRoutes, ...meRoutes, ...teamRoutes, ...billingRoutes];
