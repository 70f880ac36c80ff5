import timeZones from '@/constants/timeZones.gen.json';
import type { Language } from '@/types/api.gen';

import { matchesQuery } from './names';

interface TimeZoneOption {
  /** The IANA name, such as America/Argentina/Buenos_Aires. */
  name: string;
  city: string;
  country?: string;
}

export function getTimeZoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns the zones whose name or country matches `query`, `selectedName` first and the rest by city. */
export function searchTimeZones(query: string, selectedName: string, language: Language): TimeZoneOption[] {
  const options: TimeZoneOption[] = timeZones
    .map(({ name, country }) => ({ name, city: getTimeZoneCity(name), country: country[language] }))
    .sort((a, b) => (a.city < b.city ? -1 : 1));
  // A phone may report a name that the list lacks, such as UTC or Asia/Calcutta.
  const selected = options.find(({ name }) => name === selectedName) ?? {
    name: selectedName,
    city: getTimeZoneCity(selectedName),
  };
  return [selected, ...options.filter((option) => option !== selected)].filter(({ name, country = '' }) =>
    matchesQuery(`${name} ${country}`, query),
  );
}
