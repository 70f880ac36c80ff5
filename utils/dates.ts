import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

// In this module a `date` is a calendar date, "2027-01-12", and a `localTime` is a time of day, "09:30".

/** An RFC 3339 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

// tzOffset is slow with the Intl polyfill that Hermes needs. An offset changes only on a quarter hour.
const QUARTER_HOUR_MS = 15 * 60_000;
const offsetCache = new Map<string, number>();

function getOffsetMs(epochMs: number, timeZone: string): number {
  const key = `${timeZone} ${Math.floor(epochMs / QUARTER_HOUR_MS)}`;
  const offsetMs = offsetCache.get(key) ?? tzOffset(timeZone, new Date(epochMs)) * 60_000;
  offsetCache.set(key, offsetMs);
  return offsetMs;
}

function toLocalIsoString(instant: Instant, timeZone: string): string {
  const epochMs = toEpochMs(instant);
  return new Date(epochMs + getOffsetMs(epochMs, timeZone)).toISOString();
}

export function getLocalDate(instant: Instant, timeZone: string): string {
  return toLocalIsoString(instant, timeZone).slice(0, 10);
}

export function getLocalTime(instant: Instant, timeZone: string): string {
  return toLocalIsoString(instant, timeZone).slice(11, 16);
}

/** Returns an RFC 3339 timestamp. A `localTime` that daylight saving skips moves forward. */
export function toTimestamp(date: string, localTime: string, timeZone: string): string {
  const day = toDeviceDate(date);
  const hours = Number(localTime.slice(0, 2));
  const minutes = Number(localTime.slice(3, 5));
  const zonedDate = new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes, timeZone);
  return new Date(zonedDate.getTime()).toISOString();
}

/** Returns the start of `date` in the device's time zone, which is what date pickers and date-fns take. */
export function toDeviceDate(date: string): Date {
  return parseISO(date);
}

export function fromDeviceDate(deviceDate: Date): string {
  return formatISO(deviceDate, { representation: 'date' });
}

export function addDaysToDate(date: string, dayCount: number): string {
  return fromDeviceDate(addDays(toDeviceDate(date), dayCount));
}

/** The result is negative when `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return differenceInCalendarDays(toDeviceDate(to), toDeviceDate(from));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return getISODay(toDeviceDate(date));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return addDaysToDate(date, 1 - getIsoWeekday(date));
}

export function getSecondsBetween(start: Instant, end: Instant): number {
  return (toEpochMs(end) - toEpochMs(start)) / 1000;
}
