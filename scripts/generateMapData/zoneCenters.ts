import type { Coordinate } from '@/types/api.gen';

import { readZoneTable } from '../zoneTable';
import { readCities, type City } from './cities';

const MAX_CITY_OFFSET_DEGREES = 0.15;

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
  const entries = readZoneTable().flatMap(({ name: timeZone, position }) => {
    const center = snapToCity(position, citiesByPopulation);
    // Phones report ICU's name for a zone, which may be an older one such as Asia/Calcutta.
    const icuName = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    return [timeZone, icuName].map((name) => [name, center] as const);
  });
  return Object.fromEntries(entries);
}
