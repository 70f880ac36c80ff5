import type { Stop } from '@/types/api.gen';

import type { ApiData } from './apiData';
import { defineRoute, ProblemError, type Route } from './route';

function updateStop({ itineraries }: ApiData, stopId: string, changes: Partial<Stop>): Stop {
  const stop = itineraries.flatMap(({ stops }) => stops).find(({ id }) => id === stopId);
  if (!stop) throw new ProblemError(404, 'notFound');
  return Object.assign(stop, changes);
}

export const stopRoutes: Route[] = [
  defineRoute('post', '/stops/{stopId}/complete', ({ data, params, body }) =>
    updateStop(data, params.stopId, { state: 'done', ...body }),
  ),
  defineRoute('post', '/stops/{stopId}/fail', ({ data, params, body: { failedAt, note = '', reason } }) =>
    updateStop(data, params.stopId, { state: 'failed', doneAt: failedAt, failureReason: reason, note }),
  ),
  defineRoute('post', '/stops/{stopId}/reopen', ({ data, params }) =>
    updateStop(data, params.stopId, { state: 'pending', doneAt: undefined, failureReason: undefined }),
  ),
  defineRoute('put', '/stops/{stopId}/note', ({ data, params, body }) => updateStop(data, params.stopId, body)),
  defineRoute('put', '/stops/{stopId}/photo', ({ data, params }) =>
    updateStop(data, params.stopId, { hasPhoto: true }),
  ),
];
