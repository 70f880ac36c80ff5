import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { LockedFeature } from '@/components/plan/LockedFeature';
import { DateStepper } from '@/components/routes/DateStepper';
import { ItineraryRow } from '@/components/routes/ItineraryRow';
import { RemovedWorkerRow } from '@/components/routes/RemovedWorkerRow';
import { RouteTotals } from '@/components/routes/RouteTotals';
import {
  EmptyState,
  GroupedList,
  Header,
  type HeaderAction,
  IconTile,
  Row,
  RowGroup,
  Screen,
  SearchField,
} from '@/components/ui';
import { useCompany, useFeature } from '@/hooks/useAccount';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';
import { useListItinerariesQuery } from '@/store/itinerariesApi';
import type { ItinerarySummary } from '@/types/api.gen';
import type { ScreenProps } from '@/types/navigation';
import { matchesQuery } from '@/utils/names';

const MAX_WORKER_COUNT_WITHOUT_SEARCH = 12;

/** Ranks the itineraries that an admin can still help: late ones, then those at risk. */
function getUrgency({ progress }: ItinerarySummary): number {
  if (progress?.lateCount) return 2;
  return progress?.predictedDelaySeconds === undefined ? 0 : 1;
}

export function RoutesScreen(props: ScreenProps<'Routes'>): ReactElement {
  const { t } = useTranslation('routes');
  const company = useCompany();
  if (useFeature('routes')) {
    return <ItineraryBrowser {...props} />;
  }
  return (
    <Screen header={<Header overline={company.name} title={t('title')} />}>
      <LockedFeature feature="routes" />
    </Screen>
  );
}

function ItineraryBrowser({ navigation }: ScreenProps<'Routes'>): ReactElement {
  const { t } = useTranslation('routes');
  const company = useCompany();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const date = selectedDate ?? today;
  const query = useListItinerariesQuery({ date });
  const refresh = usePullToRefresh(query.refetch);

  const itineraries = query.currentData?.itineraries ?? [];
  const matches = itineraries.filter(({ displayName }) => matchesQuery(displayName, searchText));
  const hasRoutes = itineraries.some(({ progress }) => progress);

  const importStops = (): void => navigation.navigate('Import', { kind: 'stops', date: date < today ? today : date });
  const actions: HeaderAction[] = [{ icon: 'cloud-upload-outline', label: t('list.import'), onPress: importStops }];
  if (date !== today) {
    actions.unshift({ icon: 'today-outline', label: t('list.goToToday'), onPress: () => setSelectedDate(undefined) });
  }

  function renderOverview(): ReactElement | null {
    if (hasRoutes) return <RouteTotals itineraries={itineraries} />;
    if (itineraries.length === 0 || date < today) return null;
    return (
      <RowGroup>
        <Row
          leading={<IconTile icon="document-text" />}
          title={t('list.importTitle')}
          caption={t('list.importCaption')}
          onPress={importStops}
        />
      </RowGroup>
    );
  }

  function renderEmptyList(): ReactElement {
    if (!query.currentData) return <QueryPlaceholder query={query} />;
    if (itineraries.length > 0) {
      return <EmptyState icon="search" title={t('list.noMatch')} />;
    }
    return (
      <EmptyState
        icon="people"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{
          label: t('list.invite'),
          icon: 'person-add',
          onPress: () => navigation.navigate('Team', { isInviting: true }),
        }}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      header={<Header overline={company.name} title={t('title')} actions={actions} />}
      banner={query.currentData && <ConnectionBanner query={query} />}
    >
      <GroupedList
        {...refresh}
        header={
          <>
            <DateStepper date={date} onChange={setSelectedDate} />
            {(itineraries.length > MAX_WORKER_COUNT_WITHOUT_SEARCH || searchText !== '') && (
              <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('list.search')} />
            )}
            {searchText === '' && renderOverview()}
          </>
        }
        sections={[
          { key: 'unassigned', title: t('list.unassigned'), data: matches.filter(({ isRemoved }) => isRemoved) },
          {
            key: 'planned',
            title: t('list.planned'),
            data: matches
              .filter(({ progress, isRemoved }) => progress && !isRemoved)
              .sort((first, second) => getUrgency(second) - getUrgency(first)),
          },
          { key: 'unplanned', title: t('list.unplanned'), data: matches.filter(({ progress }) => !progress) },
        ]}
        getKey={({ membershipId }) => membershipId}
        renderRow={(itinerary) =>
          itinerary.isRemoved ? (
            <RemovedWorkerRow itinerary={itinerary} date={date} />
          ) : (
            <ItineraryRow
              itinerary={itinerary}
              canPlan={date >= today}
              hasStarted={date <= today}
              onPress={() => navigation.navigate('RoutePlanner', { membershipId: itinerary.membershipId, date })}
            />
          )
        }
        empty={renderEmptyList()}
      />
    </Screen>
  );
}
