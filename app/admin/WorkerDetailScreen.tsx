import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { DrawerMessage, DrawerPlaceholder } from '@/components/map/DrawerMessage';
import { MapLayout } from '@/components/map/MapLayout';
import { Button, ButtonRow, IconButton } from '@/components/ui';
import { listCurrentStops } from '@/components/workers/currentStops';
import { WorkerDayOverlays } from '@/components/workers/WorkerDayOverlays';
import { WorkerDayPanel } from '@/components/workers/WorkerDayPanel';
import { useWorkerPosition } from '@/hooks/useLiveWorkers';
import { useServerNow } from '@/hooks/useServerNow';
import { useWorkerDay } from '@/hooks/useWorkerDay';
import { MAP_POLLING_OPTIONS, useGetMapQuery } from '@/store/mapApi';
import type { ScreenProps } from '@/types/navigation';
import { getDayCoordinates } from '@/utils/track';
import { applyPosition } from '@/utils/workerStatus';

const FIX_AGE_INTERVAL_MS = 1000;

export function WorkerDetailScreen({ navigation, route }: ScreenProps<'WorkerDetail'>): ReactElement {
  const { membershipId } = route.params;
  const { t } = useTranslation('map');
  const nowMs = useServerNow(FIX_AGE_INTERVAL_MS);
  const mapQuery = useGetMapQuery(undefined, { ...MAP_POLLING_OPTIONS, refetchOnMountOrArgChange: false });
  const storedWorker = mapQuery.data?.workers.find((candidate) => candidate.membershipId === membershipId);
  const position = useWorkerPosition(membershipId);
  const worker = storedWorker && applyPosition(storedWorker, position);
  const day = useWorkerDay(membershipId, worker);
  const { history, stops } = day;
  const lastPoint = worker?.lastPoint;

  const focus = useMemo(() => {
    const currentStops = lastPoint && listCurrentStops(stops ?? []);
    if (currentStops) return [lastPoint, ...currentStops.map(({ place }) => place)];
    return getDayCoordinates({ segments: history?.segments ?? [], stops: stops ?? [] }).concat(lastPoint ?? []);
  }, [history, stops, lastPoint]);

  function openHistory(): void {
    navigation.navigate('History', { membershipId, date: day.shiftDate });
  }

  function renderDrawer(): ReactElement {
    if (worker)
      return <WorkerDayPanel worker={worker} day={day} nowMs={nowMs} banner={<ConnectionBanner query={mapQuery} />} />;
    if (!mapQuery.data || mapQuery.isFetching || mapQuery.error) return <DrawerPlaceholder query={mapQuery} />;
    return (
      <DrawerMessage
        icon="person-remove"
        tone="neutral"
        title={t('detail.removed')}
        message={t('detail.removedMessage')}
        action={{ label: t('detail.history'), icon: 'time-outline', onPress: openHistory }}
      />
    );
  }

  return (
    <MapLayout
      mapLabel={t('detail.mapLabel')}
      drawerPercent={68}
      focus={focus}
      focusKey={[membershipId, history !== undefined, stops !== undefined].join()}
      fitLabel={t('detail.recenter')}
      topBar={<IconButton variant="floating" icon="arrow-back" label={t('back')} onPress={() => navigation.goBack()} />}
      overlays={worker && <WorkerDayOverlays worker={worker} day={day} nowMs={nowMs} />}
      footer={
        worker && (
          <ButtonRow>
            <Button variant="secondary" icon="time-outline" label={t('detail.history')} onPress={openHistory} />
            <Button
              icon="git-branch-outline"
              label={t('detail.assignRoute')}
              onPress={() => navigation.navigate('RoutePlanner', { membershipId, date: day.today })}
            />
          </ButtonRow>
        )
      }
    >
      {renderDrawer()}
    </MapLayout>
  );
}
