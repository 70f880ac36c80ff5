import { defineRoute, type Route } from './route';
import { findShift } from './shiftRoutes';
import { buildShift, buildTimesheetRow } from './trackingFixtures';

export const timesheetRoutes: Route[] = [
  defineRoute('get', '/timesheets', ({ data }) => ({ rows: data.timesheetRows })),
  defineRoute('get', '/timesheets/export', ({ data }) => {
    const lines = data.timesheetRows.map(({ displayName, workedSeconds }) => `${displayName},${workedSeconds}`);
    return new TextEncoder().encode(lines.join('\n')).buffer;
  }),
  defineRoute('get', '/members/{membershipId}/timesheet', ({ data, params: { membershipId } }) => ({
    totals: data.timesheetRows.find((row) => row.membershipId === membershipId) ?? buildTimesheetRow({ membershipId }),
    shifts: data.shifts.filter((shift) => shift.membershipId === membershipId),
    corrections: data.shiftCorrections,
  })),
  defineRoute('post', '/members/{membershipId}/shifts', ({ data, params, body: { startedAt, endedAt } }) => {
    const shift = buildShift({ ...params, id: `shift-${data.shifts.length + 1}`, startedAt, endedAt });
    data.shifts.push(shift);
    return shift;
  }),
  defineRoute('post', '/shifts/{shiftId}/corrections', ({ data, params, body: { reason, ...times } }) =>
    Object.assign(findShift(data, params.shiftId), { state: 'ended', ...times }),
  ),
];
