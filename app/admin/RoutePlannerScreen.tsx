import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ReactElement, useState } from 'react';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { LockedFeature } from '@/components/plan/LockedFeature';
import { PastRoute } from '@/components/routes/PastRoute';
import { PlannerHeader } from '@/components/routes/PlannerHeader';
import { RoutePlanner } from '@/components/routes/RoutePlanner';
import { Screen, Skeleton, SkeletonRows } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useFeature } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import { useGetItineraryQuery } from '@/store/itinerariesApi';
import type { ScreenProps } from '@/types/navigation';
import type { PlannedStop } from '@/utils/plannedStops';

export function RoutePlannerScreen({ navigation, route }: ScreenProps<'RoutePlanner'>): ReactElement {
  const { membershipId, date } = route.params;
  // Fixed at mount, so that midnight does not replace the planner and discard its draft.
  const [openingDate] = useState(useToday());
  const [movedStops, setMovedStops] = useState<PlannedStop[]>([]);
  const isUnlocked = useFeature('routes');
  const query = useGetItineraryQuery(isUnlocked ? { membershipId, date } : skipToken);
  const itinerary = query.currentData;

  function openDate(newDate: string, stops: PlannedStop[] = []): void {
    setMovedStops(stops);
    navigation.setParams({ date: newDate });
  }

  const header = <PlannerHeader itinerary={route.params} onDateChange={openDate} />;
  const banner = <ConnectionBanner query={query} />;

  if (itinerary && date < openingDate) {
    return <PastRoute itinerary={itinerary} header={header} banner={banner} />;
  }
  if (itinerary) {
    return (
      <RoutePlanner
        key={`${membershipId}/${date}`}
        itinerary={itinerary}
        movedStops={movedStops}
        banner={banner}
        openDate={openDate}
        reloadItinerary={query.refetch}
      />
    );
  }

  const skeleton = (
    <>
      <Skeleton height={216} radius={radii.card} />
      <SkeletonRows />
    </>
  );
  return (
    <Screen header={header}>
      {isUnlocked ? <QueryPlaceholder query={query} skeleton={skeleton} /> : <LockedFeature feature="routes" />}
    </Screen>
  );
}
