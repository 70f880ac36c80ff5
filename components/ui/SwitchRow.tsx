import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { Row, type RowProps } from './Row';

export interface SwitchRowProps extends Pick<RowProps, 'title' | 'caption' | 'leading'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onValueChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      trailing={<Switch aria-label={rowProps.title} value={value} onValueChange={onValueChange} disabled={disabled} />}
    />
  );
}
