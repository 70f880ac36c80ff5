import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

import type { DistanceUnit, Language } from '@/types/api.gen';

import { toDeviceDate } from './dates';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

const DATE_LOCALES = { en: enUS, es };

const DATE_PATTERNS = {
  /** "Tue 12 Jan" */
  short: { en: 'EEE d MMM', es: 'EEE d MMM' },
  /** "Tuesday 12 January" */
  long: { en: 'EEEE d MMMM', es: "EEEE d 'de' MMMM" },
  /** "12 Jan" */
  dayMonth: { en: 'd MMM', es: 'd MMM' },
  /** "12 Jan 2027" */
  dayMonthYear: { en: 'd MMM yyyy', es: 'd MMM yyyy' },
  /** "Tue" */
  weekday: { en: 'EEE', es: 'EEE' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: string, language: Language, style: DateStyle = 'short'): string {
  return format(toDeviceDate(date), DATE_PATTERNS[style][language], { locale: DATE_LOCALES[language] });
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "14 min", "2 h" or "2 h 05", rounded down to the minute. */
export function formatDuration(seconds: number): string {
  const totalMinutes = Math.floor(Math.max(0, seconds) / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}

/** Returns "5 s", "9 min" or "2 h 05". */
export function formatFixAge(ageMs: number): string {
  const seconds = Math.floor(Math.max(0, ageMs) / 1000);
  return seconds < 60 ? `${seconds} s` : formatDuration(seconds);
}

function formatDecimal(value: number, language: Language): string {
  const text = value.toFixed(value < 99.95 ? 1 : 0);
  return language === 'es' ? text.replace('.', ',') : text;
}

function roundToTen(value: number): number {
  return Math.round(value / 10) * 10;
}

/** Returns "400 m", "14.6 km" or "152 km"; in miles, "300 ft" or "9.1 mi". */
export function formatDistance(distanceM: number, unit: DistanceUnit, language: Language): string {
  if (unit === 'mi') {
    const miles = distanceM / METERS_PER_MILE;
    return miles < 0.1 ? `${roundToTen(distanceM / METERS_PER_FOOT)} ft` : `${formatDecimal(miles, language)} mi`;
  }
  const roundedM = roundToTen(distanceM);
  return roundedM < 1000 ? `${roundedM} m` : `${formatDecimal(distanceM / 1000, language)} km`;
}

/** The server stops counting at 100. */
export function formatUnreadCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Joins the parts that are present with a middle dot. */
export function joinCaption(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
