import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { drawerStyles } from '@/components/map/MapDrawer';
import { SectionLabel, Statistics } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerNow } from '@/hooks/useServerNow';
import type { History } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';
import { sumShifts } from '@/utils/shiftTotals';
import { buildTimeline, type TimelineEntry } from '@/utils/timeline';

import { TimelineRow } from './TimelineRow';

const WORKED_TIME_INTERVAL_MS = 30_000;

function DayStatistics({ history }: { history: History }): ReactElement {
  const { t } = useTranslation('history');
  const { formatDistance, formatDuration } = useFormatters();
  const totals = sumShifts(history.shifts, useServerNow(WORKED_TIME_INTERVAL_MS));
  const dueStops = history.stops.filter(({ state }) => state !== 'pending');

  const items: { label: string; value: string }[] = [
    { label: t('worked'), value: formatDuration(totals.workedSeconds) },
    { label: t('distance'), value: formatDistance(totals.distanceM) },
  ];
  if (dueStops.length > 0) {
    const onTimeCount = dueStops.filter(({ isOnTime }) => isOnTime).length;
    items.push({ label: t('onTime'), value: `${onTimeCount} / ${dueStops.length}` });
  }
  return <Statistics items={items} />;
}

interface TimelineProps {
  history: History;
  /** For a worker whose first name, which is all that the top bar shows, is also another worker's. */
  showsFullName: boolean;
  onSelectTime?: (timeMs: number) => void;
}

/** Memoized, so that the frames of a replay do not render it. */
export const Timeline = memo(function Timeline({ history, showsFullName, onSelectTime }: TimelineProps): ReactElement {
  const { t } = useTranslation('history');
  return (
    <BottomSheetFlatList<TimelineEntry>
      data={buildTimeline(history)}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => (
        <TimelineRow entry={item} onPress={onSelectTime && (() => onSelectTime(item.timeMs))} />
      )}
      contentContainerStyle={drawerStyles.list}
      ListHeaderComponent={
        <View style={drawerStyles.stack}>
          <DayStatistics history={history} />
          <SectionLabel>{joinCaption(t('timeline'), showsFullName && history.displayName)}</SectionLabel>
        </View>
      }
    />
  );
});
