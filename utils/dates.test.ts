import { addDaysToDate, getLocalDate, getLocalTime, getWeekStart, toTimestamp } from './dates';

it('returns the date in the given time zone', () => {
  expect(getLocalDate('2027-01-12T02:30:00Z', 'America/Montevideo')).toBe('2027-01-11');
});

it.each([
  ['2026-03-29T00:59:59Z', 'Europe/Madrid', '01:59'],
  ['2026-03-29T01:00:00Z', 'Europe/Madrid', '03:00'],
  ['2027-01-12T00:00:00Z', 'Asia/Kathmandu', '05:45'],
])('formats %s in %s as %s', (instant, timeZone, expected) => {
  expect(getLocalTime(instant, timeZone)).toBe(expected);
});

it('converts a local time to an instant', () => {
  expect(toTimestamp('2027-01-12', '09:30', 'America/Montevideo')).toBe('2027-01-12T12:30:00.000Z');
});

it('keeps a skipped midnight on its own date', () => {
  expect(toTimestamp('2026-09-06', '00:00', 'America/Santiago')).toBe('2026-09-06T04:00:00.000Z');
});

it('subtracts days across a year boundary', () => {
  expect(addDaysToDate('2027-01-12', -30)).toBe('2026-12-13');
});

it('starts the week of a Sunday on the Monday before', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});
