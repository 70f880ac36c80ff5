import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup } from '@/components/ui';
import { useMembership } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import { useGetItineraryQuery } from '@/store/itinerariesApi';
import { addDaysToDate } from '@/utils/dates';

/** Leads to tomorrow's stops. Loading them here also caches them for a day that begins offline. */
export function UpcomingStopsLink({ onOpen }: { onOpen: (date: string) => void }): ReactElement {
  const { t } = useTranslation('workday', { keyPrefix: 'upcoming' });
  const membershipId = useMembership().id;
  const date = addDaysToDate(useToday(), 1);
  const hasShift = useTrackerSelector(({ shift }) => shift !== null);
  // During a shift, every arrival and outcome would reload this query.
  const { currentData } = useGetItineraryQuery({ membershipId, date }, { skip: hasShift });
  const count = currentData?.stops.length ?? 0;

  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="calendar-outline" />}
        title={t('title')}
        caption={count > 0 ? t('tomorrowCount', { count }) : undefined}
        onPress={() => onOpen(date)}
      />
    </RowGroup>
  );
}
