import { getStopStatus } from './stops';

const LEFT_AT = '2027-01-12T12:30:00Z';

it.each([
  [{ state: 'pending', isAtRisk: true }, 'atRisk'],
  [{ state: 'late', isAtRisk: true }, 'late'],
  [{ state: 'arrived' }, 'arrived'],
  [{ state: 'arrived', leftAt: LEFT_AT }, 'leftUnfinished'],
  [{ state: 'done', leftAt: LEFT_AT }, 'done'],
])('getStopStatus maps %j to %s', (stop, expected) => {
  expect(getStopStatus(stop)).toBe(expected);
});
