/**
 * Generates the map data that the project bundles. Sources: OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0)
 * and the IANA time zone database (public domain).
 */
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { readMontevideoFeatures } from './generateMapData/osmFeatures';
import { buildPlacesFile } from './generateMapData/placesFile';
import { buildPreviewMap, buildSimulatorStreets } from './generateMapData/streets';
import { buildZoneCenters } from './generateMapData/zoneCenters';

const features = readMontevideoFeatures();

writeFileSync('backend/internal/geocode/places.gen.tsv.gz', gzipSync(buildPlacesFile(features), { level: 9 }));
writeFileSync('backend/internal/timezone/centers.gen.json', JSON.stringify(buildZoneCenters()));
writeFileSync('backend/dev/demo/streets.gen.json', JSON.stringify(buildSimulatorStreets(features)));
writeFileSync('dev/preview/map/montevideo.gen.json', JSON.stringify(buildPreviewMap(features)));
