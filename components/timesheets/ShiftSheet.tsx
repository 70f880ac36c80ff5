import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Action,
  Banner,
  Button,
  ButtonRow,
  IconTile,
  Row,
  RowGroup,
  Sheet,
  Statistics,
  Text,
} from '@/components/ui';
import { useCompany } from '@/hooks/useAccount';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { Shift, ShiftCorrection } from '@/types/api.gen';
import { countDaysBetween } from '@/utils/dates';

import { useTimesheetLabels } from './useTimesheetLabels';

interface ShiftSheetProps {
  shift: Shift;
  corrections: ShiftCorrection[];
  editAction: Action;
  onDismiss: () => void;
}

function CorrectionRow({ correction }: { correction: ShiftCorrection }): ReactElement {
  const { t } = useTranslation('timesheets', { keyPrefix: 'shift' });
  const { formatTime } = useFormatters();
  const { formatInterval } = useTimesheetLabels();
  const { authorName, previousStartedAt: startedAt, previousEndedAt: endedAt, reason } = correction;

  function describeChange(): string {
    if (!startedAt) return formatInterval(correction);
    if (!endedAt) return t('endedAt', { time: formatTime(correction.endedAt) });
    return t('change', { previous: formatInterval({ startedAt, endedAt }), current: formatInterval(correction) });
  }

  return (
    <Row
      leading={<IconTile icon="create-outline" />}
      title={t(startedAt ? 'changedBy' : 'addedBy', { name: authorName })}
      caption={describeChange()}
    >
      {reason ? <Text variant="caption">{reason}</Text> : null}
    </Row>
  );
}

/** One shift with its breaks and the record of its corrections, which both roles see alike. */
export function ShiftSheet({ shift, corrections, editAction, onDismiss }: ShiftSheetProps): ReactElement {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const { formatDistance, formatDuration, getDate } = useFormatters();
  const { formatInterval } = useTimesheetLabels();
  const getDayLabel = useDayLabel('long');
  const date = getDate(shift.startedAt);
  const hasTrack = countDaysBetween(date, useToday()) <= useCompany().limits.historyDays;

  function openHistory(): void {
    onDismiss();
    navigation.navigate('History', { membershipId: shift.membershipId, date });
  }

  return (
    <Sheet
      visible
      title={getDayLabel(date)}
      subtitle={formatInterval(shift)}
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          <Button variant="secondary" {...editAction} />
          {hasTrack && <Button label={t('shift.viewTrip')} onPress={openHistory} />}
        </ButtonRow>
      }
    >
      <Statistics
        items={[
          { value: formatDuration(shift.workedSeconds), label: t('totals.worked') },
          { value: formatDistance(shift.distanceM), label: t('totals.distance') },
        ]}
      />
      {shift.state === 'autoEnded' && <Banner message={t('shift.autoEnded')} />}
      {shift.breaks.length + corrections.length > 0 && (
        <RowGroup>
          {shift.breaks.map((shiftBreak) => (
            <Row
              key={shiftBreak.startedAt}
              leading={<IconTile icon="pause" tone="neutral" />}
              title={t('shift.break')}
              caption={formatInterval(shiftBreak)}
            />
          ))}
          {corrections.map((correction) => (
            <CorrectionRow key={correction.id} correction={correction} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
