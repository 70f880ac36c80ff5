/** Generates the time zone picker's list from the system's copy of the IANA time zone database. */
import { writeFileSync } from 'node:fs';

import { readZoneTable } from './zoneTable';

const OUTPUT_PATH = 'constants/timeZones.gen.json';

function getCountryName(countryCode: string, language: string): string | undefined {
  return new Intl.DisplayNames(language, { type: 'region' }).of(countryCode);
}

const timeZones = readZoneTable().map(({ name, countryCode }) => ({
  name,
  country: { en: getCountryName(countryCode, 'en'), es: getCountryName(countryCode, 'es') },
}));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(timeZones)}\n`);
