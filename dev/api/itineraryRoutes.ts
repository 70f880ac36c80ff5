import { addMinutes } from 'date-fns/addMinutes';

import type { ItineraryKey } from '@/store/itinerariesApi';
import type { Itinerary, ItineraryProgress, Stop, StopState } from '@/types/api.gen';

import type { ApiData } from './apiData';
import { getPlace } from './placeRoutes';
import { buildItinerary, buildRouteCost, buildStop } from './planningFixtures';
import { defineRoute, type Route } from './route';

const ESTIMATED_MINUTES_PER_STOP = 10;

function getItinerary(data: ApiData, { membershipId, date }: ItineraryKey): Itinerary {
  const stored = data.itineraries.find(
    (itinerary) => itinerary.membershipId === membershipId && itinerary.date === date,
  );
  return stored ?? buildItinerary({ membershipId, date, version: 0 });
}

function updateItinerary(data: ApiData, key: ItineraryKey, changes: Partial<Itinerary>): Itinerary {
  const previous = getItinerary(data, key);
  const updated = { ...previous, ...changes, version: previous.version + 1 };
  data.itineraries = [...data.itineraries.filter((itinerary) => itinerary !== previous), updated];
  return updated;
}

function summarizeProgress(stops: Stop[]): ItineraryProgress {
  const countStops = (state: StopState): number => stops.filter((stop) => stop.state === state).length;
  return {
    stopCount: stops.length,
    doneCount: countStops('done'),
    failedCount: countStops('failed'),
    lateCount: countStops('late'),
    missedCount: countStops('missed'),
  };
}

export const itineraryRoutes: Route[] = [
  defineRoute('get', '/itineraries', ({ data, query: { date } }) => ({
    itineraries: data.members
      .filter((member) => member.role === 'worker' && member.status === 'active')
      .map(({ id: membershipId, displayName }) => {
        const { stops } = getItinerary(data, { membershipId, date });
        return { membershipId, displayName, progress: stops.length > 0 ? summarizeProgress(stops) : undefined };
      }),
  })),
  defineRoute('get', '/itineraries/{membershipId}/{date}', ({ data, params }) => getItinerary(data, params)),
  defineRoute('put', '/itineraries/{membershipId}/{date}', ({ data, params, body }) => {
    const previous = getItinerary(data, params);
    const stops = body.stops.map((input, index) => {
      const stop =
        previous.stops.find(({ id }) => id === input.id) ??
        buildStop({ id: `created-stop-${previous.version}-${index}`, place: getPlace(data, input.placeId) });
      return { ...stop, ...input, seq: index + 1 };
    });
    return updateItinerary(data, params, { stops });
  }),
  defineRoute('post', '/itineraries/{membershipId}/{date}/copies', ({ data, params, body }) => ({
    createdStopCount: getItinerary(data, params).stops.length * body.dates.length,
  })),
  defineRoute('put', '/itineraries/{membershipId}/{date}/recurrence', ({ data, params, body }) =>
    updateItinerary(data, params, { repeatWeekdays: body.weekdays }),
  ),
  defineRoute('post', '/itineraries/{membershipId}/{date}/transfers', ({ data, params, body }) => {
    const stops = getItinerary(data, params).stops.filter(({ id }) => !body.stopIds.includes(id));
    return updateItinerary(data, params, { stops });
  }),
  defineRoute('post', '/itineraries/{membershipId}/{date}/best-order', ({ body }) => ({
    stopIndexes: [...body.stops.keys()],
    before: buildRouteCost(),
    after: buildRouteCost(),
  })),
  defineRoute('post', '/itineraries/{membershipId}/{date}/due-times', ({ body: { stops, startAt } }) => ({
    dueTimes: stops.map((_stop, index) =>
      addMinutes(startAt ?? Date.now(), index * ESTIMATED_MINUTES_PER_STOP).toISOString(),
    ),
    cost: buildRouteCost(),
  })),
];
