import { type ReactElement, useState } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';

import { SelectField, TimePicker } from '@/components/ui';

type FormTimeFieldProps<Values extends FieldValues> = Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'> & {
  label: string;
  hint?: string;
};

/** A react-hook-form field whose value is a time in the form `HH:mm`. */
export function FormTimeField<Values extends FieldValues>({
  label,
  hint,
  ...controllerProps
}: FormTimeFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController(controllerProps);
  const [isPicking, setIsPicking] = useState(false);

  function confirmTime(time: string): void {
    setIsPicking(false);
    field.onChange(time);
  }

  return (
    <>
      <SelectField
        icon="time-outline"
        label={label}
        hint={hint}
        value={field.value}
        error={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      />
      <TimePicker
        visible={isPicking}
        label={label}
        value={field.value}
        onConfirm={confirmTime}
        onDismiss={() => setIsPicking(false)}
      />
    </>
  );
}
