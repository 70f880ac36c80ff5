import { readFileSync } from 'node:fs';

import { readCities, type City } from './cities';
import type { Coordinate } from '../../types/api.gen';

const MAX_CITY_OFFSET_DEGREES = 0.15;
const ZONE_TABLE_PATH = '/usr/share/zoneinfo/zone.tab';
// A row holds a country code, ISO 6709 coordinates (±DDMM[SS]±DDDMM[SS]) and a zone name.
const ZONE_ROW_PATTERN = /^[A-Z]{2}\t([+-]\d+)([+-]\d+)\t(\S+)/gm;

function parseDegrees(text: string, degreeDigitCount: number): number {
  const minuteIndex = 1 + degreeDigitCount;
  const degrees = Number(text.slice(1, minuteIndex));
  const minutes = Number(text.slice(minuteIndex, minuteIndex + 2));
  const seconds = Number(text.slice(minuteIndex + 2));
  const sign = text.startsWith('-') ? -1 : 1;
  return sign * Number((degrees + minutes / 60 + seconds / 3600).toFixed(3));
}

/** The zone table often gives a city's observatory or port, so this prefers the centre of the largest city nearby. */
function snapToCity(position: Coordinate, citiesByPopulation: City[]): Coordinate {
  const city = citiesByPopulation.find(({ loc }) => {
    const [lon, lat] = loc.coordinates;
    return Math.max(Math.abs(lat - position.lat), Math.abs(lon - position.lon)) < MAX_CITY_OFFSET_DEGREES;
  });
  return city ? { lat: city.loc.coordinates[1], lon: city.loc.coordinates[0] } : position;
}

/** Maps each time zone name to the position of the city that it is named after. */
export function buildZoneCenters(): Record<string, Coordinate> {
  const citiesByPopulation = [...readCities()].sort((left, right) => right.population - left.population);
  const rows = readFileSync(ZONE_TABLE_PATH, 'utf8').matchAll(ZONE_ROW_PATTERN);
  const entries = [...rows].flatMap(([, lat = '', lon = '', timeZone = '']) => {
    const center = snapToCity({ lat: parseDegrees(lat, 2), lon: parseDegrees(lon, 3) }, citiesByPopulation);
    // Phones report ICU's name for a zone, which may be an older one such as Asia/Calcutta.
    const icuName = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    return [timeZone, icuName].map((name) => [name, center] as const);
  });
  return Object.fromEntries(entries);
}
