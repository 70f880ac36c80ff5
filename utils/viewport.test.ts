import fc from 'fast-check';

import { isInsideBounds } from './geo';
import { calculateFocusBounds, calculateZoom, expandBounds } from './viewport';

const size = { width: 390, height: 300 };

it('contains every focused coordinate', () => {
  const coordinate = fc.record({
    lat: fc.double({ min: -80, max: 80, noNaN: true }),
    lon: fc.double({ min: -179, max: 179, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.array(coordinate, { minLength: 1 }), (coordinates) => {
      const bounds = calculateFocusBounds(coordinates, size, 16);

      expect(coordinates.filter((item) => !isInsideBounds(item, bounds))).toEqual([]);
    }),
    { seed: 1 },
  );
});

it('shows a single coordinate at maxZoom', () => {
  const bounds = calculateFocusBounds([{ lat: -34.9, lon: -56.2 }], size, 16);

  expect(calculateZoom(bounds, size.width)).toBeCloseTo(16);
});

it('keeps expanded bounds within the valid coordinate ranges', () => {
  expect(expandBounds({ south: -60, west: -100, north: 60, east: 100 }, 1)).toEqual({
    south: -90,
    west: -180,
    north: 90,
    east: 180,
  });
});
