import { createEmitter } from '@/utils/emitter';

import type { DocumentStore } from './documentStore';
import { Outbox } from './outbox';
import type { OutboxEvent } from './outboxEntry';
import { applyEntry, initialWorkdayState, updateShift, type WorkdayState } from './workdayState';

const STATE_DOCUMENT_NAME = 'workday';

/**
 * The single writer of the workday state and of new outbox entries. The outbox is the state's write-ahead log: an
 * entry is stored before the state that includes it, and `open` replays the entries that the stored state lacks.
 * Memory changes synchronously, so overlapping task invocations and taps cannot interleave.
 */
export class WorkdayLog {
  private readonly changes = createEmitter<void>();
  readonly subscribe = this.changes.subscribe;

  private constructor(
    private readonly store: DocumentStore,
    readonly outbox: Outbox,
    private currentState: WorkdayState,
  ) {}

  static async open(store: DocumentStore): Promise<WorkdayLog> {
    const storedState = (await store.readDocument<WorkdayState>(STATE_DOCUMENT_NAME)) ?? initialWorkdayState;
    const outbox = await Outbox.open(store);
    const log = new WorkdayLog(store, outbox, storedState);
    const newerEntries = await outbox.readEntries(storedState.sequence);
    await log.setState(newerEntries.reduce(applyEntry, storedState));
    return log;
  }

  get state(): WorkdayState {
    return this.currentState;
  }

  /** Queues `events` and applies them to `state`, which is the current state or a change of it. */
  async recordEvents(events: OutboxEvent[], state = this.currentState): Promise<void> {
    const entries = events.map((event, index) => ({ ...event, sequence: state.sequence + 1 + index }));
    await Promise.all([this.outbox.appendEntries(entries), this.setState(entries.reduce(applyEntry, state))]);
  }

  async setState(state: WorkdayState): Promise<void> {
    if (state === this.currentState) return;
    this.currentState = state;
    await this.store.writeDocument(STATE_DOCUMENT_NAME, state);
    this.changes.emit();
  }

  /** Continues `shiftId` as `newShiftId` from the entry after `afterSequence`. */
  async reassignShift(afterSequence: number, shiftId: string, newShiftId: string): Promise<void> {
    await this.outbox.loadBacklog();
    const { state } = this;
    await Promise.all([
      this.outbox.reassignEntries(afterSequence, shiftId, newShiftId),
      state.shift?.id === shiftId && this.setState(updateShift(state, { id: newShiftId, completedBreakMs: 0 })),
    ]);
  }
}
