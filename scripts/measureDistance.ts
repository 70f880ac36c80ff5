// Replays recorded traces through sampleFixes and compares the resulting distances with the true ones.
// docs/phone-tracking.md describes the input files.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import type { LocationFix } from '@/services/location';
import { initialSamplerState, type SampledPoint, sampleFixes } from '@/services/tracking/sampleFixes';
import { calculatePathLengthM } from '@/utils/geo';

type SegmentRow = Record<'trace' | 'kind' | 'start_at' | 'end_at' | 'expected_m', string>;
type FixRow = Record<'recorded_at' | 'lat' | 'lon' | 'accuracy_m' | 'speed_mps', string>;

interface Measurement {
  kind: string;
  expectedM: number;
  actualM: number;
}

function readCsv<Row>(filePath: string): Row[] {
  return parse<Row>(readFileSync(filePath), { columns: true, bom: true, skip_empty_lines: true });
}

function parseFix(row: FixRow): LocationFix {
  return {
    recordedAtMs: Date.parse(row.recorded_at),
    lat: Number(row.lat),
    lon: Number(row.lon),
    accuracyM: row.accuracy_m ? Number(row.accuracy_m) : null,
    speedMps: row.speed_mps ? Number(row.speed_mps) : null,
    isMocked: false,
  };
}

/** Replays the whole trace as one shift. */
function sampleTrace(filePath: string): SampledPoint[] {
  const fixes = readCsv<FixRow>(filePath).map(parseFix);
  return sampleFixes(initialSamplerState, fixes, { fromMs: -Infinity, toMs: Infinity }).points;
}

function measureSegment(segment: SegmentRow, points: SampledPoint[]): Measurement {
  const fromMs = Date.parse(segment.start_at);
  const toMs = Date.parse(segment.end_at);
  const segmentPoints = points.filter(({ recordedAtMs }) => recordedAtMs >= fromMs && recordedAtMs <= toMs);
  return { kind: segment.kind, expectedM: Number(segment.expected_m), actualM: calculatePathLengthM(segmentPoints) };
}

function measureSegments(directory: string): Measurement[] {
  const segments = readCsv<SegmentRow>(path.join(directory, 'segments.csv'));
  return [...new Set(segments.map(({ trace }) => trace))].flatMap((trace) => {
    const points = sampleTrace(path.join(directory, `${trace}.csv`));
    return segments.filter((segment) => segment.trace === trace).map((segment) => measureSegment(segment, points));
  });
}

function sumDistanceM(measurements: Measurement[], kind: string): number {
  const matches = measurements.filter((measurement) => measurement.kind === kind);
  return Math.round(matches.reduce((sumM, { actualM }) => sumM + actualM, 0));
}

function calculateMedian(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
}

const directory = process.argv.at(2);
if (directory === undefined || !existsSync(path.join(directory, 'segments.csv'))) {
  console.error(`directory must contain segments.csv, got ${directory ?? 'no argument'}`);
  console.error('Usage: npm run measure:distance -- <directory>');
  process.exit(2);
}

const measurements = measureSegments(directory);
const travelErrorPercents = measurements
  .filter(({ kind }) => kind === 'travel')
  .map(({ expectedM, actualM }) => (Math.abs(actualM - expectedM) / expectedM) * 100);

console.log(
  JSON.stringify({
    stationaryDistanceM: sumDistanceM(measurements, 'stationary'),
    parkedDistanceM: sumDistanceM(measurements, 'parked'),
    medianTravelErrorPercent: Number(calculateMedian(travelErrorPercents).toFixed(2)),
  }),
);
