import type { IconName } from './Icon';

/** The button of a banner, toast, empty state or permission card. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}
