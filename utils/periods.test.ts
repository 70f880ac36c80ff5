import { getAdjacentPeriod, getMonthPeriod, getPeriodKind, getWeekPeriod } from './periods';

it('runs a week from Monday to Sunday', () => {
  expect(getWeekPeriod('2027-01-17')).toEqual({ from: '2027-01-11', to: '2027-01-17' });
});

it('steps from a month to the whole next month', () => {
  expect(getAdjacentPeriod(getMonthPeriod('2027-01-12'), 1)).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

it('steps from a custom period by its own length', () => {
  const period = { from: '2027-01-01', to: '2027-01-15' };
  expect(getAdjacentPeriod(period, -1)).toEqual({ from: '2026-12-17', to: '2026-12-31' });
});

it.each([
  ['week', '2027-01-11', '2027-01-17'],
  ['month', '2027-02-01', '2027-02-28'],
  ['custom', '2027-01-12', '2027-01-18'],
])('recognises a %s from %s to %s', (expectedKind, from, to) => {
  expect(getPeriodKind({ from, to })).toBe(expectedKind);
});
