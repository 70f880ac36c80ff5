import type { Account, Company, Feature, Membership, Plan, PlanLimits, Role } from '@/types/api.gen';

export const SESSION_TOKEN = 'session-token';
export const SIGN_IN_CODE = '482913';
export const INVITE_CODE = 'K7M2QX';
export const COMPANY_ID = 'company-1';
const ADMIN_MEMBERSHIP_ID = 'membership-admin';
export const WORKER_MEMBERSHIP_ID = 'membership-worker';

const CREATED_AT = '2026-01-05T12:00:00Z';
const PRO_FEATURES: Feature[] = [
  'places',
  'routes',
  'notifications',
  'breaks',
  'interruptionCauses',
  'timesheets',
  'adFree',
];

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { maxWorkers: 3, historyDays: 1, features: [] },
  pro: { maxWorkers: 20, historyDays: 30, features: PRO_FEATURES },
  enterprise: { historyDays: 90, features: [...PRO_FEATURES, 'prioritySupport'] },
};

export function buildCompany(overrides: Partial<Company> = {}): Company {
  const plan = overrides.plan ?? 'pro';
  return {
    id: COMPANY_ID,
    name: 'Ruta Norte',
    timeZone: 'America/Montevideo',
    limits: PLAN_LIMITS[plan],
    workerSeatCount: 1,
    mapCenter: { lat: -34.9033, lon: -56.1882 },
    createdAt: CREATED_AT,
    ...overrides,
    plan,
  };
}

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  const identity =
    overrides.role === 'admin'
      ? { id: ADMIN_MEMBERSHIP_ID, displayName: 'Ana Torres', email: 'ana@example.com' }
      : { id: WORKER_MEMBERSHIP_ID, displayName: 'Mateo Silva', email: 'mateo@example.com' };
  return { ...identity, companyId: COMPANY_ID, role: 'worker', status: 'active', ...overrides };
}

/** Builds the account of a member of Ruta Norte. Without `role`, the user has no company. */
export function buildAccount({ role, plan }: { role?: Role; plan?: Plan } = {}): Account {
  const membership = buildMembership({ role: role ?? 'admin' });
  return {
    user: {
      id: `user-${membership.role}`,
      email: membership.email ?? '',
      displayName: membership.displayName,
      language: 'en',
      distanceUnit: 'km',
      mutedNotificationTypes: [],
      createdAt: CREATED_AT,
    },
    ...(role && { membership, company: buildCompany({ plan }) }),
    hasPhotoStorage: true,
    serverTime: new Date().toISOString(),
  };
}
