import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { calculatePathLengthM } from '@/utils/geo';
import { getStopStatus } from '@/utils/stops';

import { RouteMap } from './RouteMap';
import type { BestOrder } from './useBestOrder';
import { useDueTimeEstimate } from './useDueTimeEstimate';
import type { RouteDraft } from './useRouteDraft';

interface RouteSummaryCardProps {
  /** Must have at least one stop. */
  draft: RouteDraft;
  bestOrder: BestOrder;
}

export function RouteSummaryCard({ draft, bestOrder }: RouteSummaryCardProps): ReactElement {
  const { t } = useTranslation('routes');
  const { formatDistance, formatDuration } = useFormatters();
  const { stops } = draft;
  const { estimate } = useDueTimeEstimate(draft, (stops.find(draft.isUpcoming) ?? stops[0]).dueAt);
  const durationSeconds = estimate?.cost.durationSeconds;
  const distanceM = calculatePathLengthM(stops.map(({ place }) => place));
  const markers = stops.map((stop) => {
    const savedStop = draft.findSavedStop(stop);
    return {
      key: stop.key,
      place: stop.place,
      stop: savedStop && getStopStatus(savedStop) !== 'pending' ? savedStop : undefined,
    };
  });
  const durationKey = stops.every(draft.isUpcoming) ? 'planner.duration' : 'planner.remainingDuration';

  return (
    <Card padded={false}>
      <RouteMap markers={markers} endPlace={bestOrder.options.endPlace} />
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text variant="rowTitle">{`${t('stopCount', { count: stops.length })} · ${formatDistance(distanceM)}`}</Text>
          <Text variant="caption" color="textSecondary">
            {durationSeconds
              ? t(durationKey, { duration: formatDuration(durationSeconds) })
              : t('planner.straightLine')}
          </Text>
        </View>
        {bestOrder.isAvailable && (
          <Button
            variant="secondary"
            size="small"
            icon="flash"
            label={t('bestOrder.title')}
            loading={bestOrder.isOptimizing}
            onPress={() => void bestOrder.applyBestOrder()}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.rowInset,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
