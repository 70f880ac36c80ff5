import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { DrawerMessage, DrawerPlaceholder } from '@/components/map/DrawerMessage';
import type { MapDrawerHandle } from '@/components/map/MapDrawer';
import { MapLayout } from '@/components/map/MapLayout';
import { MapTopBar } from '@/components/map/MapTopBar';
import { WorkerPins } from '@/components/map/WorkerPins';
import { Zones } from '@/components/map/Zones';
import { PromotionBanner } from '@/components/plan/PromotionBanner';
import { useBackPress } from '@/components/ui';
import { WorkerGroupSheet } from '@/components/workers/WorkerGroupSheet';
import { WorkerList } from '@/components/workers/WorkerList';
import { useCompany } from '@/hooks/useAccount';
import { usePinCoordinates } from '@/hooks/useLiveWorkers';
import { useServerNow } from '@/hooks/useServerNow';
import { useWorkerFilter } from '@/hooks/useWorkerFilter';
import { useWorkers } from '@/hooks/useWorkers';
import { MAP_POLLING_OPTIONS, useGetMapQuery } from '@/store/mapApi';
import type { ScreenProps } from '@/types/navigation';

const FIX_AGE_INTERVAL_MS = 5000;

export function MapScreen({ navigation }: ScreenProps<'Map'>): ReactElement {
  const { t } = useTranslation('map');
  const company = useCompany();
  const nowMs = useServerNow(FIX_AGE_INTERVAL_MS);
  const isFocused = useIsFocused();
  const mapQuery = useGetMapQuery(undefined, isFocused ? MAP_POLLING_OPTIONS : undefined);
  const workers = useWorkers();
  const filter = useWorkerFilter(workers, nowMs);
  const pinCoordinates = usePinCoordinates(filter.matchingWorkers);
  const drawerRef = useRef<MapDrawerHandle>(null);
  const [groupIds, setGroupIds] = useState<string[]>();
  const snapshot = mapQuery.data;
  const isSearching = filter.query !== undefined;

  const openWorker = useCallback(
    (membershipId: string) => {
      setGroupIds(undefined);
      navigation.navigate('WorkerDetail', { membershipId });
    },
    [navigation],
  );

  function toggleSearch(): void {
    filter.setQuery(isSearching ? undefined : '');
    drawerRef.current?.moveDrawer(isSearching ? 'default' : 'expanded');
  }

  useBackPress(isFocused && isSearching, toggleSearch);

  function renderDrawer(): ReactElement {
    if (!snapshot) return <DrawerPlaceholder isCompact query={mapQuery} />;
    const banner = <ConnectionBanner query={mapQuery} />;
    if (workers.length > 0)
      return <WorkerList filter={filter} nowMs={nowMs} banner={banner} onPressWorker={openWorker} />;

    const isInviting = company.workerSeatCount === 0;
    const key = isInviting ? 'emptyCompany' : 'pendingInvite';
    return (
      <DrawerMessage
        isCompact
        icon="people"
        title={t(`${key}.title`)}
        message={t(`${key}.message`)}
        action={{
          label: t(`${key}.action`),
          icon: 'person-add',
          onPress: () => navigation.navigate('Team', { isInviting }),
        }}
      >
        {banner}
        <PromotionBanner />
      </DrawerMessage>
    );
  }

  return (
    <>
      <MapLayout
        drawerRef={drawerRef}
        mapLabel={t('label')}
        drawerPercent={50}
        focus={pinCoordinates.length > 0 ? pinCoordinates : (snapshot?.places ?? [])}
        focusKey={`${filter.status} ${filter.query ?? ''} ${pinCoordinates.length > 0}`}
        fitLabel={t('showEveryone')}
        topBar={
          <MapTopBar
            counts={filter.counts}
            hasLoadFailed={Boolean(mapQuery.error)}
            isSearching={isSearching}
            onToggleSearch={toggleSearch}
          />
        }
        overlays={
          <>
            {snapshot && <Zones places={snapshot.places} hasMorePlaces={snapshot.hasMorePlaces} />}
            <WorkerPins
              workers={filter.matchingWorkers}
              nowMs={nowMs}
              onPressWorker={openWorker}
              onPressGroup={setGroupIds}
            />
          </>
        }
      >
        {renderDrawer()}
      </MapLayout>
      {groupIds && (
        <WorkerGroupSheet
          workers={workers.filter(({ membershipId }) => groupIds.includes(membershipId))}
          nowMs={nowMs}
          onPressWorker={openWorker}
          onDismiss={() => setGroupIds(undefined)}
        />
      )}
    </>
  );
}
