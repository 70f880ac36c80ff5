import { getCallUrl, getDirectionsUrl } from './placeLinks';

it.each([
  ['android', 'geo:-34.903100,-56.193500?q=-34.903100,-56.193500'],
  ['ios', 'https://maps.apple.com/?daddr=-34.903100,-56.193500'],
])('links to directions on %s', (platform, expectedUrl) => {
  expect(getDirectionsUrl({ lat: -34.9031, lon: -56.1935 }, platform)).toBe(expectedUrl);
});

it.each([
  ['+598 2900-1234', 'tel:+59829001234'],
  ['(02) 900.1234', 'tel:029001234'],
  ['2900 1234 int. 12', 'tel:29001234'],
  ['099 123 456 / 2900 1234', 'tel:099123456'],
])('dials %s as %s', (phoneNumber, expectedUrl) => {
  expect(getCallUrl(phoneNumber)).toBe(expectedUrl);
});
