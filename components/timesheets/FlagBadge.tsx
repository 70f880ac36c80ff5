import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export type TimesheetFlag = 'active' | 'autoEnded' | 'corrected' | 'added';

const FLAG_TONES: Record<TimesheetFlag, Tone> = {
  active: 'success',
  autoEnded: 'warning',
  corrected: 'accent',
  added: 'accent',
};

export function FlagBadge({ flag }: { flag: TimesheetFlag }): ReactElement {
  const { t } = useTranslation('timesheets');
  return <Badge label={t(`flags.${flag}`)} tone={FLAG_TONES[flag]} />;
}
