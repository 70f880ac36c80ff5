import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DatePicker, IconButton, Stepper } from '@/components/ui';
import { WorkerPicker } from '@/components/workers/WorkerPicker';
import { useCompany, useMembership } from '@/hooks/useAccount';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useToday } from '@/hooks/useToday';
import { addDaysToDate } from '@/utils/dates';
import { joinCaption } from '@/utils/format';
import { getFirstName, getInitials } from '@/utils/names';

/** A longer first name would push the date out of the bar on a small phone. */
const MAX_NAME_LENGTH = 7;

interface HistorySelection {
  membershipId?: string;
  date?: string;
}

interface HistoryTopBarProps {
  membershipId?: string;
  displayName?: string;
  date: string;
  onChange: (selection: HistorySelection) => void;
  onBack: () => void;
}

export function HistoryTopBar({
  membershipId,
  displayName = '',
  date,
  onChange,
  onBack,
}: HistoryTopBarProps): ReactElement {
  const { t } = useTranslation(['history', 'map']);
  const isAdmin = useMembership().role === 'admin';
  const getDayLabel = useDayLabel(useIsNarrow() ? 'dayMonth' : 'short');
  const today = useToday();
  const minDate = addDaysToDate(today, -useCompany().limits.historyDays);
  const [openPicker, setOpenPicker] = useState<'date' | 'worker'>();
  const firstName = getFirstName(displayName);
  const shortName = firstName.length <= MAX_NAME_LENGTH ? firstName : getInitials(displayName);

  function applySelection(selection: HistorySelection): void {
    setOpenPicker(undefined);
    onChange(selection);
  }

  return (
    <>
      <IconButton variant="floating" icon="arrow-back" label={t('map:back')} onPress={onBack} />
      <Stepper
        variant="floating"
        style={styles.stepper}
        label={joinCaption(isAdmin && shortName, getDayLabel(date))}
        previousLabel={t('previousDay')}
        nextLabel={t('nextDay')}
        onPrevious={date > minDate ? () => onChange({ date: addDaysToDate(date, -1) }) : undefined}
        onNext={date < today ? () => onChange({ date: addDaysToDate(date, 1) }) : undefined}
        onPress={() => setOpenPicker('date')}
      />
      <DatePicker
        visible={openPicker === 'date'}
        value={date < minDate ? minDate : date}
        minDate={minDate}
        maxDate={today}
        onConfirm={(selectedDate) => applySelection({ date: selectedDate })}
        onDismiss={() => setOpenPicker(undefined)}
      />
      {isAdmin && (
        <>
          <IconButton
            variant="floating"
            icon="people-outline"
            label={t('changeWorker')}
            onPress={() => setOpenPicker('worker')}
          />
          <WorkerPicker
            visible={openPicker === 'worker'}
            selectedId={membershipId}
            onSelect={(worker) => applySelection({ membershipId: worker.membershipId })}
            onDismiss={() => setOpenPicker(undefined)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1 },
});
