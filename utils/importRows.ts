import { inputLimits } from '@/constants/inputLimits.gen';
import type {
  Coordinate,
  ImportColumn,
  ImportErrorCode,
  ImportField,
  ImportPreviewRow,
  ImportRow,
} from '@/types/api.gen';

import { truncateText } from './places';

/** The user's corrections to one previewed row. */
export interface RowCorrection {
  name?: string;
  location?: Coordinate;
  membershipId?: string;
  /** Null removes the row's due time, so that the server estimates one. */
  dueTime?: string | null;
  radiusM?: number;
  isTruncated?: boolean;
  isSkipped?: boolean;
}

/** A previewed row after its corrections. `errors` holds only the unresolved ones. */
export interface CorrectedRow extends Omit<ImportPreviewRow, 'lat' | 'lon'> {
  original: ImportPreviewRow;
  location?: Coordinate;
  status: 'ready' | 'invalid' | 'skipped';
}

const WORKER_ERROR_CODES: ImportErrorCode[] = [
  'workerMissing',
  'workerUnknown',
  'workerAmbiguous',
  'stopLimitExceeded',
];

export function hasError(row: Pick<ImportPreviewRow, 'errors'>, ...codes: ImportErrorCode[]): boolean {
  return row.errors.some(({ code }) => codes.includes(code));
}

function isResolved(code: ImportErrorCode, row: ImportPreviewRow, correction: RowCorrection): boolean {
  switch (code) {
    case 'nameMissing':
      return Boolean(correction.name?.trim());
    case 'textTooLong':
      return correction.isTruncated === true;
    case 'coordinatesInvalid':
    case 'coordinatesSwapped':
    case 'locationNotFound':
    case 'locationUncertain':
      return correction.location !== undefined;
    case 'radiusInvalid':
      return correction.radiusM !== undefined;
    case 'workerMissing':
    case 'workerUnknown':
    case 'workerAmbiguous':
    case 'stopLimitExceeded':
      return correction.membershipId !== undefined && correction.membershipId !== row.membershipId;
    case 'dueTimeInvalid':
      return correction.dueTime !== undefined;
  }
}

export function correctRow(original: ImportPreviewRow, correction: RowCorrection = {}): CorrectedRow {
  const { lat, lon, ...row } = original;
  const errors = row.errors.filter(({ code }) => !isResolved(code, original, correction));
  const location = correction.location ?? (lat === undefined || lon === undefined ? undefined : { lat, lon });
  const validity = errors.length === 0 && location ? 'ready' : 'invalid';
  return {
    ...row,
    original,
    errors,
    location,
    status: correction.isSkipped ? 'skipped' : validity,
    name: correction.name ?? row.name,
    // A row pinned elsewhere is no longer the saved place that it matched.
    placeId: correction.location ? undefined : row.placeId,
    membershipId: correction.membershipId ?? row.membershipId,
    radiusM: correction.radiusM ?? row.radiusM,
    dueTime: correction.dueTime === null ? undefined : (correction.dueTime ?? row.dueTime),
  };
}

/** Returns the rows whose worker cell has the same text and the same kind of error as that of `row`, `row` included. */
export function findRowsWithSameWorkerError(rows: CorrectedRow[], row: CorrectedRow): CorrectedRow[] {
  const code = WORKER_ERROR_CODES.find((workerCode) => hasError(row.original, workerCode));
  return code ? rows.filter((other) => other.workerName === row.workerName && hasError(other.original, code)) : [row];
}

/** Converts the rows that are ready. A pinned row keeps its text, by which the server matches it in later imports. */
export function toImportRows(rows: CorrectedRow[]): ImportRow[] {
  return rows.flatMap(
    ({ status, location, name, address, contactPhone, notes, placeId, radiusM, membershipId, dueTime }) => {
      if (status !== 'ready' || !location) return [];
      return {
        ...location,
        name: truncateText(name.trim(), inputLimits.Name),
        address: truncateText(address, inputLimits.StreetAddress),
        contactPhone: truncateText(contactPhone, inputLimits.PhoneNumber),
        notes: truncateText(notes, inputLimits.Note),
        placeId,
        radiusM,
        membershipId,
        dueTime,
      };
    },
  );
}

/** Returns the field of each column after `field` moves to the column at `columnIndex`. Only `address` can repeat. */
export function assignField(columns: ImportColumn[], columnIndex: number, field: ImportField): ImportField[] {
  return columns.map((column, index) => {
    if (index === columnIndex) return field;
    return column.field === field && field !== 'address' ? 'ignored' : column.field;
  });
}
