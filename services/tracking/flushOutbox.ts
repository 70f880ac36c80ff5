import { ApiError, getErrorCode, isRetryableError } from '../api/apiError';
import type { CrashReporter } from '../crashReporter';
import type { Outbox } from './outbox';
import type { OutboxEntry } from './outboxEntry';
import { MAX_RETRY_DELAY_MS } from './retryLoop';

const MAX_BATCH_SIZE = 200;
const MAX_BLOCKING_FAILURE_COUNT = 3;

/** The HTTP 500 responses to one request. */
export interface RequestFailure {
  count: number;
  failedAtMs: number;
  /** The request is repeated with at most this many entries, so that newer points do not join a failing batch. */
  entryCount: number;
}

export interface FlushOptions {
  outbox: Outbox;
  /** By the sequence of the request's first entry. Carried from one call to the next. */
  failures: Map<number, RequestFailure>;
  /** Sends one command, or points of one shift, and resolves after a valid response. */
  sendEntries: (entries: OutboxEntry[]) => Promise<void>;
  /** Receives the first entry of a request that the server rejected permanently. */
  handleRejection: (entry: OutboxEntry, error: ApiError) => Promise<void>;
  crashReporter: CrashReporter;
}

/** Whether the server refused the request's content, so that repeating it is useless. */
export function isPermanentRejection(error: unknown): error is ApiError {
  const concernsCaller = ['unauthenticated', 'membershipRequired', 'roleForbidden'].includes(getErrorCode(error) ?? '');
  return error instanceof ApiError && !isRetryableError(error) && !concernsCaller;
}

/** Returns the next command alone, or the next consecutive points of one shift. */
async function readRequestEntries({ outbox, failures }: FlushOptions, afterSequence: number): Promise<OutboxEntry[]> {
  const entries = await outbox.readEntries(afterSequence, MAX_BATCH_SIZE);
  const first = entries.at(0);
  if (first?.type !== 'point') return entries.slice(0, 1);

  const endIndex = entries.findIndex((entry) => entry.type !== 'point' || entry.shiftId !== first.shiftId);
  const points = endIndex === -1 ? entries : entries.slice(0, endIndex);
  return points.slice(0, failures.get(first.sequence)?.entryCount);
}

/** Counts an HTTP 500, and rethrows it until the request has failed often enough to be deferred. */
function recordServerError({ failures, crashReporter }: FlushOptions, entries: OutboxEntry[], error: unknown): void {
  const count = (failures.get(entries[0].sequence)?.count ?? 0) + 1;
  const isDeferred = count >= MAX_BLOCKING_FAILURE_COUNT;
  // Halving a deferred batch isolates the point that causes the error.
  const entryCount = isDeferred ? Math.ceil(entries.length / 2) : entries.length;
  failures.set(entries[0].sequence, { count, entryCount, failedAtMs: Date.now() });
  if (!isDeferred) throw error;
  if (count === MAX_BLOCKING_FAILURE_COUNT) crashReporter.recordError(error, 'flushOutbox');
}

/** Returns false if `entries` stay in the outbox, deferred. */
async function deliverEntries(options: FlushOptions, entries: OutboxEntry[]): Promise<boolean> {
  const { outbox, failures, sendEntries, handleRejection, crashReporter } = options;
  const [first] = entries;
  const { count = 0, failedAtMs = 0 } = failures.get(first.sequence) ?? {};
  if (count >= MAX_BLOCKING_FAILURE_COUNT && Math.abs(Date.now() - failedAtMs) < MAX_RETRY_DELAY_MS) return false;

  try {
    await sendEntries(entries);
  } catch (error) {
    if (getErrorCode(error) === 'internalError') {
      recordServerError(options, entries, error);
      return false;
    }
    if (!isPermanentRejection(error)) throw error;
    crashReporter.recordError(error, 'flushOutbox');
    await handleRejection(first, error);
  }
  failures.delete(first.sequence);
  await outbox.removeEntries(entries);
  return true;
}

/**
 * Sends the outbox in order, including entries that are added meanwhile. An entry is removed only after the server
 * accepted it or rejected it permanently. Any other failure rejects the call, except a repeated HTTP 500: that entry
 * is deferred with the entries that depend on it, and the rest are sent.
 */
export async function flushOutbox(options: FlushOptions): Promise<{ hasDeferredEntries: boolean }> {
  const blockedSubjectIds = new Set<string>();
  let hasDeferredEntries = false;
  let entries = await readRequestEntries(options, 0);

  while (entries.length > 0) {
    const [first] = entries;
    const subjectId = 'stopId' in first ? first.stopId : first.shiftId;
    const isDelivered = !blockedSubjectIds.has(subjectId) && (await deliverEntries(options, entries));
    if (!isDelivered) {
      hasDeferredEntries = true;
      // An entry depends on the earlier commands of its shift or stop. Nothing depends on a point.
      if (first.type !== 'point') blockedSubjectIds.add(subjectId);
    }
    entries = await readRequestEntries(options, entries[entries.length - 1].sequence);
  }
  return { hasDeferredEntries };
}
