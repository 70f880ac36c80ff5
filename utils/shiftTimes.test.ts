import { resolveShiftTimes } from './shiftTimes';

it('puts an end time before the start time on the next day', () => {
  const times = { date: '2027-01-11', startTime: '22:00', endTime: '06:00' };
  expect(resolveShiftTimes(times, 'America/Montevideo')).toEqual({
    startedAt: '2027-01-12T01:00:00.000Z',
    endedAt: '2027-01-12T09:00:00.000Z',
  });
});

it('spans seven hours from 22:00 to 06:00 when daylight saving starts', () => {
  const times = { date: '2027-03-27', startTime: '22:00', endTime: '06:00' };
  expect(resolveShiftTimes(times, 'Europe/Madrid')).toEqual({
    startedAt: '2027-03-27T21:00:00.000Z',
    endedAt: '2027-03-28T04:00:00.000Z',
  });
});

it('keeps the seconds of a time that was not changed', () => {
  const original = { startedAt: '2027-01-11T11:02:41Z', endedAt: '2027-01-11T22:10:05Z' };
  const times = { date: '2027-01-11', startTime: '08:02', endTime: '16:00' };
  expect(resolveShiftTimes(times, 'America/Montevideo', original)).toEqual({
    startedAt: original.startedAt,
    endedAt: '2027-01-11T19:00:00.000Z',
  });
});
