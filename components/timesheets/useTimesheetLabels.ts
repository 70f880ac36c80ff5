import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { Period } from '@/utils/periods';

interface TimesheetLabels {
  /** Returns "11 Jan – 17 Jan 2027". */
  formatPeriod: (period: Period) => string;
  /** Returns "08:02 – 16:40", or "Since 08:02" without `endedAt`. */
  formatInterval: (interval: { startedAt: string; endedAt?: string }) => string;
}

export function useTimesheetLabels(): TimesheetLabels {
  const { t } = useTranslation('timesheets');
  const { formatDate, formatTime } = useFormatters();

  return {
    formatPeriod({ from, to }) {
      const isSameYear = from.slice(0, 4) === to.slice(0, 4);
      const lastDay = formatDate(to, 'dayMonthYear');
      return from === to ? lastDay : `${formatDate(from, isSameYear ? 'dayMonth' : 'dayMonthYear')} – ${lastDay}`;
    },
    formatInterval: ({ startedAt, endedAt }) =>
      endedAt ? `${formatTime(startedAt)} – ${formatTime(endedAt)}` : t('shift.since', { time: formatTime(startedAt) }),
  };
}
