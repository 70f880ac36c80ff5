import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { drawerStyles } from '@/components/map/MapDrawer';
import { ReportedStopRow } from '@/components/stops/ReportedStopRow';
import { Banner, SectionLabel } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { WorkerDay } from '@/hooks/useWorkerDay';
import type { MapWorker, Stop } from '@/types/api.gen';
import { getFirstName } from '@/utils/names';
import { getWorkerStatus } from '@/utils/workerStatus';

import { listCollapsibleStops } from './currentStops';
import { describeLastSeen } from './describeWorker';
import { StopListPlaceholder } from './StopListPlaceholder';
import { WorkerStatistics } from './WorkerStatistics';
import { WorkerSummary } from './WorkerSummary';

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
  const [isExpanded, setIsExpanded] = useState(false);
  const { stops = [] } = day;
  const collapsibleStops = listCollapsibleStops(stops);
  const cause = worker.interruptionCause;

  const expandAction = {
    label: isExpanded ? t('detail.hideEarlier') : t('detail.showEarlier', { count: collapsibleStops.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <View style={drawerStyles.header}>
        <WorkerSummary worker={worker} nowMs={nowMs} />
      </View>
      <BottomSheetFlatList<Stop>
        data={isExpanded ? stops : stops.filter((stop) => !collapsibleStops.includes(stop))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReportedStopRow stop={item} number={stops.indexOf(item) + 1} />}
        contentContainerStyle={drawerStyles.list}
        ListHeaderComponent={
          <View style={[drawerStyles.stack, styles.listHeader]}>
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
            <SectionLabel action={collapsibleStops.length > 0 ? expandAction : undefined}>
              {t('detail.route')}
            </SectionLabel>
          </View>
        }
        ListEmptyComponent={<StopListPlaceholder day={day} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { marginBottom: spacing.xs },
});
