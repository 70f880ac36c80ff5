import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { drawerStyles } from '@/components/map/MapDrawer';
import { PromotionBanner } from '@/components/plan/PromotionBanner';
import { ChipGroup, EmptyState, SearchField } from '@/components/ui';
import type { StatusFilter, WorkerFilter } from '@/hooks/useWorkerFilter';
import type { MapWorker } from '@/types/api.gen';

import { WorkerRow } from './WorkerRow';

const STATUS_FILTERS: StatusFilter[] = ['all', 'onShift', 'stale', 'onBreak', 'offShift'];

interface WorkerListProps {
  filter: WorkerFilter;
  nowMs: number;
  banner: ReactNode;
  onPressWorker: (membershipId: string) => void;
}

/** The content of the Admin map's drawer. */
export function WorkerList({ filter, nowMs, banner, onPressWorker }: WorkerListProps): ReactElement {
  const { t } = useTranslation('map');
  const { status, setStatus, query, setQuery, counts, matchingWorkers } = filter;
  const options = STATUS_FILTERS.filter((value) => counts[value] > 0 || value === status).map((value) => ({
    value,
    label: `${value === 'all' ? t('filter.all') : t(`status.${value}`)} ${counts[value]}`,
  }));

  function resetFilter(): void {
    setStatus('all');
    setQuery(undefined);
  }

  return (
    <>
      <View style={drawerStyles.header}>
        {query !== undefined && (
          <SearchField
            autoFocus={query === ''}
            value={query}
            onChangeText={setQuery}
            placeholder={t('search.placeholder')}
          />
        )}
        {banner}
        <ChipGroup label={t('filter.label')} options={options} value={status} onChange={setStatus} />
      </View>
      <BottomSheetFlatList<MapWorker>
        data={matchingWorkers}
        keyExtractor={({ membershipId }) => membershipId}
        renderItem={({ item }) => <WorkerRow worker={item} nowMs={nowMs} onPress={onPressWorker} />}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={drawerStyles.list}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('search.empty')}
            action={{ label: t('search.reset'), onPress: resetFilter }}
          />
        }
        ListFooterComponent={<PromotionBanner />}
      />
    </>
  );
}
