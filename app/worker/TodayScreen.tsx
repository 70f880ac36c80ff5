import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { StopRow } from '@/components/stops/StopRow';
import { Banner, EmptyState, GroupedList, Screen, SkeletonRows } from '@/components/ui';
import { SharingFacts } from '@/components/workday/SharingFacts';
import { TodayHeader } from '@/components/workday/TodayHeader';
import { UpcomingStopsLink } from '@/components/workday/UpcomingStopsLink';
import { UpcomingStopsSheet } from '@/components/workday/UpcomingStopsSheet';
import { WorkdayPanel } from '@/components/workday/WorkdayPanel';
import { useFeature } from '@/hooks/useAccount';
import { useErrorText } from '@/hooks/useErrorText';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import { useWorkerStops } from '@/hooks/useWorkerStops';
import type { Stop } from '@/types/api.gen';
import type { ScreenProps } from '@/types/navigation';

export function TodayScreen({ navigation, route }: ScreenProps<'Today'>): ReactElement {
  const { t } = useTranslation('workday');
  const getErrorText = useErrorText();
  const { tracker } = useServices();
  const date = useToday();
  const hasRoutes = useFeature('routes');
  const hasShift = useTrackerSelector(({ shift }) => shift !== null);
  const { stops: loadedStops, query } = useWorkerStops(date);
  const refreshProps = usePullToRefresh(() => Promise.all([query.refetch(), tracker.synchronizeWithServer()]));
  const stops = loadedStops ?? [];
  const upcomingDate = route.params?.upcomingDate ?? date;

  function openStop(stop: Stop): void {
    navigation.navigate('StopDetail', { stopId: stop.id, date });
  }

  function setUpcomingDate(newDate: string | undefined): void {
    navigation.setParams({ upcomingDate: newDate });
  }

  function renderWithoutStops(): ReactElement {
    if (!hasRoutes) return <SharingFacts />;
    if (loadedStops) {
      return <EmptyState icon="flag-outline" title={t('stops.emptyTitle')} message={t('stops.emptyMessage')} />;
    }
    if (!query.error) return <SkeletonRows count={4} />;
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t('stops.loadFailed')}
        message={getErrorText(query.error)}
        action={{ label: t('tryAgain'), icon: 'refresh', onPress: () => void query.refetch() }}
      />
    );
  }

  return (
    <Screen header={<TodayHeader />} scroll={false}>
      <GroupedList
        {...refreshProps}
        sections={[{ key: date, title: t('stops.count', { count: stops.length }), data: stops }]}
        getKey={({ id }) => id}
        renderRow={(stop) => (
          <StopRow
            stop={stop}
            number={stop.seq}
            variant={hasShift ? 'status' : 'address'}
            onPress={() => openStop(stop)}
          />
        )}
        header={
          <>
            <WorkdayPanel stops={stops} onOpenStop={openStop} />
            <ConnectionBanner query={query} />
          </>
        }
        empty={renderWithoutStops()}
        footer={hasRoutes && <UpcomingStopsLink onOpen={setUpcomingDate} />}
      />
      {upcomingDate > date && (
        <UpcomingStopsSheet
          date={upcomingDate}
          onDateChange={setUpcomingDate}
          onDismiss={() => setUpcomingDate(undefined)}
        />
      )}
    </Screen>
  );
}
