import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerNow } from '@/hooks/useServerNow';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import { joinCaption } from '@/utils/format';

const SUMMARY_DURATION_MS = 8 * 3_600_000;
const END_REASON_DURATION_MS = 24 * 3_600_000;

/** Sums up the workday that has just ended, and says why if the worker did not end it. */
export function EndedShiftSummary(): ReactElement | null {
  const { t } = useTranslation('workday');
  const navigation = useNavigation();
  const { formatDistance, formatDuration, formatTime } = useFormatters();
  const nowMs = useServerNow(60_000);
  const endedShift = useTrackerSelector((snapshot) => snapshot.endedShift);
  if (!endedShift) return null;

  const { distanceM, endedAtMs, reason, workedMs } = endedShift;
  const isEndedByWorker = reason === 'endedHere' || reason === 'worker';
  if (nowMs - endedAtMs > (isEndedByWorker ? SUMMARY_DURATION_MS : END_REASON_DURATION_MS)) return null;

  return (
    <RowGroup>
      <Row
        leading={
          <IconTile icon={isEndedByWorker ? 'checkmark' : 'alert'} tone={isEndedByWorker ? 'success' : 'warning'} />
        }
        title={t('ended', { time: formatTime(endedAtMs) })}
        caption={joinCaption(formatDuration(workedMs / 1000), formatDistance(distanceM))}
        onPress={() => navigation.navigate('WorkerTabs', { screen: 'MyHours' })}
      >
        {!isEndedByWorker && (
          <Text variant="caption" color="warning">
            {t(`endReasons.${reason}`)}
          </Text>
        )}
      </Row>
    </RowGroup>
  );
}
