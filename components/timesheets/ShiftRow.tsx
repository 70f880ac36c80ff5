import type { ReactElement } from 'react';

import { Row } from '@/components/ui';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useFormatters } from '@/hooks/useFormatters';
import type { Shift, ShiftCorrection } from '@/types/api.gen';

import { useTimesheetLabels } from './useTimesheetLabels';
import { type TimesheetFlag, WorkedTime } from './WorkedTime';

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
  const { formatDistance, getDate } = useFormatters();
  const { formatInterval } = useTimesheetLabels();
  const getDayLabel = useDayLabel();

  return (
    <Row
      showChevron
      title={getDayLabel(getDate(shift.startedAt))}
      caption={`${formatInterval(shift)} · ${formatDistance(shift.distanceM)}`}
      trailing={<WorkedTime seconds={shift.workedSeconds} flag={getShiftFlag(shift, corrections)} />}
      onPress={onPress}
    />
  );
}
