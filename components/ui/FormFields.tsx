import type { ReactElement } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';

import type { FieldProps } from './Field';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';
import { TimeField } from './TimeField';

type ControllerProps<Values extends FieldValues> = Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>;

/** A `TextField` bound to a react-hook-form field. A failed submit focuses the first invalid one. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: ControllerProps<Values> & Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? fieldProps.error}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  rules,
  ...rowProps
}: ControllerProps<Values> & Omit<SwitchRowProps, 'value' | 'onValueChange'>): ReactElement {
  const { field } = useController({ control, name, rules });
  return <SwitchRow {...rowProps} value={field.value} onValueChange={field.onChange} />;
}

export function FormTimeField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: ControllerProps<Values> & Omit<FieldProps, 'error'>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return <TimeField {...fieldProps} value={field.value} error={fieldState.error?.message} onChange={field.onChange} />;
}
