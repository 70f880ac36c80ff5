import { calculateDistanceM, calculatePathLengthM, isInsideBounds, offsetCoordinate } from './geo';

const origin = { lat: 40, lon: -3 };

it('measures Montevideo to Buenos Aires', () => {
  const distanceM = calculateDistanceM({ lat: -34.9011, lon: -56.1645 }, { lat: -34.6037, lon: -58.3816 });

  expect(Math.round(distanceM / 1000)).toBe(205);
});

it('offsets a coordinate by metres', () => {
  expect(calculateDistanceM(origin, offsetCoordinate(origin, 300, 400))).toBeCloseTo(500, 1);
});

it('sums the legs of a path', () => {
  expect(calculatePathLengthM([origin, offsetCoordinate(origin, 300), origin])).toBeCloseTo(600);
});

it('counts a circle that overlaps the bounds as inside', () => {
  const bounds = { south: 39, west: -4, north: 40, east: -2 };
  const center = offsetCoordinate(origin, 100);

  expect(isInsideBounds(center, bounds, 50)).toBe(false);
  expect(isInsideBounds(center, bounds, 150)).toBe(true);
});
