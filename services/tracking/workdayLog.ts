import { createEmitter } from '@/utils/emitter';

import type { ServerClock } from '../serverClock';
import { correctStateTimes, createJumpCorrection, hasFutureTimes } from './clockJump';
import type { DocumentStore } from './documentStore';
import { Outbox } from './outbox';
import type { OutboxEvent } from './outboxEntry';
import { applyEntry, initialWorkdayState, type WorkdayState } from './workdayState';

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
    private readonly serverClock: ServerClock,
    readonly outbox: Outbox,
    private currentState: WorkdayState,
  ) {}

  static async open(store: DocumentStore, serverClock: ServerClock): Promise<WorkdayLog> {
    const storedState = { ...initialWorkdayState, ...(await store.readDocument<WorkdayState>(STATE_DOCUMENT_NAME)) };
    const outbox = await Outbox.open(store);
    const log = new WorkdayLog(store, serverClock, outbox, storedState);
    const newerEntries = await outbox.readEntries(storedState.sequence);
    await log.setState(newerEntries.reduce(applyEntry, storedState));
    await serverClock.waitUntilLoaded();
    serverClock.advanceTo(log.state.latestRecordedAtMs);
    return log;
  }

  get state(): WorkdayState {
    return this.currentState;
  }

  /** Queues `events` and applies them to `state`, which is the current state or a change of it. */
  async recordEvents(events: OutboxEvent[], state = this.currentState): Promise<void> {
    const entries = events.map((event, index) => ({ ...event, sequence: state.sequence + 1 + index }));
    const nextState = entries.reduce(applyEntry, {
      ...state,
      clockOffsetMs: this.serverClock.getOffsetMs(),
      lastSentTimeMs: this.outbox.isEmpty ? state.latestRecordedAtMs : state.lastSentTimeMs,
    });
    await Promise.all([this.outbox.appendEntries(entries), this.setState(nextState)]);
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
      this.outbox.updateEntries((entry) =>
        entry.sequence > afterSequence && 'shiftId' in entry && entry.shiftId === shiftId
          ? { ...entry, shiftId: newShiftId }
          : entry,
      ),
      this.setState({
        ...state,
        shift: state.shift?.id === shiftId ? { ...state.shift, id: newShiftId, completedBreakMs: 0 } : state.shift,
        endedShift: state.endedShift?.id === shiftId ? { ...state.endedShift, id: newShiftId } : state.endedShift,
      }),
    ]);
  }

  /**
   * Moves back what was recorded after the device's clock was set forward, once a response has corrected the clock. The
   * server would reject those points, and their times would block every new point until the true time caught up.
   */
  async correctFutureTimes(): Promise<void> {
    const { outbox, serverClock } = this;
    if (!hasFutureTimes(this.state, serverClock.getNowMs())) return;
    const queuedTimesMs = (await outbox.readEntries(0)).map(({ recordedAtMs }) => recordedAtMs);
    const { state } = this;
    const nowMs = serverClock.getNowMs();
    // A concurrent call may have finished first.
    if (!hasFutureTimes(state, nowMs)) return;

    const leadMs = Math.max(state.clockOffsetMs - serverClock.getOffsetMs(), state.latestRecordedAtMs - nowMs);
    const correctTime = createJumpCorrection(queuedTimesMs, { lastSentTimeMs: state.lastSentTimeMs, leadMs, nowMs });
    await Promise.all([
      outbox.updateEntries((entry) => ({ ...entry, recordedAtMs: correctTime(entry.recordedAtMs) })),
      this.setState(correctStateTimes(state, correctTime)),
    ]);
  }
}
