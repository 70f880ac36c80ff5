import type { Place } from '@/types/api.gen';
import { matchesQuery } from '@/utils/names';

import type { ApiData } from './apiData';
import { buildPlace } from './planningFixtures';
import { defineRoute, ProblemError, type Route } from './route';

export function getPlace(data: ApiData, placeId: string): Place {
  const place = data.places.find(({ id }) => id === placeId);
  if (!place) throw new ProblemError(404, 'notFound');
  return place;
}

export const placeRoutes: Route[] = [
  defineRoute('get', '/places', ({ data, query: { query = '' } }) => ({
    places: data.places.filter((place) => matchesQuery(`${place.name} ${place.address}`, query)),
    totalCount: data.places.length,
  })),
  defineRoute('post', '/places', ({ data, body }) => {
    const place = buildPlace({ ...body, id: `created-place-${data.places.length + 1}` });
    data.places.push(place);
    return place;
  }),
  defineRoute('get', '/places/{placeId}', ({ data, params }) => getPlace(data, params.placeId)),
  defineRoute('patch', '/places/{placeId}', ({ data, params, body }) =>
    Object.assign(getPlace(data, params.placeId), body),
  ),
  defineRoute('delete', '/places/{placeId}', ({ data, params }) => {
    data.places = data.places.filter(({ id }) => id !== params.placeId);
  }),
  defineRoute('get', '/addresses', ({ data, query: { query } }) => ({
    matches: data.addresses.filter((match) => matchesQuery(`${match.name} ${match.address}`, query)),
  })),
];
