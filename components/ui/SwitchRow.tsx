import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // On iOS a switch aligns itself to the top of its row.
  switch: { alignSelf: 'center' },
});
