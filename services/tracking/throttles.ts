import type { DocumentStore } from './documentStore';

const THROTTLES_DOCUMENT_NAME = 'throttles';

interface Backoff {
  failureCount: number;
  failedAtMs: number;
  delayMs: number;
}

export const NO_BACKOFF: Backoff = { failureCount: 0, failedAtMs: 0, delayMs: 0 };

/** The HTTP 500 responses to one request. */
interface RequestFailure {
  count: number;
  failedAtMs: number;
  /** The request is repeated with at most this many entries, so that newer points do not join a failing batch. */
  entryCount: number;
}

/** Times are the device's. */
interface ThrottleValues {
  outboxBackoff: Backoff;
  photoBackoff: Backoff;
  /** By the sequence of the request's first outbox entry. */
  requestFailures: Partial<Record<number, RequestFailure>>;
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
  requestFailures: {},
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
    const storedValues = await store.readDocument<Partial<ThrottleValues>>(THROTTLES_DOCUMENT_NAME);
    return new Throttles(store, { ...initialValues, ...storedValues });
  }

  updateValues(changes: Partial<ThrottleValues>): Promise<void> {
    this.values = { ...this.values, ...changes };
    return this.store.writeDocument(THROTTLES_DOCUMENT_NAME, this.values);
  }

  saveRequestFailure(sequence: number, failure: RequestFailure): Promise<void> {
    return this.updateValues({ requestFailures: { ...this.values.requestFailures, [sequence]: failure } });
  }

  async deleteRequestFailure(sequence: number): Promise<void> {
    const { [sequence]: failure, ...requestFailures } = this.values.requestFailures;
    if (failure) await this.updateValues({ requestFailures });
  }
}
