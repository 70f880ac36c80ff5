import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { addDaysToDate } from '@/utils/dates';
import { capitalizeFirstLetter, type DateStyle } from '@/utils/format';

import { useFormatters } from './useFormatters';
import { useToday } from './useToday';

/** Returns a function that names a date: "Yesterday", "Today", "Tomorrow" or "Tue 12 Jan". */
export function useDayLabel(style?: DateStyle): (date: string) => string {
  const { t } = useTranslation('history');
  const { formatDate } = useFormatters();
  const today = useToday();

  return useCallback(
    (date) => {
      if (date === today) return t('days.today');
      if (date === addDaysToDate(today, -1)) return t('days.yesterday');
      if (date === addDaysToDate(today, 1)) return t('days.tomorrow');
      return capitalizeFirstLetter(formatDate(date, style));
    },
    [t, formatDate, style, today],
  );
}
