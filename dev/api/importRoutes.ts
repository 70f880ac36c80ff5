import { defineRoute, type Route } from './route';

export const importRoutes: Route[] = [
  defineRoute('post', '/imports/preview', ({ data }) => data.importPreview),
  defineRoute('post', '/imports', ({ body: { kind, rows } }) => ({
    createdPlaceCount: rows.length,
    createdStopCount: kind === 'stops' ? rows.length : 0,
    duplicateRowCount: 0,
    notifiedWorkerCount: new Set(rows.flatMap((row) => row.membershipId ?? [])).size,
    savedDistanceM: 0,
  })),
];
