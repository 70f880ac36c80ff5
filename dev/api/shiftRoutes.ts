import type { Shift } from '@/types/api.gen';

import type { ApiData } from './apiData';
import { defineRoute, getServerTime, ProblemError, type Route } from './route';
import { buildShift } from './trackingFixtures';

export function findShift({ shifts }: ApiData, shiftId: string): Shift {
  const shift = shifts.find(({ id }) => id === shiftId);
  if (!shift) throw new ProblemError(404, 'notFound');
  return shift;
}

export const shiftRoutes: Route[] = [
  defineRoute('get', '/me/shift', ({ data }) => ({ shift: data.shifts.at(-1), serverTime: getServerTime(data) })),
  defineRoute('post', '/shifts', ({ data, body }) => {
    const shift = buildShift(body);
    if (!data.shifts.some(({ id }) => id === shift.id)) data.shifts.push(shift);
    return findShift(data, shift.id);
  }),
  defineRoute('post', '/shifts/{shiftId}/end', ({ data, params, body }) =>
    Object.assign(findShift(data, params.shiftId), { state: 'ended', endReason: 'worker', ...body }),
  ),
  defineRoute('post', '/shifts/{shiftId}/pause', ({ data, params, body }) => {
    const shift = findShift(data, params.shiftId);
    shift.breaks.push({ startedAt: body.pausedAt ?? getServerTime(data) });
    return shift;
  }),
  defineRoute('post', '/shifts/{shiftId}/resume', ({ data, params, body }) => {
    const shift = findShift(data, params.shiftId);
    shift.breaks = shift.breaks.map((shiftBreak) => ({ endedAt: body.resumedAt, ...shiftBreak }));
    return shift;
  }),
  defineRoute('post', '/points/batch', ({ data, body: { shiftId, points } }) => {
    const shift = findShift(data, shiftId);
    const previousCount = data.points.size;
    for (const point of points) data.points.set(`${shiftId}/${point.recordedAt}`, { shiftId, ...point });
    const acceptedCount = data.points.size - previousCount;
    const duplicateCount = points.length - acceptedCount;
    return { acceptedCount, duplicateCount, rejectedPoints: [], shift, serverTime: getServerTime(data) };
  }),
];
