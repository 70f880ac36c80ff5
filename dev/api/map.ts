import type { Alert, History, MapSnapshot, Notification } from '@/types/api.gen';

import { alertRoutes } from './alertRoutes';
import { buildHistory, buildMap } from './mapFixtures';
import { notificationRoutes } from './notificationRoutes';
import { defineRoute, getServerTime, ProblemError, type Route } from './route';

export interface MapData {
  map: Omit<MapSnapshot, 'serverTime'>;
  /** By `${membershipId}/${date}`. */
  histories: Partial<Record<string, History>>;
  /** Newest first. */
  alerts: Alert[];
  undeliveredNotifications: Notification[];
}

export function createMapData(): MapData {
  return {
    map: buildMap(),
    histories: {},
    alerts: [],
    undeliveredNotifications: [],
  };
}

export const mapRoutes: Route[] = [
  defineRoute('get', '/map', ({ data }) => ({ ...data.map, serverTime: getServerTime(data) })),
  defineRoute('get', '/map/workers/{membershipId}', ({ data, params }) => {
    const worker = data.map.workers.find(({ membershipId }) => membershipId === params.membershipId);
    if (!worker) throw new ProblemError(404, 'notFound');
    return worker;
  }),
  defineRoute(
    'get',
    '/history',
    ({ data, query }) => data.histories[`${query.membershipId}/${query.date}`] ?? buildHistory(),
  ),
  ...alertRoutes,
  ...notificationRoutes,
];
