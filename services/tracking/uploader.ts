import { Mutex } from 'async-mutex';

import type { DeviceStatus, Shift } from '@/types/api.gen';

import { flushOutbox, type RequestFailure } from './flushOutbox';
import type { LocationUpdates } from './locationUpdates';
import type { OutboxEntry, PointEntry, ShiftCommand } from './outboxEntry';
import { RetryLoop } from './retryLoop';
import type { AcknowledgedOutcomes } from './stopOutcomes';
import type { TrackerDependencies } from './trackerDependencies';
import type { TrackingApi } from './trackingApi';
import type { WorkdayLog } from './workdayLog';
import { applyServerShift, endShift, isRecording } from './workdayState';
import { ApiError } from '../api/apiError';

const STATUS_REPORT_INTERVAL_MS = 60_000;

interface UploaderDependencies extends Pick<TrackerDependencies, 'connectivity' | 'crashReporter' | 'serverClock'> {
  api: TrackingApi;
  log: WorkdayLog;
  locationUpdates: LocationUpdates;
  acknowledgedOutcomes: AcknowledgedOutcomes;
  onApiError: (error: ApiError) => void;
  onChange: () => void;
}

/** Sends the outbox and the device status, and applies the server's answers to the workday. */
export class Uploader {
  readonly retryLoop: RetryLoop;
  lastPointSentAtMs: number | null = null;
  hasLastRequestFailed = false;
  /** The member's active shift, if another phone records it. */
  remoteShift: Shift | null = null;

  /** Requests run one at a time, so an older answer about a shift is never applied after a newer one. */
  private readonly mutex = new Mutex();
  private readonly failures = new Map<number, RequestFailure>();
  private hasDeferredEntries = false;
  private lastReport = { sentAtMs: 0, signature: '' };

  constructor(private readonly dependencies: UploaderDependencies) {
    this.retryLoop = new RetryLoop(() => this.runExclusive(() => this.runPass()), dependencies.connectivity);
  }

  /** Whether new points are not reaching the server: requests fail, or points wait for a deferred shift command. */
  get isBlocked(): boolean {
    return this.hasLastRequestFailed || (this.hasDeferredEntries && this.listShiftCommands().length > 0);
  }

  /** Reads the member's latest shift, which also synchronizes the clock. Does nothing while offline. */
  async refreshShift(): Promise<void> {
    const { api, log } = this.dependencies;
    await this.runExclusive(async () => {
      const shift = await api.getLatestShift();
      if (shift) await this.applyShift(shift, []);
      // A later shift has replaced this phone's. The response to an empty batch says when and why that one ended.
      const localShiftId = log.state.shift?.id;
      if (localShiftId && shift && shift.id !== localShiftId && !this.hasBacklog([])) {
        await this.sendPoints(localShiftId, [], undefined);
      }
      this.remoteShift = shift?.state === 'active' && !this.isKnownShift(shift.id) && !log.state.shift ? shift : null;
    }).catch(() => undefined);
  }

  private isKnownShift(shiftId: string): boolean {
    const hasCommand = this.listShiftCommands().some((command) => command.shiftId === shiftId);
    return hasCommand || this.dependencies.log.state.endedShift?.id === shiftId;
  }

  private listShiftCommands(): ShiftCommand[] {
    return this.dependencies.log.outbox.commands.filter((command) => 'shiftId' in command);
  }

  private async runExclusive<Result>(sendRequests: () => Promise<Result>): Promise<Result> {
    const { crashReporter, onApiError, onChange } = this.dependencies;
    try {
      const result = await this.mutex.runExclusive(sendRequests);
      this.hasLastRequestFailed = false;
      return result;
    } catch (error) {
      this.hasLastRequestFailed = true;
      if (error instanceof ApiError) onApiError(error);
      else crashReporter.recordError(error, 'uploader');
      throw error;
    } finally {
      onChange();
    }
  }

  private async runPass(): Promise<{ hasDeferredEntries: boolean }> {
    const { log, crashReporter } = this.dependencies;
    const result = await flushOutbox({
      outbox: log.outbox,
      failures: this.failures,
      sendEntries: (entries) => this.sendEntries(entries),
      handleRejection: (entry, error) => this.handleRejection(entry, error),
      crashReporter,
    });
    this.hasDeferredEntries = result.hasDeferredEntries;
    if (!this.hasBacklog([])) await this.reportStatusIfDue();
    return result;
  }

  private async sendEntries(entries: OutboxEntry[]): Promise<void> {
    const { api, log, locationUpdates, acknowledgedOutcomes, serverClock } = this.dependencies;
    const [entry] = entries;
    if (entry.type === 'point') {
      await this.sendPoints(entry.shiftId, entries as PointEntry[], await locationUpdates.readDeviceStatus());
      this.lastPointSentAtMs = serverClock.getNowMs();
    } else if ('stopId' in entry) {
      await acknowledgedOutcomes.saveOutcome(await api.sendStopCommand(entry));
    } else {
      const shift = await api.sendShiftCommand(entry);
      // Resuming a break that was auto-ended returns a new shift.
      if (shift.id !== entry.shiftId) await log.reassignShift(entry.sequence, entry.shiftId, shift.id);
      await this.applyShift(shift, entries);
    }
  }

  private async sendPoints(shiftId: string, points: PointEntry[], status: DeviceStatus | undefined): Promise<void> {
    const signature = this.getStatusSignature();
    const shift = await this.dependencies.api.sendPoints(shiftId, points, status);
    this.lastReport = { sentAtMs: Date.now(), signature };
    await this.applyShift(shift, points);
  }

  /** Without usable fixes there are no uploads, so the status goes alone: once a minute, and when it changes. */
  private async reportStatusIfDue(): Promise<void> {
    const { log, locationUpdates } = this.dependencies;
    const { shift } = log.state;
    const isDue = Math.abs(Date.now() - this.lastReport.sentAtMs) >= STATUS_REPORT_INTERVAL_MS;
    if (isRecording(shift) && (isDue || this.lastReport.signature !== this.getStatusSignature())) {
      await this.sendPoints(shift.id, [], await locationUpdates.readDeviceStatus());
    }
  }

  private getStatusSignature(): string {
    const { access, isMocked } = this.dependencies.locationUpdates;
    return JSON.stringify([access, isMocked]);
  }

  /** Whether the outbox holds points or shift commands besides `sentEntries`. */
  private hasBacklog(sentEntries: OutboxEntry[]): boolean {
    const { outbox } = this.dependencies.log;
    return outbox.hasUnreadChunks || outbox.pointCount + this.listShiftCommands().length > sentEntries.length;
  }

  private applyShift(shift: Shift, sentEntries: OutboxEntry[]): Promise<void> {
    const { log } = this.dependencies;
    return log.setState(applyServerShift(log.state, shift, this.hasBacklog(sentEntries)));
  }

  /** Recording stops when the server has no shift to store the points in. */
  private async handleRejection(entry: OutboxEntry, error: ApiError): Promise<void> {
    const { log, serverClock } = this.dependencies;
    const isShiftMissing = entry.type === 'startShift' || error.code === 'notFound';
    if (isShiftMissing && 'shiftId' in entry && entry.shiftId === log.state.shift?.id) {
      await log.setState(endShift(log.state, serverClock.getNowMs(), 'rejected'));
    }
  }
}
