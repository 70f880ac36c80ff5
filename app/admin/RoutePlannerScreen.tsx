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

export function RoutePlannerScreen({ route }: ScreenProps<'RoutePlanner'>): ReactElement {
  const { membershipId, date } = route.params;
  // Fixed at mount, so that midnight does not replace the planner and discard its draft.
  const [openingDate] = useState(useToday());
  const isUnlocked = useFeature('routes');
  const query = useGetItineraryQuery(isUnlocked ? { membershipId, date } : skipToken);
  const itinerary = query.currentData;
  const banner = <ConnectionBanner query={query} />;

  if (itinerary && date < openingDate) {
    return <PastRoute itinerary={itinerary} banner={banner} />;
  }
  if (itinerary) {
    return (
      <RoutePlanner
        key={`${membershipId}/${date}`}
        itinerary={itinerary}
        banner={banner}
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
    <Screen header={<PlannerHeader itinerary={route.params} />}>
      {isUnlocked ? <QueryPlaceholder query={query} skeleton={skeleton} /> : <LockedFeature feature="routes" />}
    </Screen>
  );
}
