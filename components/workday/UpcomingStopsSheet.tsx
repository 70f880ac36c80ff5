import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { StopRow } from '@/components/stops/StopRow';
import { EmptyState, Sheet, SkeletonRows, Stepper } from '@/components/ui';
import { useMembership } from '@/hooks/useAccount';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useToday } from '@/hooks/useToday';
import { useGetItineraryQuery } from '@/store/itinerariesApi';
import { addDaysToDate } from '@/utils/dates';

interface UpcomingStopsSheetProps {
  date: string;
  onDateChange: (date: string) => void;
  onDismiss: () => void;
}

/** The worker's stops on a future `date`, read-only. */
export function UpcomingStopsSheet({ date, onDateChange, onDismiss }: UpcomingStopsSheetProps): ReactElement {
  const { t } = useTranslation('workday', { keyPrefix: 'upcoming' });
  const getDayLabel = useDayLabel('long');
  const today = useToday();
  const membershipId = useMembership().id;
  const query = useGetItineraryQuery({ membershipId, date });
  const previousDate = addDaysToDate(date, -1);

  function renderWithoutStops(): ReactElement {
    if (!query.currentData) return <QueryPlaceholder query={query} skeleton={<SkeletonRows variant="plain" />} />;
    return <EmptyState icon="calendar-outline" title={t('emptyTitle')} message={t('emptyMessage')} />;
  }

  return (
    <Sheet visible scroll={false} title={t('title')} onDismiss={onDismiss}>
      <Stepper
        label={getDayLabel(date)}
        previousLabel={t('previousDay')}
        nextLabel={t('nextDay')}
        onPrevious={previousDate > today ? () => onDateChange(previousDate) : undefined}
        onNext={() => onDateChange(addDaysToDate(date, 1))}
      />
      <ConnectionBanner query={query} />
      <FlatList
        data={query.currentData?.stops}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <StopRow stop={item} number={item.seq} variant="address" />}
        ItemSeparatorComponent={() => <Divider />}
        ListEmptyComponent={renderWithoutStops()}
      />
    </Sheet>
  );
}
