import type { Account, Company, Feature, Membership } from '@/types/api.gen';

import { useAppSelector } from './useStore';

/** Returns the account of the signed-in user. Only screens behind the sign-in may call it. */
export function useAccount(): Account {
  const account = useAppSelector((state) => state.session.account);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}

/** Returns the user's company. Only admin and worker screens may call it. */
export function useCompany(): Company {
  const { company } = useAccount();
  if (!company) throw new Error('useCompany requires an active membership');
  return company;
}

/** Returns the user's membership. Only admin and worker screens may call it. */
export function useMembership(): Membership {
  const { membership } = useAccount();
  if (!membership) throw new Error('useMembership requires an active membership');
  return membership;
}

/** Whether the company's plan includes `feature`. */
export function useFeature(feature: Feature): boolean {
  return useAppSelector((state) => state.session.account?.company?.limits.features.includes(feature) ?? false);
}
