/** Reads the system's copy of the IANA time zone table. */
import { readFileSync } from 'node:fs';

import type { Coordinate } from '@/types/api.gen';

const ZONE_TABLE_PATH = '/usr/share/zoneinfo/zone.tab';
// A row holds a country code, ISO 6709 coordinates (±DDMM[SS]±DDDMM[SS]) and a zone name.
const ZONE_ROW_PATTERN = /^([A-Z]{2})\t([+-]\d+)([+-]\d+)\t(\S+)/gm;

interface Zone {
  name: string;
  countryCode: string;
  position: Coordinate;
}

function parseDegrees(text: string, degreeDigitCount: number): number {
  const minuteIndex = 1 + degreeDigitCount;
  const degrees = Number(text.slice(1, minuteIndex));
  const minutes = Number(text.slice(minuteIndex, minuteIndex + 2));
  const seconds = Number(text.slice(minuteIndex + 2));
  const sign = text.startsWith('-') ? -1 : 1;
  return sign * Number((degrees + minutes / 60 + seconds / 3600).toFixed(3));
}

export function readZoneTable(): Zone[] {
  const rows = readFileSync(ZONE_TABLE_PATH, 'utf8').matchAll(ZONE_ROW_PATTERN);
  return [...rows].map(([, countryCode, lat, lon, name]) => ({
    name,
    countryCode,
    position: { lat: parseDegrees(lat, 2), lon: parseDegrees(lon, 3) },
  }));
}
