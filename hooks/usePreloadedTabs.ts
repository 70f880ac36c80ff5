import { useListAlertsInfiniteQuery } from '@/store/alertsApi';
import { useGetMemberTimesheetQuery } from '@/store/timesheetsApi';
import { getWeekPeriod } from '@/utils/periods';

import { useMembership } from './useAccount';
import { useToday } from './useToday';

const selectNothing = (): object => ({});

/**
 * Subscribes to the first query of Alerts or My hours. A tab mounts on its first visit, and if that happens offline,
 * only data that is already in the offline cache can be shown.
 */
export function usePreloadedTabs(): void {
  const { id: membershipId, role } = useMembership();
  const week = getWeekPeriod(useToday());
  useListAlertsInfiniteQuery({}, { skip: role !== 'admin', selectFromResult: selectNothing });
  useGetMemberTimesheetQuery({ membershipId, ...week }, { skip: role !== 'worker', selectFromResult: selectNothing });
}
