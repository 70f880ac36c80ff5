import type { ReactElement } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';

import { TimeField } from '@/components/ui';

type FormTimeFieldProps<Values extends FieldValues> = Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'> & {
  label: string;
  hint?: string;
};

/** A `TimeField` bound to a react-hook-form field. */
export function FormTimeField<Values extends FieldValues>({
  label,
  hint,
  ...controllerProps
}: FormTimeFieldProps<Values>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController(controllerProps);
  return <TimeField label={label} hint={hint} value={value} error={fieldState.error?.message} onChange={onChange} />;
}
