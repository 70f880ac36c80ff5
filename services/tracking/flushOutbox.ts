import { type ApiError, getErrorCode, isPermanentRejection } from '../api/apiError';
import type { CrashReporter } from '../crashReporter';
import type { Outbox } from './outbox';
import type { OutboxEntry } from './outboxEntry';
import { MAX_RETRY_DELAY_MS } from './retryLoop';
import { hasElapsed, type Throttles } from './throttles';

const MAX_BATCH_SIZE = 200;
const MAX_BLOCKING_FAILURE_COUNT = 3;

// This many deferred batches show that the server fails, not a point, so the shift's later entries wait for them.
const MAX_DEFERRED_BATCH_COUNT = 3;

interface FlushOptions {
  outbox: Outbox;
  throttles: Throttles;
  /**
   * Sends one command, or points of one shift, and resolves after a valid response. `isAfterAutoEnd` says that the
   * server ignored them because it has no activity in the 3 hours before them.
   */
  sendEntries: (entries: OutboxEntry[]) => Promise<{ isAfterAutoEnd: boolean }>;
  /** Receives the first entry of a request that the server rejected permanently. */
  handleRejection: (entry: OutboxEntry, error: ApiError) => Promise<void>;
  crashReporter: CrashReporter;
}

export interface FlushResult {
  hasDeferredEntries: boolean;
  /** The shifts and stops whose later entries wait for a deferred one. */
  blockedSubjectIds: Set<string>;
}

/** Returns the next command alone, or the next consecutive points of one shift. */
async function readRequestEntries({ outbox, throttles }: FlushOptions, afterSequence: number): Promise<OutboxEntry[]> {
  const entries = await outbox.readEntries(afterSequence, MAX_BATCH_SIZE);
  const first = entries.at(0);
  if (first?.type !== 'point') return entries.slice(0, 1);

  const endIndex = entries.findIndex((entry) => entry.type !== 'point' || entry.shiftId !== first.shiftId);
  const points = endIndex === -1 ? entries : entries.slice(0, endIndex);
  return points.slice(0, throttles.values.requestFailures[first.sequence]?.entryCount);
}

/** Counts an HTTP 500, and rethrows it until the request has failed often enough to be deferred. */
async function recordServerError(options: FlushOptions, entries: OutboxEntry[], error: unknown): Promise<void> {
  const { throttles, crashReporter } = options;
  const [{ sequence }] = entries;
  const count = (throttles.values.requestFailures[sequence]?.count ?? 0) + 1;
  const isDeferred = count >= MAX_BLOCKING_FAILURE_COUNT;
  // Halving a deferred batch isolates the point that causes the error.
  const entryCount = isDeferred ? Math.ceil(entries.length / 2) : entries.length;
  await throttles.saveRequestFailure(sequence, { count, entryCount, failedAtMs: Date.now() });
  if (!isDeferred) throw error;
  if (count === MAX_BLOCKING_FAILURE_COUNT) crashReporter.recordError(error, 'flushOutbox');
}

/** Entries that are not `removed` stay in the outbox. The later entries of their shift or stop wait for `blocking` ones. */
async function deliverEntries(
  options: FlushOptions,
  entries: OutboxEntry[],
  followsDeferredPoints: boolean,
): Promise<'removed' | 'deferred' | 'blocking'> {
  const { outbox, throttles, sendEntries, handleRejection, crashReporter } = options;
  const [first] = entries;
  const failureResult = first.type === 'point' ? 'deferred' : 'blocking';
  const { count = 0, failedAtMs = 0 } = throttles.values.requestFailures[first.sequence] ?? {};
  if (count >= MAX_BLOCKING_FAILURE_COUNT && !hasElapsed(failedAtMs, MAX_RETRY_DELAY_MS)) return failureResult;

  try {
    const { isAfterAutoEnd } = await sendEntries(entries);
    if (isAfterAutoEnd && followsDeferredPoints) return 'blocking';
  } catch (error) {
    if (getErrorCode(error) === 'internalError') {
      await recordServerError(options, entries, error);
      return failureResult;
    }
    if (!isPermanentRejection(error)) throw error;
    crashReporter.recordError(error, 'flushOutbox');
    await handleRejection(first, error);
  }
  await throttles.deleteRequestFailure(first.sequence);
  await outbox.removeEntries(entries);
  return 'removed';
}

/**
 * Sends the outbox in order, including entries that are added meanwhile. An entry is removed only after the server
 * accepted it or rejected it permanently. Any other failure rejects the call, except a repeated HTTP 500: that entry
 * is deferred with the entries that depend on it, and the rest are sent.
 */
export async function flushOutbox(options: FlushOptions): Promise<FlushResult> {
  const blockedSubjectIds = new Set<string>();
  const deferredBatchCounts = new Map<string, number>();
  let entries = await readRequestEntries(options, 0);

  while (entries.length > 0) {
    const [first] = entries;
    const subjectId = 'stopId' in first ? first.stopId : first.shiftId;
    if (!blockedSubjectIds.has(subjectId)) {
      const deferredCount = deferredBatchCounts.get(subjectId) ?? 0;
      const result = await deliverEntries(options, entries, deferredCount > 0);
      if (result === 'deferred') deferredBatchCounts.set(subjectId, deferredCount + 1);
      if (result === 'blocking' || deferredBatchCounts.get(subjectId) === MAX_DEFERRED_BATCH_COUNT) {
        blockedSubjectIds.add(subjectId);
      }
    }
    entries = await readRequestEntries(options, entries[entries.length - 1].sequence);
  }
  return { hasDeferredEntries: blockedSubjectIds.size + deferredBatchCounts.size > 0, blockedSubjectIds };
}
