import { endOfDay } from 'date-fns/endOfDay';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, en, es, registerTranslation } from 'react-native-paper-dates';

import { spacing } from '@/constants/theme';
import { fromDeviceDate, toDeviceDate } from '@/utils/dates';

import { Button } from './Button';
import { Card } from './Card';
import { Sheet } from './Sheet';

registerTranslation('en', en);
registerTranslation('es', es);

/** Every date is a calendar date in the form `yyyy-MM-dd`, so the phone's time zone has no effect on it. */
interface PickerProps {
  visible: boolean;
  minDate?: string;
  maxDate?: string;
  onDismiss: () => void;
}

type SharedCalendarProps = Pick<ComponentProps<typeof Calendar>, 'locale' | 'validRange' | 'startWeekOnMonday'>;

interface CalendarSheetProps<Selection> extends PickerProps {
  title: string;
  /** Single dates page through months; ranges and multiple dates scroll through them. */
  isPaged?: boolean;
  initialSelection: Selection;
  onConfirm: (selection: Selection) => void;
  renderCalendar: (
    props: SharedCalendarProps,
    selection: Selection,
    setSelection: (selection: Selection) => void,
  ) => ReactElement;
}

function CalendarSheet<Selection>(props: CalendarSheetProps<Selection>): ReactElement {
  const { title, isPaged = false, minDate, maxDate, initialSelection, renderCalendar, onConfirm, onDismiss } = props;
  const { t, i18n } = useTranslation('ui');
  const [selection, setSelection] = useState(initialSelection);
  const validRange = {
    startDate: minDate ? toDeviceDate(minDate) : undefined,
    endDate: maxDate ? endOfDay(toDeviceDate(maxDate)) : undefined,
  };

  return (
    <Sheet
      visible
      title={title}
      scroll={isPaged}
      onDismiss={onDismiss}
      footer={<Button label={t('done')} onPress={() => onConfirm(selection)} />}
    >
      <Card padded={false} style={[styles.calendar, isPaged ? styles.oneMonth : styles.fill]}>
        {renderCalendar({ locale: i18n.language, validRange, startWeekOnMonday: true }, selection, setSelection)}
      </Card>
    </Sheet>
  );
}

interface DatePickerProps extends PickerProps {
  value: string;
  onConfirm: (date: string) => void;
}

export function DatePicker({ value, ...pickerProps }: DatePickerProps): ReactElement | null {
  const { t } = useTranslation('ui');
  if (!pickerProps.visible) return null;
  return (
    <CalendarSheet
      {...pickerProps}
      isPaged
      title={t('selectDate')}
      initialSelection={value}
      renderCalendar={(calendarProps, selectedDate, setSelectedDate) => (
        <Calendar
          {...calendarProps}
          mode="single"
          date={toDeviceDate(selectedDate)}
          onChange={({ date }) => date && setSelectedDate(fromDeviceDate(date))}
        />
      )}
    />
  );
}

interface DateRangePickerProps extends PickerProps {
  from: string;
  to: string;
  onConfirm: (range: { from: string; to: string }) => void;
}

export function DateRangePicker({ from, to, onConfirm, ...pickerProps }: DateRangePickerProps): ReactElement | null {
  const { t } = useTranslation('ui');
  if (!pickerProps.visible) return null;
  return (
    <CalendarSheet<{ from: string; to?: string }>
      {...pickerProps}
      title={t('selectRange')}
      initialSelection={{ from, to }}
      onConfirm={(range) => onConfirm({ from: range.from, to: range.to ?? range.from })}
      renderCalendar={(calendarProps, range, setRange) => (
        <Calendar
          {...calendarProps}
          mode="range"
          startDate={toDeviceDate(range.from)}
          endDate={range.to ? toDeviceDate(range.to) : undefined}
          onChange={({ startDate, endDate }) =>
            startDate && setRange({ from: fromDeviceDate(startDate), to: endDate && fromDeviceDate(endDate) })
          }
        />
      )}
    />
  );
}

interface MultiDatePickerProps extends PickerProps {
  values: string[];
  onConfirm: (dates: string[]) => void;
}

export function MultiDatePicker({ values, ...pickerProps }: MultiDatePickerProps): ReactElement | null {
  const { t } = useTranslation('ui');
  if (!pickerProps.visible) return null;
  return (
    <CalendarSheet
      {...pickerProps}
      title={t('selectDates')}
      initialSelection={values}
      renderCalendar={(calendarProps, selectedDates, setSelectedDates) => (
        <Calendar
          {...calendarProps}
          mode="multiple"
          dates={selectedDates.map(toDeviceDate)}
          onChange={({ dates }) => setSelectedDates(dates?.map(fromDeviceDate) ?? [])}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // Seven days need 322 points, more than the gutters leave on a small phone.
  calendar: { marginHorizontal: -spacing.xs },
  fill: { flex: 1 },
  // The month's header, the weekday names and six weeks.
  oneMonth: { height: 424 },
});
