import { millisecondsInDay } from 'date-fns/constants';

import type { Stop } from '@/types/api.gen';

import type { DocumentStore } from './documentStore';
import type { StopCommand } from './outboxEntry';

const OUTCOMES_DOCUMENT_NAME = 'stopOutcomes';
const OUTCOME_RETENTION_MS = millisecondsInDay;

export interface AcknowledgedOutcome {
  /** In the device's time, to compare with the time of a cached itinerary. */
  receivedAtMs: number;
  stop: Pick<Stop, 'id' | 'state' | 'doneAt' | 'isOnTime' | 'isAtRisk' | 'failureReason' | 'note' | 'hasPhoto'>;
}

/**
 * The server's answers to recent stop commands. The location task can send a command while no screen exists to update
 * the cached itinerary, and the stop must not look unfinished again when the app next opens offline.
 */
export class AcknowledgedOutcomes {
  private constructor(
    private readonly store: DocumentStore,
    public outcomes: AcknowledgedOutcome[],
  ) {}

  static async open(store: DocumentStore): Promise<AcknowledgedOutcomes> {
    const outcomes = await store.readDocument<AcknowledgedOutcome[]>(OUTCOMES_DOCUMENT_NAME);
    return new AcknowledgedOutcomes(store, outcomes ?? []);
  }

  /** A photo's response can be older than that of a command sent during its upload, so it changes only `hasPhoto`. */
  savePhotoUpload(stop: Stop): Promise<void> {
    const knownStop = this.outcomes.find((outcome) => outcome.stop.id === stop.id)?.stop ?? stop;
    return this.saveOutcome({ ...knownStop, hasPhoto: true });
  }

  saveOutcome(serverStop: AcknowledgedOutcome['stop']): Promise<void> {
    const { id, state, doneAt, isOnTime, isAtRisk, failureReason, note, hasPhoto } = serverStop;
    const nowMs = Date.now();
    this.outcomes = [
      ...this.outcomes.filter(
        ({ stop, receivedAtMs }) => stop.id !== id && nowMs - receivedAtMs < OUTCOME_RETENTION_MS,
      ),
      { receivedAtMs: nowMs, stop: { id, state, doneAt, isOnTime, isAtRisk, failureReason, note, hasPhoto } },
    ];
    return this.store.writeDocument(OUTCOMES_DOCUMENT_NAME, this.outcomes);
  }
}

function applyStopCommand(stop: Stop, command: StopCommand): Stop {
  const finishedStop = { ...stop, doneAt: new Date(command.recordedAtMs).toISOString(), isAtRisk: false };
  switch (command.type) {
    case 'completeStop':
      return { ...finishedStop, state: 'done', failureReason: undefined };
    case 'failStop':
      return { ...finishedStop, state: 'failed', failureReason: command.reason, note: command.note ?? stop.note };
    case 'reopenStop':
      return { ...stop, state: stop.arrivedAt ? 'arrived' : 'pending', doneAt: undefined, failureReason: undefined };
    case 'setStopNote':
      return { ...stop, note: command.note };
  }
}

/** Returns `stop`, which was fetched at `fetchedAtMs`, with everything that the worker has done to it since. */
export function applyLocalOutcomes(
  stop: Stop,
  fetchedAtMs: number,
  outcomes: AcknowledgedOutcome[],
  queuedCommands: StopCommand[],
): Stop {
  const outcome = outcomes.find((candidate) => candidate.stop.id === stop.id && candidate.receivedAtMs >= fetchedAtMs);
  // A stored outcome has lost its undefined fields to JSON.
  const acknowledgedStop = outcome ? { ...stop, doneAt: undefined, failureReason: undefined, ...outcome.stop } : stop;
  return queuedCommands.filter(({ stopId }) => stopId === stop.id).reduce(applyStopCommand, acknowledgedStop);
}
