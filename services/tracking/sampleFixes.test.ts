import fc from 'fast-check';

import { buildFix, getNorthM, HOUR_MS, SHIFT_START_MS } from '@/dev/testing/testPhone';
import { calculatePathLengthM } from '@/utils/geo';

import { initialSamplerState, sampleFixes } from './sampleFixes';

const SHIFT_INTERVAL = { fromMs: SHIFT_START_MS, toMs: SHIFT_START_MS + 14 * HOUR_MS };

function buildTrack(northDistancesM, intervalSeconds = 30, overrides = {}) {
  return northDistancesM.map((northM, index) =>
    buildFix(northM, { recordedAtMs: SHIFT_START_MS + index * intervalSeconds * 1000, ...overrides }),
  );
}

function samplePoints(fixes) {
  return sampleFixes(initialSamplerState, fixes, SHIFT_INTERVAL).points;
}

function getSeconds({ recordedAtMs }) {
  return (recordedAtMs - SHIFT_START_MS) / 1000;
}

describe('30 s or 50 m', () => {
  it('keeps a point after 50 m when that comes first', () => {
    const fixes = buildTrack([0, 20, 40, 60, 80, 100, 120], 1);
    expect(samplePoints(fixes).map(getNorthM)).toEqual([0, 60, 120]);
  });

  it('keeps a point after 30 s when that comes first', () => {
    const fixes = buildTrack(Array(8).fill(0), 10);
    expect(samplePoints(fixes).map(getSeconds)).toEqual([0, 30, 60]);
  });

  it('follows slow movement once the phone is moving', () => {
    expect(samplePoints(buildTrack([0, 45, 65, 85])).map(getNorthM)).toEqual([0, 45, 65, 85]);
  });
});

describe('a stationary phone', () => {
  it('gains under 50 m in an hour of fixes that alternate 20 m apart', () => {
    const northDistancesM = Array.from({ length: 121 }, (_, index) => (index % 2 === 0 ? -10 : 10));
    const points = samplePoints(buildTrack(northDistancesM, 30, { accuracyM: 25, speedMps: 0 }));

    expect(points).toHaveLength(121);
    expect(calculatePathLengthM(points)).toBeLessThan(50);
  });

  it('repeats the coordinates where it stopped', () => {
    const fixes = buildTrack([0, 300, 320, 285, 330], 30, { speedMps: 0 });
    expect(samplePoints(fixes).map(getNorthM)).toEqual([0, 300, 300, 300, 300]);
  });

  it('does not move for a fix that is closer than its own accuracy', () => {
    const fixes = buildTrack([0, 70], 30, { accuracyM: 90 });
    expect(samplePoints(fixes).map(getNorthM)).toEqual([0, 0]);
  });
});

describe('position jumps', () => {
  it('drops one fix 4 km off that claims accuracy 10', () => {
    expect(samplePoints(buildTrack([0, 300, 4600, 900, 1200])).map(getNorthM)).toEqual([0, 300, 900, 1200]);
  });

  it('drops two consecutive fixes that are far off', () => {
    expect(samplePoints(buildTrack([0, 300, 4600, 4610, 1200])).map(getNorthM)).toEqual([0, 300, 1200]);
  });

  it('drops a distant fix after a long gap, when its speed would be plausible', () => {
    expect(samplePoints(buildTrack([0, 4000, 100], 600)).map(getNorthM)).toEqual([0, 100]);
  });

  it('keeps a jump, with its own time, once the next fixes confirm it', () => {
    const points = samplePoints(buildTrack([0, 4000, 4300, 4600]));

    expect(points.map(getNorthM)).toEqual([0, 4000, 4300, 4600]);
    expect(points.map(getSeconds)).toEqual([0, 30, 60, 90]);
  });

  it('drops an outlier among the fixes that confirm a jump', () => {
    expect(samplePoints(buildTrack([0, 4000, 9000, 4600])).map(getNorthM)).toEqual([0, 4000, 4600]);
  });
});

it.each([
  ['cached from 08:40', { recordedAtMs: SHIFT_START_MS - 20 * 60_000 }],
  ['after the end of the shift', { recordedAtMs: SHIFT_INTERVAL.toMs + 1 }],
  ['with accuracy 101', { accuracyM: 101 }],
  ['with a negative accuracy', { accuracyM: -1 }],
  ['without an accuracy', { accuracyM: null }],
  ['at 0,0', { lat: 0, lon: 0 }],
  ['at latitude 95', { lat: 95 }],
  ['with a NaN longitude', { lon: NaN }],
  ['from a mock provider', { isMocked: true }],
])('drops a fix %s', (_, overrides) => {
  expect(samplePoints(buildTrack([0], 30, overrides))).toEqual([]);
});

it('keeps a fix with accuracy 100', () => {
  expect(samplePoints(buildTrack([0], 30, { accuracyM: 100 }))).toHaveLength(1);
});

it('turns a negative speed into null', () => {
  expect(samplePoints(buildTrack([0], 30, { speedMps: -1 }))[0].speedMps).toBeNull();
});

it('orders fixes by time and ignores repeated ones', () => {
  const [first, second, third] = buildTrack([0, 300, 600]);
  expect(samplePoints([third, first, second, second]).map(getNorthM)).toEqual([0, 300, 600]);
});

it('gives the same points however the fixes are split into calls', () => {
  const northDistances = fc.array(fc.integer({ min: 0, max: 1500 }), { maxLength: 40 });
  const property = fc.property(northDistances, fc.nat(40), (northDistancesM, splitIndex) => {
    const fixes = buildTrack(northDistancesM, 10);
    const first = sampleFixes(initialSamplerState, fixes.slice(0, splitIndex), SHIFT_INTERVAL);
    const storedState = JSON.parse(JSON.stringify(first.state));
    const second = sampleFixes(storedState, fixes.slice(splitIndex), SHIFT_INTERVAL);

    expect([...first.points, ...second.points]).toEqual(samplePoints(fixes));
  });
  fc.assert(property, { seed: 1 });
});
