import { formatDate, formatDistance, formatDuration, formatFixAge } from './format';

it.each([
  [59, '0 min'],
  [840, '14 min'],
  [7200, '2 h'],
  [7500, '2 h 05'],
])('formats a duration of %i s as "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it.each([
  [-2000, '0 s'],
  [59_999, '59 s'],
  [540_000, '9 min'],
])('formats a fix age of %i ms as "%s"', (ageMs, expected) => {
  expect(formatFixAge(ageMs)).toBe(expected);
});

it.each([
  [404, 'km', 'en', '400 m'],
  [996, 'km', 'en', '1.0 km'],
  [14_640, 'km', 'es', '14,6 km'],
  [152_400, 'km', 'en', '152 km'],
  [91, 'mi', 'en', '300 ft'],
  [14_640, 'mi', 'en', '9.1 mi'],
] as const)('formats %i m in %s and %s as "%s"', (distanceM, unit, language, expected) => {
  expect(formatDistance(distanceM, unit, language)).toBe(expected);
});

it.each([
  ['en', 'short', 'Tue 12 Jan'],
  ['es', 'long', 'martes 12 de enero'],
] as const)('formats a date in %s and the %s style', (language, style, expected) => {
  expect(formatDate('2027-01-12', language, style)).toBe(expected);
});
