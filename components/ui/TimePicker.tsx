import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimePicker as ClockFace } from 'react-native-paper-dates';

import { Button, ButtonRow } from './Button';
import { FieldError } from './Field';
import { Sheet } from './Sheet';
import { type ClockTime, formatTimePart, isValidClockTime, TimeInputs } from './TimeInputs';

interface TimePickerProps {
  label: string;
  /** A wall-clock time in the form `HH:mm`. */
  value: string;
  onConfirm: (time: string) => void;
  onDismiss: () => void;
}

function parseClockTime(text: string): ClockTime {
  const [hours, minutes] = text.split(':').map(Number);
  return { hours, minutes };
}

/** A sheet with a clock face, and a keyboard mode that is also the way in for screen readers. */
export function TimePicker({ label, value, onConfirm, onDismiss }: TimePickerProps): ReactElement {
  const { t } = useTranslation('ui');
  const [time, setTime] = useState(parseClockTime(value));
  const [focusedPart, setFocusedPart] = useState<keyof ClockTime>('hours');
  const [isTyping, setIsTyping] = useState(false);
  const isValid = isValidClockTime(time);

  return (
    <Sheet
      visible
      title={label}
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isTyping ? 'time-outline' : 'keypad-outline'}
            label={t(isTyping ? 'time.useClock' : 'time.useKeyboard')}
            disabled={!isValid}
            onPress={() => setIsTyping(!isTyping)}
          />
          <Button
            label={t('done')}
            disabled={!isValid}
            onPress={() => onConfirm(`${formatTimePart(time.hours)}:${formatTimePart(time.minutes)}`)}
          />
        </ButtonRow>
      }
    >
      {isTyping ? (
        <TimeInputs time={time} onChange={setTime} />
      ) : (
        <ClockFace
          {...time}
          use24HourClock
          inputType="picker"
          inputFontSize={44}
          focused={focusedPart}
          onFocusInput={setFocusedPart}
          onChange={({ hours, minutes, focused }) => {
            setTime({ hours, minutes });
            if (focused) setFocusedPart(focused);
          }}
        />
      )}
      {!isValid && <FieldError message={t('time.invalid')} />}
    </Sheet>
  );
}
