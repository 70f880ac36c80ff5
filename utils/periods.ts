import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { addDaysToDate, countDaysBetween, fromDeviceDate, getWeekStart, toDeviceDate } from './dates';

/** An inclusive range of calendar dates. */
export interface Period {
  from: string;
  to: string;
}

export type PeriodKind = 'week' | 'month' | 'custom';

export function getWeekPeriod(date: string): Period {
  const from = getWeekStart(date);
  return { from, to: addDaysToDate(from, 6) };
}

export function getMonthPeriod(date: string): Period {
  const deviceDate = toDeviceDate(date);
  return { from: fromDeviceDate(startOfMonth(deviceDate)), to: fromDeviceDate(endOfMonth(deviceDate)) };
}

export function countPeriodDays({ from, to }: Period): number {
  return countDaysBetween(from, to) + 1;
}

export function listPeriodDates(period: Period): string[] {
  return Array.from({ length: countPeriodDays(period) }, (_, index) => addDaysToDate(period.from, index));
}

export function getPeriodKind(period: Period): PeriodKind {
  const isEqual = ({ from, to }: Period): boolean => from === period.from && to === period.to;
  if (isEqual(getWeekPeriod(period.from))) return 'week';
  return isEqual(getMonthPeriod(period.from)) ? 'month' : 'custom';
}

/** Returns the month, or otherwise the equally long period, before or after `period`. */
export function getAdjacentPeriod(period: Period, direction: -1 | 1): Period {
  if (getPeriodKind(period) === 'month') {
    return getMonthPeriod(addDaysToDate(direction === 1 ? period.to : period.from, direction));
  }
  const dayCount = direction * countPeriodDays(period);
  return { from: addDaysToDate(period.from, dayCount), to: addDaysToDate(period.to, dayCount) };
}
