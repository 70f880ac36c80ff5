import { type ReactElement, useState } from 'react';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';
import { TimePicker } from './TimePicker';

interface TimeFieldProps extends FieldProps {
  /** A wall-clock time in the form `HH:mm`. */
  value?: string;
  placeholder?: string;
  onChange: (time: string) => void;
}

const INITIAL_PICKER_TIME = '09:00';

export function TimeField({ onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <SelectField {...fieldProps} icon="time-outline" onPress={() => setIsPickerVisible(true)} />
      {isPickerVisible && (
        <TimePicker
          label={fieldProps.label}
          value={fieldProps.value ?? INITIAL_PICKER_TIME}
          onDismiss={() => setIsPickerVisible(false)}
          onConfirm={(time) => {
            setIsPickerVisible(false);
            onChange(time);
          }}
        />
      )}
    </>
  );
}
