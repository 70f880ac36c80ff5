import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectLanguage } from '@/locales/i18n';
import { getLocalDate, getLocalTime, type Instant } from '@/utils/dates';
import { formatDate, formatDistance, formatDuration, formatFixAge, type DateStyle } from '@/utils/format';

import { useServices } from './useServices';
import { useAppSelector } from './useStore';

export interface Formatters {
  timeZone: string;
  /** Returns the calendar date of `instant` in `timeZone`. */
  getDate: (instant: Instant) => string;
  formatTime: (instant: Instant) => string;
  formatDate: (date: string, style?: DateStyle) => string;
  formatDuration: (seconds: number) => string;
  formatDistance: (distanceM: number) => string;
  formatFixAge: (ageMs: number) => string;
}

/** Returns formatters for the company's time zone and the user's language and distance unit. */
export function useFormatters(): Formatters {
  const { config } = useServices();
  const language = selectLanguage([useTranslation().i18n.language]);
  const timeZone = useAppSelector((state) => state.session.account?.company?.timeZone ?? config.deviceTimeZone);
  const distanceUnit = useAppSelector((state) => state.session.account?.user.distanceUnit ?? 'km');

  return useMemo(
    () => ({
      timeZone,
      getDate: (instant) => getLocalDate(instant, timeZone),
      formatTime: (instant) => getLocalTime(instant, timeZone),
      formatDate: (date, style) => formatDate(date, language, style),
      formatDuration,
      formatDistance: (distanceM) => formatDistance(distanceM, distanceUnit, language),
      formatFixAge,
    }),
    [timeZone, language, distanceUnit],
  );
}
