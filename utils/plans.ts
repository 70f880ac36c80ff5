import type { Company, Plan } from '@/types/api.gen';

const PLAN_RANKS: Record<Plan, number> = { free: 0, pro: 1, enterprise: 2 };

export function isUpgrade(currentPlan: Plan, newPlan: Plan): boolean {
  return PLAN_RANKS[newPlan] > PLAN_RANKS[currentPlan];
}

export function isWorkerLimitReached({ limits, workerSeatCount }: Company): boolean {
  return limits.maxWorkers !== undefined && workerSeatCount >= limits.maxWorkers;
}
