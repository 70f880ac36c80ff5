import type { DocumentStore } from './documentStore';

const THROTTLES_DOCUMENT_NAME = 'throttles';

interface Backoff {
  failureCount: number;
  failedAtMs: number;
  delayMs: number;
}

export const NO_BACKOFF: Backoff = { failureCount: 0, failedAtMs: 0, delayMs: 0 };

/** Times are the device's. */
interface ThrottleValues {
  outboxBackoff: Backoff;
  photoBackoff: Backoff;
  /** The last response that confirmed both the membership and the clock. */
  verifiedAtMs: number;
  pointsSentAtMs: number;
  statusSentAtMs: number;
  statusSignature: string;
  notificationsPolledAtMs: number;
}

const initialValues: ThrottleValues = {
  outboxBackoff: NO_BACKOFF,
  photoBackoff: NO_BACKOFF,
  verifiedAtMs: 0,
  pointsSentAtMs: 0,
  statusSentAtMs: 0,
  statusSignature: '',
  notificationsPolledAtMs: 0,
};

/** Also true after the device's clock was changed by `durationMs` in either direction. */
export function hasElapsed(sinceMs: number, durationMs: number): boolean {
  return Math.abs(Date.now() - sinceMs) >= durationMs;
}

/** Limits the rate of requests. It is stored because Android can run each task invocation in a new runtime. */
export class Throttles {
  private constructor(
    private readonly store: DocumentStore,
    public values: ThrottleValues,
  ) {}

  static async open(store: DocumentStore): Promise<Throttles> {
    return new Throttles(store, (await store.readDocument<ThrottleValues>(THROTTLES_DOCUMENT_NAME)) ?? initialValues);
  }

  updateValues(changes: Partial<ThrottleValues>): Promise<void> {
    this.values = { ...this.values, ...changes };
    return this.store.writeDocument(THROTTLES_DOCUMENT_NAME, this.values);
  }
}
