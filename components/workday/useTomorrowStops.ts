import { useFeature, useMembership } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import { useGetItineraryQuery } from '@/store/itinerariesApi';
import type { Stop } from '@/types/api.gen';
import { addDaysToDate } from '@/utils/dates';

/** Returns the worker's stops for tomorrow. The response is cached, so a day that begins offline has its stops. */
export function useTomorrowStops({ skip }: { skip: boolean }): Stop[] {
  const membershipId = useMembership().id;
  const date = addDaysToDate(useToday(), 1);
  const hasRoutes = useFeature('routes');
  const { currentData } = useGetItineraryQuery({ membershipId, date }, { skip: skip || !hasRoutes });
  return currentData?.stops ?? [];
}
