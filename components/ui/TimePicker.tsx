import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';

import './pickerTranslations';

interface TimePickerProps {
  visible: boolean;
  /** A wall-clock time in the form `HH:mm`. */
  value: string;
  label?: string;
  onConfirm: (time: string) => void;
  onDismiss: () => void;
}

function formatClockTime(hours: number, minutes: number): string {
  // The clock face reports midnight as 24.
  return [hours % 24, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}

export function TimePicker({ visible, value, label, onConfirm, onDismiss }: TimePickerProps): ReactElement | null {
  const { t, i18n } = useTranslation('ui');
  if (!visible) {
    return null;
  }
  const [hours, minutes] = value.split(':').map(Number);
  return (
    <TimePickerModal
      visible
      use24HourClock
      locale={i18n.language}
      hours={hours}
      minutes={minutes}
      inputFontSize={44}
      label={label ?? t('selectTime')}
      cancelLabel={t('cancel')}
      confirmLabel={t('done')}
      onConfirm={(time) => onConfirm(formatClockTime(time.hours, time.minutes))}
      onDismiss={onDismiss}
    />
  );
}
