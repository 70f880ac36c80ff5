import { buildStop } from '@/dev/api/planningFixtures';

import { getArrivalEstimate } from './getArrivalEstimate';

const stop = buildStop({ estimatedArrivalAt: '2027-01-12T13:30:00Z' });

it('returns an estimate in the future', () => {
  expect(getArrivalEstimate(stop, Date.parse('2027-01-12T13:29:00Z'))).toBe(stop.estimatedArrivalAt);
});

it('omits an estimate that has passed', () => {
  expect(getArrivalEstimate(stop, Date.parse('2027-01-12T13:31:00Z'))).toBeUndefined();
});
