import { endOfDay } from 'date-fns';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal, type DatePickerModalSingleProps } from 'react-native-paper-dates';

import { fromDeviceDate, toDeviceDate } from '@/utils/dates';

import './pickerTranslations';

/** Every date is a calendar date in the form `yyyy-MM-dd`, so the phone's time zone has no effect on it. */
interface CalendarProps {
  visible: boolean;
  minDate?: string;
  maxDate?: string;
  onDismiss: () => void;
}

type SharedModalProps = Pick<
  DatePickerModalSingleProps,
  'visible' | 'locale' | 'validRange' | 'onDismiss' | 'saveLabel' | 'inputEnabled' | 'startWeekOnMonday'
>;

// The modal resets its selection whenever a date prop changes identity, so parsed dates are memoized.
function useParsedDate(date: string | undefined): Date | undefined {
  return useMemo(() => (date ? toDeviceDate(date) : undefined), [date]);
}

function useModalProps({ visible, minDate, maxDate, onDismiss }: CalendarProps): SharedModalProps {
  const { t, i18n } = useTranslation('ui');
  const startDate = useParsedDate(minDate);
  const endDate = useParsedDate(maxDate);
  const validRange = useMemo(() => ({ startDate, endDate: endDate && endOfDay(endDate) }), [startDate, endDate]);
  return {
    visible,
    onDismiss,
    validRange,
    locale: i18n.language,
    saveLabel: t('done'),
    inputEnabled: false,
    startWeekOnMonday: true,
  };
}

interface DatePickerProps extends CalendarProps {
  value: string;
  onConfirm: (date: string) => void;
}

export function DatePicker({ value, onConfirm, ...calendarProps }: DatePickerProps): ReactElement | null {
  const modalProps = useModalProps(calendarProps);
  const selectedDate = useParsedDate(value);
  if (!calendarProps.visible) {
    return null;
  }
  return (
    <DatePickerModal
      {...modalProps}
      mode="single"
      date={selectedDate}
      onConfirm={({ date }) => onConfirm(date ? fromDeviceDate(date) : value)}
    />
  );
}

interface DateRangePickerProps extends CalendarProps {
  from: string;
  to: string;
  onConfirm: (range: { from: string; to: string }) => void;
}

export function DateRangePicker({ from, to, onConfirm, ...calendarProps }: DateRangePickerProps): ReactElement | null {
  const modalProps = useModalProps(calendarProps);
  const fromDate = useParsedDate(from);
  const toDate = useParsedDate(to);
  if (!calendarProps.visible) {
    return null;
  }
  return (
    <DatePickerModal
      {...modalProps}
      mode="range"
      startDate={fromDate}
      endDate={toDate}
      onConfirm={({ startDate, endDate }) => {
        const firstDate = startDate ? fromDeviceDate(startDate) : from;
        onConfirm({ from: firstDate, to: endDate ? fromDeviceDate(endDate) : firstDate });
      }}
    />
  );
}

interface MultiDatePickerProps extends CalendarProps {
  /** Must keep its identity between renders. */
  values: readonly string[];
  onConfirm: (sortedDates: string[]) => void;
}

export function MultiDatePicker({ values, onConfirm, ...calendarProps }: MultiDatePickerProps): ReactElement | null {
  const modalProps = useModalProps(calendarProps);
  const selectedDates = useMemo(() => values.map(toDeviceDate), [values]);
  if (!calendarProps.visible) {
    return null;
  }
  return (
    <DatePickerModal
      {...modalProps}
      mode="multiple"
      dates={selectedDates}
      onConfirm={({ dates }) => onConfirm(dates.map(fromDeviceDate).sort())}
    />
  );
}
