import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { TimesheetRow } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';

import { FlagBadge, type TimesheetFlag } from './FlagBadge';

function listWorkerFlags(row: TimesheetRow): TimesheetFlag[] {
  const flags: TimesheetFlag[] = [];
  if (row.autoEndedShiftCount > 0) flags.push('autoEnded');
  if (row.hasActiveShift) flags.push('active');
  if (row.correctedShiftCount > 0) flags.push('corrected');
  return flags;
}

export function WorkerTotalsRow({ row, onPress }: { row: TimesheetRow; onPress: () => void }): ReactElement {
  const { t } = useTranslation('timesheets');
  const { formatDistance, formatDuration } = useFormatters();
  const { breakSeconds, displayName, doneStopCount, onTimeRate, shiftCount, stopCount } = row;
  const flags = listWorkerFlags(row);

  const shiftSummary = joinCaption(
    t('totals.shiftCount', { count: shiftCount }),
    formatDistance(row.distanceM),
    breakSeconds >= 60 && t('totals.breakTime', { duration: formatDuration(breakSeconds) }),
  );
  const stopSummary = joinCaption(
    t('totals.stopsDone', { doneCount: doneStopCount, stopCount }),
    onTimeRate !== undefined && t('totals.onTimeRate', { percent: Math.round(onTimeRate * 100) }),
  );

  return (
    <Row
      title={displayName}
      titleAccessory={shiftCount > 0 && <Text variant="bodyStrong">{formatDuration(row.workedSeconds)}</Text>}
      caption={shiftCount > 0 ? shiftSummary : t('noShifts')}
      leading={<Avatar name={displayName} isMuted={shiftCount === 0} />}
      showChevron={false}
      onPress={onPress}
    >
      {stopCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {stopSummary}
        </Text>
      )}
      {flags.length > 0 && (
        <View style={styles.flags}>
          {flags.map((flag) => (
            <FlagBadge key={flag} flag={flag} />
          ))}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
