import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface OptionRowProps extends Pick<RowProps, 'title' | 'caption' | 'leading' | 'disabled'> {
  isSelected: boolean;
  onPress: () => void;
  /** Draws a checkbox instead of a radio button. */
  isMultiple?: boolean;
}

const optionIcons = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export function OptionRow({ isSelected, isMultiple = false, ...rowProps }: OptionRowProps): ReactElement {
  const role = isMultiple ? 'checkbox' : 'radio';
  const icon = optionIcons[role][isSelected ? 'selected' : 'unselected'];
  return (
    <Row
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={<Icon name={icon} size={24} color={isSelected ? 'accent' : 'textSecondary'} />}
    />
  );
}
