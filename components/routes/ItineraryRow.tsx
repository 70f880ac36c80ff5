import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, ProgressBar, Row, Text } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { ItineraryProgress, ItinerarySummary } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';

interface ItineraryRowProps {
  itinerary: ItinerarySummary;
  /** False for a past date. */
  canPlan: boolean;
  /** False for a future date, which has no progress to show. */
  hasStarted: boolean;
  onPress: () => void;
}

/** Returns the most urgent fact about an itinerary, or undefined while it runs on time. */
function getStatusBadge(
  progress: ItineraryProgress,
  t: TFunction<'routes'>,
): { label: string; tone: Tone } | undefined {
  const { stopCount, doneCount, lateCount, missedCount, failedCount, predictedDelaySeconds } = progress;
  if (lateCount > 0) return { label: t('list.lateCount', { count: lateCount }), tone: 'danger' };
  if (predictedDelaySeconds !== undefined) return { label: t('stopStatus.atRisk'), tone: 'warning' };
  if (missedCount > 0) return { label: t('list.missedCount', { count: missedCount }), tone: 'danger' };
  if (failedCount > 0) return { label: t('list.failedCount', { count: failedCount }), tone: 'danger' };
  if (doneCount === stopCount) return { label: t('list.finished'), tone: 'success' };
  return undefined;
}

export function ItineraryRow({ itinerary, canPlan, hasStarted, onPress }: ItineraryRowProps): ReactElement {
  const { t } = useTranslation('routes');
  const { formatTime } = useFormatters();
  const { displayName, progress } = itinerary;
  const avatar = <Avatar name={displayName} isMuted={!progress} />;

  if (!progress) {
    const planLabel = (
      <Text variant="bodyStrong" color="accent">
        {t('list.planRoute')}
      </Text>
    );
    return canPlan ? (
      <Row title={displayName} leading={avatar} trailing={planLabel} onPress={onPress} />
    ) : (
      <Row title={displayName} leading={avatar} />
    );
  }

  const { stopCount, doneCount, nextPlaceName, nextDueAt } = progress;
  const nextStop = nextDueAt && `${formatTime(nextDueAt)} ${nextPlaceName}`;
  if (!hasStarted) {
    const caption = joinCaption(t('stopCount', { count: stopCount }), nextStop);
    return <Row title={displayName} caption={caption} captionLineCount={1} leading={avatar} onPress={onPress} />;
  }

  const badge = getStatusBadge(progress, t);
  return (
    <Row
      title={displayName}
      titleAccessory={badge && <Badge {...badge} />}
      caption={nextStop && t('list.nextStop', { stop: nextStop })}
      captionLineCount={1}
      leading={avatar}
      showChevron={false}
      onPress={onPress}
    >
      <View style={styles.progress}>
        <View style={styles.bar}>
          <ProgressBar
            label={t('list.doneCount', { doneCount, stopCount })}
            progress={doneCount / stopCount}
            tone={doneCount === stopCount ? 'success' : 'accent'}
          />
        </View>
        <Text variant="captionStrong" color="textSecondary">{`${doneCount} / ${stopCount}`}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
  bar: { flex: 1 },
});
