import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StopReport } from '@/components/history/StopReport';
import { drawerStyles } from '@/components/map/MapDrawer';
import { StopRow } from '@/components/stops/StopRow';
import { Banner, IconTile, Row, SectionLabel, SkeletonRows } from '@/components/ui';
import { useFeature } from '@/hooks/useAccount';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormatters } from '@/hooks/useFormatters';
import type { WorkerDay } from '@/hooks/useWorkerDay';
import type { MapWorker, Stop } from '@/types/api.gen';
import { getFirstName } from '@/utils/names';
import { getWorkerStatus } from '@/utils/workerStatus';

import { describeLastSeen } from './describeWorker';
import { WorkerStatistics } from './WorkerStatistics';
import { WorkerSummary } from './WorkerSummary';

const StopEntry = memo(function StopEntry({ stop, number }: { stop: Stop; number: number }): ReactElement {
  return (
    <>
      <StopRow stop={stop} number={number} />
      <StopReport stop={stop} indent={42} />
    </>
  );
});

interface WorkerDayPanelProps {
  worker: MapWorker;
  day: WorkerDay;
  nowMs: number;
  banner: ReactNode;
}

/** The content of Worker detail's drawer. */
export function WorkerDayPanel({ worker, day, nowMs, banner }: WorkerDayPanelProps): ReactElement {
  const { t } = useTranslation('map');
  const formatters = useFormatters();
  const getErrorText = useErrorText();
  const hasRoutes = useFeature('routes');
  const cause = worker.interruptionCause;

  function renderEmptyList(): ReactElement {
    if (day.stops) {
      const leading = <IconTile icon={hasRoutes ? 'git-branch' : 'lock-closed'} tone="neutral" />;
      return (
        <Row
          title={t(hasRoutes ? 'detail.noRoute' : 'detail.routesLocked')}
          titleColor="textSecondary"
          leading={leading}
        />
      );
    }
    if (!day.error) return <SkeletonRows count={2} />;
    return (
      <Row
        title={getErrorText(day.error)}
        titleColor="textSecondary"
        leading={<IconTile icon="cloud-offline" tone="neutral" />}
      />
    );
  }

  return (
    <>
      <View style={drawerStyles.header}>
        <WorkerSummary worker={worker} nowMs={nowMs} />
      </View>
      <BottomSheetFlatList<Stop>
        data={day.stops}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => <StopEntry stop={item} number={index + 1} />}
        contentContainerStyle={drawerStyles.list}
        ListHeaderComponent={
          <View style={drawerStyles.stack}>
            {banner}
            {getWorkerStatus(worker, nowMs) === 'stale' && (
              <Banner
                title={describeLastSeen(worker, nowMs, t, formatters)}
                message={
                  cause
                    ? t(`causeDetail.${cause}`, { name: getFirstName(worker.displayName) })
                    : t('detail.staleMessage')
                }
              />
            )}
            <WorkerStatistics worker={worker} day={day} nowMs={nowMs} />
            <SectionLabel>{t('detail.route')}</SectionLabel>
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
      />
    </>
  );
}
