/** Writes the format that backend/internal/geocode/bundled.go documents and reads. */
import { readCities } from './cities';
import { listLines, type OsmFeature } from './osmFeatures';

/** A position in units of 0.00001 degrees, about one metre. */
interface FixedPosition {
  lat: number;
  lon: number;
}

type Row = (string | number)[];

const UNITS_PER_DEGREE = 100_000;
const CITY_NAME = 'Montevideo';
const COUNTRY_NAME = 'Uruguay';
const MIN_CITY_POPULATION = 5000;
const BUSINESS_TAGS = ['shop', 'amenity', 'office', 'craft', 'tourism', 'leisure'];

function toFixedPosition(lon: number, lat: number): FixedPosition {
  return { lat: Math.round(lat * UNITS_PER_DEGREE), lon: Math.round(lon * UNITS_PER_DEGREE) };
}

function computeCentroid(feature: OsmFeature): FixedPosition {
  const positions = listLines(feature.geometry).flat();
  const computeMean = (axis: number): number =>
    positions.reduce((sum, position) => sum + (position[axis] ?? 0), 0) / positions.length;
  return toFixedPosition(computeMean(0), computeMean(1));
}

/** One node lists every door of its building, as in "1120,1122 BIS". Suffixes share their number's position. */
function parseHouseNumbers({ properties }: OsmFeature): number[] {
  const labels = properties['addr:housenumber']?.split(/[,;]/) ?? [];
  return labels.map((label) => parseInt(label, 10)).filter((houseNumber) => houseNumber > 0);
}

function groupHousesByStreet(features: OsmFeature[]): Map<string, Map<number, FixedPosition>> {
  const housesByStreet = new Map<string, Map<number, FixedPosition>>();
  for (const feature of features) {
    const street = feature.properties['addr:street'];
    if (!street) continue;
    for (const houseNumber of parseHouseNumbers(feature)) {
      const houses = housesByStreet.get(street) ?? new Map<number, FixedPosition>();
      housesByStreet.set(street, houses.set(houseNumber, computeCentroid(feature)));
    }
  }
  return housesByStreet;
}

function buildStreetRows(features: OsmFeature[]): Row[] {
  return [...groupHousesByStreet(features)].map(([street, houses]) => {
    const row: Row = ['street', street, CITY_NAME, COUNTRY_NAME];
    let previous = { houseNumber: 0, lat: 0, lon: 0 };
    for (const [houseNumber, { lat, lon }] of [...houses].sort(([left], [right]) => left - right)) {
      row.push(houseNumber - previous.houseNumber, lat - previous.lat, lon - previous.lon);
      previous = { houseNumber, lat, lon };
    }
    return row;
  });
}

function buildBusinessRows(features: OsmFeature[]): Row[] {
  // A feature near a tile's edge is repeated in the next tile.
  const rowsByOsmId = new Map<string | undefined, Row>();
  for (const feature of features) {
    const { name, 'addr:street': street, '@id': osmId } = feature.properties;
    if (!name || !BUSINESS_TAGS.some((tag) => tag in feature.properties)) continue;
    const [houseNumber] = parseHouseNumbers(feature);
    const locality = street && houseNumber ? `${street} ${houseNumber}, ${CITY_NAME}` : CITY_NAME;
    const { lat, lon } = computeCentroid(feature);
    rowsByOsmId.set(osmId, ['business', name, locality, COUNTRY_NAME, 0, lat, lon]);
  }
  return [...rowsByOsmId.values()];
}

function buildCityRows(): Row[] {
  const countryNames = new Intl.DisplayNames('en', { type: 'region' });
  const spanishCountryNames = new Intl.DisplayNames('es', { type: 'region' });
  return readCities()
    .filter((city) => city.population >= MIN_CITY_POPULATION)
    .map(({ name, country, adminCode, loc }) => {
      const countryName = countryNames.of(country) ?? country;
      // GeoNames' region codes are numbers in most countries, and state abbreviations in the United States.
      const locality = country === 'US' ? `${adminCode}, ${countryName}` : countryName;
      const { lat, lon } = toFixedPosition(...loc.coordinates);
      return ['city', name, locality, spanishCountryNames.of(country) ?? '', 0, lat, lon];
    });
}

export function buildPlacesFile(features: OsmFeature[]): string {
  const rows = [...buildStreetRows(features), ...buildBusinessRows(features), ...buildCityRows()];
  return rows.map((row) => `${row.map((cell) => String(cell).replace(/\s+/g, ' ')).join('\t')}\n`).join('');
}
