import { buildPlace } from '@/dev/api/planningFixtures';

import { getLocalTime, toTimestamp } from './dates';
import { appendStops, isSamePlan, mergeStops, moveStop, toDraftStop } from './plannedStops';

const DATE = '2027-01-12';
const TIME_ZONE = 'America/Montevideo';

function buildPlannedStop(key, time, overrides = {}) {
  const dueAt = toTimestamp(DATE, time, TIME_ZONE);
  return {
    key,
    id: key,
    place: buildPlace({ id: key }),
    dueAt,
    instructions: '',
    isDueTimeSuggested: false,
    ...overrides,
  };
}

function buildDay(now) {
  return { date: DATE, timeZone: TIME_ZONE, nowMs: Date.parse(now) };
}

function describeStops(stops) {
  return stops.map(({ place, dueAt }) => `${place.id} ${getLocalTime(dueAt, TIME_ZONE)}`);
}

describe('appendStops', () => {
  const places = [buildPlace({ id: 'b' }), buildPlace({ id: 'c' })];

  it("starts a future date at 09:00 in the company's time zone", () => {
    expect(describeStops(appendStops([], places, buildDay('2027-01-11T18:00:00-03:00')))).toEqual([
      'b 09:00',
      'c 09:20',
    ]);
  });

  it('continues from the last stop', () => {
    const stops = appendStops([buildPlannedStop('a', '06:10')], places, buildDay('2027-01-11T18:00:00-03:00'));

    expect(describeStops(stops)).toEqual(['a 06:10', 'b 06:30', 'c 06:50']);
  });

  it('suggests no due time in the past', () => {
    const stops = appendStops([buildPlannedStop('a', '09:00')], places, buildDay('2027-01-12T14:02:00-03:00'));

    expect(describeStops(stops)).toEqual(['a 09:00', 'b 14:25', 'c 14:45']);
  });

  it("keeps due times on the itinerary's date", () => {
    expect(describeStops(appendStops([], places, buildDay('2027-01-12T23:30:00-03:00')))).toEqual([
      'b 23:50',
      'c 23:59',
    ]);
  });
});

describe('moveStop', () => {
  it('moves a chosen due time with its stop', () => {
    const stops = [buildPlannedStop('a', '09:00'), buildPlannedStop('b', '10:00')];

    expect(describeStops(moveStop(stops, 1, 0))).toEqual(['b 10:00', 'a 09:00']);
  });

  it('leaves suggested due times in ascending order', () => {
    const stops = [
      buildPlannedStop('a', '09:00', { isDueTimeSuggested: true }),
      buildPlannedStop('b', '09:30'),
      buildPlannedStop('c', '10:00', { isDueTimeSuggested: true }),
    ];

    expect(describeStops(moveStop(stops, 2, 0))).toEqual(['c 09:00', 'a 10:00', 'b 09:30']);
  });
});

describe('toDraftStop', () => {
  it('omits a suggested due time', () => {
    expect(toDraftStop(buildPlannedStop('a', '09:00', { isDueTimeSuggested: true }))).toEqual({
      id: 'a',
      placeId: 'a',
    });
  });
});

describe('isSamePlan', () => {
  it('compares due times as instants', () => {
    const stop = buildPlannedStop('a', '09:00');

    expect(isSamePlan([stop], [{ ...stop, dueAt: '2027-01-12T09:00:00-03:00' }])).toBe(true);
  });
});

describe('mergeStops', () => {
  const first = buildPlannedStop('a', '09:00');
  const second = buildPlannedStop('b', '10:00');
  const third = buildPlannedStop('c', '11:00');
  const base = [first, second];

  it("keeps the draft's order and appends stops added elsewhere", () => {
    expect(mergeStops({ base, draft: [second, first], latest: [third, first, second] })).toEqual([
      second,
      first,
      third,
    ]);
  });

  it('drops a stop removed elsewhere', () => {
    expect(mergeStops({ base, draft: [second, first], latest: [first] })).toEqual([first]);
  });

  it('does not restore a stop removed in the draft', () => {
    expect(mergeStops({ base, draft: [second], latest: base })).toEqual([second]);
  });

  it('combines edits to different fields of one stop', () => {
    const draft = [{ ...first, instructions: 'Ring twice' }];
    const latest = [buildPlannedStop('a', '09:45')];

    expect(mergeStops({ base, draft, latest })).toEqual([
      buildPlannedStop('a', '09:45', { instructions: 'Ring twice' }),
    ]);
  });

  it("prefers the draft's value when both edits change a field", () => {
    const merged = mergeStops({
      base,
      draft: [buildPlannedStop('a', '08:00')],
      latest: [buildPlannedStop('a', '09:45')],
    });

    expect(describeStops(merged)).toEqual(['a 08:00']);
  });

  it('does not duplicate a new stop that a save with a lost response created', () => {
    const draft = [...base, { ...third, key: 'unsaved', id: undefined }];

    expect(mergeStops({ base, draft, latest: [...base, third] })).toEqual([first, second, third]);
  });
});
