import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { addDaysToDate } from '@/utils/dates';

interface WeekdayText {
  /** `weekday` is 1 for Monday to 7 for Sunday. */
  formatWeekday: (weekday: number) => string;
  /** Returns undefined when `weekdays` is empty. */
  describeRecurrence: (weekdays: number[]) => string | undefined;
}

const REFERENCE_MONDAY = '2024-01-01';

export function useWeekdayText(): WeekdayText {
  const { t } = useTranslation('routes');
  const { formatDate } = useFormatters();
  const formatWeekday = (weekday: number): string =>
    formatDate(addDaysToDate(REFERENCE_MONDAY, weekday - 1), 'weekday');

  return {
    formatWeekday,
    describeRecurrence: (weekdays) =>
      weekdays.length > 0
        ? t('repeat.active', { weekdays: [...weekdays].sort().map(formatWeekday).join(', ') })
        : undefined,
  };
}
