import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, DateRangePicker, Stepper, useToast } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import {
  countPeriodDays,
  getAdjacentPeriod,
  getMonthPeriod,
  getPeriodKind,
  getWeekPeriod,
  type Period,
  type PeriodKind,
} from '@/utils/periods';

import { useTimesheetLabels } from './useTimesheetLabels';

const PERIOD_KINDS: PeriodKind[] = ['week', 'month', 'custom'];
const MAX_DAY_COUNT = 366;

export function PeriodPicker({
  period,
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactElement {
  const { t } = useTranslation('timesheets', { keyPrefix: 'period' });
  const { formatPeriod } = useTimesheetLabels();
  const showToast = useToast();
  const today = useToday();
  const [isPickingDates, setIsPickingDates] = useState(false);
  const lastPastDate = period.to < today ? period.to : today;

  function selectKind(kind: PeriodKind): void {
    if (kind === 'custom') setIsPickingDates(true);
    else onChange(kind === 'week' ? getWeekPeriod(lastPastDate) : getMonthPeriod(lastPastDate));
  }

  function confirmDates(pickedPeriod: Period): void {
    setIsPickingDates(false);
    if (countPeriodDays(pickedPeriod) <= MAX_DAY_COUNT) onChange(pickedPeriod);
    else showToast({ message: t('tooLong', { limit: MAX_DAY_COUNT }), tone: 'warning' });
  }

  return (
    <>
      <ChipGroup
        label={t('label')}
        options={PERIOD_KINDS.map((value) => ({ value, label: t(value) }))}
        value={getPeriodKind(period)}
        onChange={selectKind}
      />
      <Stepper
        label={formatPeriod(period)}
        previousLabel={t('previous')}
        nextLabel={t('next')}
        onPrevious={() => onChange(getAdjacentPeriod(period, -1))}
        onNext={period.to < today ? () => onChange(getAdjacentPeriod(period, 1)) : undefined}
        onPress={() => setIsPickingDates(true)}
      />
      <DateRangePicker
        visible={isPickingDates}
        from={period.from}
        to={lastPastDate}
        maxDate={today}
        onConfirm={confirmDates}
        onDismiss={() => setIsPickingDates(false)}
      />
    </>
  );
}
