import { calculateRetryDelayMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

it('doubles with each failure up to the maximum', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect([1, 2, 3, 7, 5000].map((count) => calculateRetryDelayMs(count, 60_000))).toEqual([
    1000, 2000, 4000, 60_000, 60_000,
  ]);
});

it('shortens a delay by at most half', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(calculateRetryDelayMs(3, 60_000)).toBe(2000);
});
