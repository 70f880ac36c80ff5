import { buildImportRow } from '@/dev/api/planningFixtures';

import { assignField, correctRow, findRowsWithSameWorkerError, toImportRows } from './importRows';

const LOCATION = { lat: -34.9, lon: -56.16 };

function buildInvalidRow(codes, overrides = {}) {
  return buildImportRow({
    errors: codes.map((code) => ({ code, field: 'name', value: '', detail: '' })),
    ...overrides,
  });
}

describe('correctRow', () => {
  it.each([
    ['nameMissing', { name: 'Kiosco' }],
    ['textTooLong', { isTruncated: true }],
    ['coordinatesInvalid', { location: LOCATION }],
    ['coordinatesSwapped', { location: LOCATION }],
    ['locationNotFound', { location: LOCATION }],
    ['locationUncertain', { location: LOCATION }],
    ['radiusInvalid', { radiusM: 150 }],
    ['workerMissing', { membershipId: 'lucia' }],
    ['workerUnknown', { membershipId: 'lucia' }],
    ['workerAmbiguous', { membershipId: 'lucia' }],
    ['stopLimitExceeded', { membershipId: 'lucia' }],
    ['dueTimeInvalid', { dueTime: '10:30' }],
    ['dueTimeInvalid', { dueTime: null }],
  ])('resolves %s with %j', (code, correction) => {
    expect(correctRow(buildInvalidRow([code]), correction).status).toBe('ready');
  });

  it('keeps the errors that a correction does not address', () => {
    const row = correctRow(buildInvalidRow(['locationNotFound', 'workerUnknown']), { location: LOCATION });

    expect(row).toMatchObject({ status: 'invalid', errors: [{ code: 'workerUnknown' }] });
  });

  it('does not accept a blank name', () => {
    expect(correctRow(buildInvalidRow(['nameMissing']), { name: '  ' }).status).toBe('invalid');
  });

  it('does not accept the same worker for a full route', () => {
    const row = buildInvalidRow(['stopLimitExceeded'], { membershipId: 'mateo' });

    expect(correctRow(row, { membershipId: 'mateo' }).status).toBe('invalid');
  });

  it('detaches a pinned row from the saved place that it matched', () => {
    expect(correctRow(buildImportRow({ placeId: 'place-1' }), { location: LOCATION }).placeId).toBeUndefined();
  });
});

describe('toImportRows', () => {
  it('omits invalid and skipped rows', () => {
    const rows = [
      correctRow(buildImportRow({ name: 'Ready' })),
      correctRow(buildInvalidRow(['locationUncertain'])),
      correctRow(buildImportRow(), { isSkipped: true }),
    ];

    expect(toImportRows(rows)).toMatchObject([{ name: 'Ready' }]);
  });

  it('truncates a long name without splitting a code point', () => {
    const row = correctRow(buildInvalidRow(['textTooLong'], { name: `a${'🚚'.repeat(70)}` }), { isTruncated: true });

    expect(toImportRows([row])[0].name).toBe(`a${'🚚'.repeat(59)}`);
  });
});

describe('findRowsWithSameWorkerError', () => {
  it('returns the rows that name the same unknown worker', () => {
    const rows = ['Teo', 'Lu', 'Teo'].map((workerName, rowNumber) =>
      correctRow(buildInvalidRow(['workerUnknown'], { workerName, rowNumber })),
    );

    expect(findRowsWithSameWorkerError(rows, rows[0])).toEqual([rows[0], rows[2]]);
  });

  it('returns only the row when its worker was recognised', () => {
    const rows = [2, 3].map((rowNumber) => correctRow(buildImportRow({ workerName: 'Mateo', rowNumber })));

    expect(findRowsWithSameWorkerError(rows, rows[0])).toEqual([rows[0]]);
  });
});

describe('assignField', () => {
  const columns = ['name', 'address', 'ignored'].map((field) => ({ field, header: '', sample: '' }));

  it('removes the field from the column that had it', () => {
    expect(assignField(columns, 2, 'name')).toEqual(['ignored', 'address', 'name']);
  });

  it('allows several address columns', () => {
    expect(assignField(columns, 2, 'address')).toEqual(['name', 'address', 'address']);
  });
});
