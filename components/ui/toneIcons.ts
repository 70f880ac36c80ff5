import type { Tone } from '@/constants/theme';

import type { IconName } from './Icon';

/** The default icon of a banner or toast. */
export const toneIcons: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};
