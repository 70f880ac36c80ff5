import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useFormatters } from '@/hooks/useFormatters';
import type { Shift, ShiftCorrection } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';

import { FlagBadge, type TimesheetFlag } from './FlagBadge';
import { useTimesheetLabels } from './useTimesheetLabels';

interface ShiftRowProps {
  shift: Shift;
  corrections: ShiftCorrection[];
  onPress: () => void;
}

function getShiftFlag({ state }: Shift, corrections: ShiftCorrection[]): TimesheetFlag | undefined {
  if (state !== 'ended') return state;
  if (corrections.some(({ previousStartedAt }) => !previousStartedAt)) return 'added';
  return corrections.length > 0 ? 'corrected' : undefined;
}

export function ShiftRow({ shift, corrections, onPress }: ShiftRowProps): ReactElement {
  const { formatDistance, formatDuration, getDate } = useFormatters();
  const { formatInterval } = useTimesheetLabels();
  const getDayLabel = useDayLabel();
  const flag = getShiftFlag(shift, corrections);

  return (
    <Row
      showChevron
      title={getDayLabel(getDate(shift.startedAt))}
      caption={joinCaption(formatInterval(shift), formatDistance(shift.distanceM))}
      trailing={
        <View style={styles.total}>
          <Text variant="bodyStrong">{formatDuration(shift.workedSeconds)}</Text>
          {flag && <FlagBadge flag={flag} />}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'flex-end', gap: 2 },
});
