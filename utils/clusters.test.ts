import { clusterItems, selectTagSides } from './clusters';
import { offsetCoordinate } from './geo';

const bounds = { south: 39, west: -4, north: 41, east: -2 };

function getClusterIds(northOffsetsM: number[], zoom: number) {
  const items = northOffsetsM.map((northM, index) => ({
    id: String(index),
    ...offsetCoordinate({ lat: 40, lon: -3 }, northM),
  }));
  return clusterItems(items, { bounds, zoom }, 50)
    .map((cluster) => cluster.items.map(({ id }) => id).sort())
    .sort();
}

it('groups the items whose markers overlap', () => {
  expect(getClusterIds([0, 200, 5000], 13)).toEqual([['0', '1'], ['2']]);
});

it('separates the same items at a closer zoom', () => {
  expect(getClusterIds([0, 200, 5000], 16)).toEqual([['0'], ['1'], ['2']]);
});

it('applies a fractional zoom', () => {
  expect(getClusterIds([0, 300], 14)).toHaveLength(1);
  expect(getClusterIds([0, 300], 14.9)).toHaveLength(2);
});

it('omits the items outside the bounds', () => {
  expect(getClusterIds([0, 500_000], 13)).toEqual([['0']]);
});

it('accepts an empty list', () => {
  expect(getClusterIds([], 13)).toEqual([]);
});

it('moves a tag above its marker when another marker is just below', () => {
  const markers = [0, 400, 5000].map((northM) => offsetCoordinate({ lat: 40, lon: -3 }, northM));

  expect(selectTagSides(markers, 14, 75)).toEqual(['below', 'above', 'below']);
});
