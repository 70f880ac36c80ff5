import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { fontFamilies, spacing } from '@/constants/theme';

import { TextField, type TextFieldProps } from './TextField';

export interface ClockTime {
  hours: number;
  minutes: number;
}

interface TimePartFieldProps extends Pick<TextFieldProps, 'label' | 'autoFocus' | 'ref'> {
  value: number;
  onChange: (value: number) => void;
  onComplete?: (value: number) => void;
}

const DIGIT_COUNT = 2;

export function isValidClockTime({ hours, minutes }: ClockTime): boolean {
  return hours < 24 && minutes < 60;
}

export function formatTimePart(value: number): string {
  return String(value).padStart(DIGIT_COUNT, '0');
}

/** Focus turns the digits into a placeholder, so typing replaces them. iOS ignores `selectTextOnFocus` for `autoFocus`. */
function TimePartField({ value, onChange, onComplete, ...fieldProps }: TimePartFieldProps): ReactElement {
  const [typedDigits, setTypedDigits] = useState<string>();

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    setTypedDigits(digits);
    if (digits !== '') onChange(Number(digits));
    if (digits.length === DIGIT_COUNT) onComplete?.(Number(digits));
  }

  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        inputMode="numeric"
        maxLength={DIGIT_COUNT}
        value={typedDigits ?? formatTimePart(value)}
        placeholder={formatTimePart(value)}
        onChangeText={handleChangeText}
        onFocus={() => setTypedDigits('')}
        onBlur={() => setTypedDigits(undefined)}
        style={styles.input}
      />
    </View>
  );
}

export function TimeInputs({ time, onChange }: { time: ClockTime; onChange: (time: ClockTime) => void }): ReactElement {
  const { t } = useTranslation('ui', { keyPrefix: 'time' });
  const minutesRef = useRef<ComponentRef<typeof TextInput>>(null);
  return (
    <View style={styles.row}>
      <TimePartField
        autoFocus
        label={t('hour')}
        value={time.hours}
        onChange={(hours) => onChange({ ...time, hours })}
        onComplete={(hours) => {
          if (isValidClockTime({ hours, minutes: 0 })) minutesRef.current?.focus();
        }}
      />
      <TimePartField
        ref={minutesRef}
        label={t('minutes')}
        value={time.minutes}
        onChange={(minutes) => onChange({ ...time, minutes })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  field: { flex: 1 },
  input: { fontFamily: fontFamilies.medium, fontSize: 32, textAlign: 'center' },
});
