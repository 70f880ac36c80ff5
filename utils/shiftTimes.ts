import type { Shift } from '@/types/api.gen';

import { addDaysToDate, getLocalDate, getLocalTime, toTimestamp } from './dates';

/** A shift's times as a form shows them, in the company's time zone. */
export interface LocalShiftTimes {
  date: string;
  startTime: string;
  endTime: string;
}

/** Returns the timestamp of `endTime`, which is on the day after `startedAt` for a shift that crosses midnight. */
export function resolveEndTime(startedAt: string, endTime: string, timeZone: string): string {
  const dayOffset = endTime < getLocalTime(startedAt, timeZone) ? 1 : 0;
  return toTimestamp(addDaysToDate(getLocalDate(startedAt, timeZone), dayOffset), endTime, timeZone);
}

/** Converts `times` to timestamps. A time that equals that of `original` keeps its seconds. */
export function resolveShiftTimes(
  { date, startTime, endTime }: LocalShiftTimes,
  timeZone: string,
  original?: Pick<Shift, 'startedAt' | 'endedAt'>,
): { startedAt: string; endedAt: string } {
  function preserveSeconds(timestamp: string, originalTimestamp: string | undefined): string {
    if (!originalTimestamp) return timestamp;
    const isSameDate = getLocalDate(timestamp, timeZone) === getLocalDate(originalTimestamp, timeZone);
    const isSameTime = getLocalTime(timestamp, timeZone) === getLocalTime(originalTimestamp, timeZone);
    return isSameDate && isSameTime ? originalTimestamp : timestamp;
  }

  const startedAt = preserveSeconds(toTimestamp(date, startTime, timeZone), original?.startedAt);
  return { startedAt, endedAt: preserveSeconds(resolveEndTime(startedAt, endTime, timeZone), original?.endedAt) };
}
