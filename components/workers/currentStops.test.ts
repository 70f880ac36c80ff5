import { buildStop } from '@/dev/api/planningFixtures';

import { listCollapsibleStops, listCurrentStops } from './currentStops';

const buildStops = (states) => states.split(' ').map((state, index) => buildStop({ seq: index + 1, state }));
const listSeqs = (stops) => stops?.map(({ seq }) => seq);

it.each([
  ['done done done pending', [1, 2]],
  ['done failed done done late', [1, 3]],
  ['done done pending', []],
  ['done done done done', []],
])('collapses of "%s" the stops %j', (states, expected) => {
  expect(listSeqs(listCollapsibleStops(buildStops(states)))).toEqual(expected);
});

it.each([
  ['done done done done late pending pending pending', [3, 4, 5, 6, 7]],
  ['pending pending pending pending pending pending pending', [1, 2, 3]],
  ['done done done done pending pending', undefined],
  ['done done done done done done failed', undefined],
])('frames of "%s" the stops %j', (states, expected) => {
  expect(listSeqs(listCurrentStops(buildStops(states)))).toEqual(expected);
});
