/** Generates the time zone picker's list from the system's copy of the IANA time zone database. */
import { readFileSync, writeFileSync } from 'node:fs';

const ZONE_TABLE_PATH = '/usr/share/zoneinfo/zone.tab';
const OUTPUT_PATH = 'constants/timeZones.gen.json';

function getCountryName(countryCode: string, language: string): string | undefined {
  return new Intl.DisplayNames(language, { type: 'region' }).of(countryCode);
}

const rows = readFileSync(ZONE_TABLE_PATH, 'utf8').matchAll(/^([A-Z]{2})\t\S+\t(\S+)/gm);
const timeZones = [...rows].map(([, countryCode, name]) => ({
  name,
  country: { en: getCountryName(countryCode, 'en'), es: getCountryName(countryCode, 'es') },
}));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(timeZones)}\n`);
