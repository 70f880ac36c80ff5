import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Row, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { TimesheetRow } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';

import { type TimesheetFlag, WorkedTime } from './WorkedTime';

function getWorkerFlag(row: TimesheetRow): TimesheetFlag | undefined {
  if (row.autoEndedShiftCount > 0) return 'autoEnded';
  if (row.hasActiveShift) return 'active';
  return row.correctedShiftCount > 0 ? 'corrected' : undefined;
}

export function WorkerTotalsRow({ row, onPress }: { row: TimesheetRow; onPress: () => void }): ReactElement {
  const { t } = useTranslation('timesheets');
  const { formatDistance, formatDuration } = useFormatters();
  const { breakSeconds, displayName, doneStopCount, onTimeRate, shiftCount, stopCount } = row;

  const shiftSummary = `${t('totals.shiftCount', { count: shiftCount })} · ${formatDistance(row.distanceM)}`;
  const details = joinCaption(
    breakSeconds >= 60 && t('totals.breakTime', { duration: formatDuration(breakSeconds) }),
    stopCount > 0 && t('totals.stopsDone', { doneCount: doneStopCount, stopCount }),
    onTimeRate !== undefined && t('totals.onTimeRate', { percent: Math.round(onTimeRate * 100) }),
  );

  return (
    <Row
      title={displayName}
      caption={shiftCount > 0 ? shiftSummary : t('noShifts')}
      leading={<Avatar name={displayName} isMuted={shiftCount === 0} />}
      trailing={shiftCount > 0 && <WorkedTime seconds={row.workedSeconds} flag={getWorkerFlag(row)} />}
      onPress={onPress}
    >
      {details !== '' && (
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      )}
    </Row>
  );
}
