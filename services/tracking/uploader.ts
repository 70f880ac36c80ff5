import { Mutex } from 'async-mutex';

import type { DeviceStatus, Shift } from '@/types/api.gen';

import { MAX_FUTURE_TIME_MS } from './clockJump';
import { flushOutbox, type FlushResult } from './flushOutbox';
import type { LocationUpdates } from './locationUpdates';
import type { OutboxEntry, PointEntry, ShiftCommand } from './outboxEntry';
import { RetryLoop } from './retryLoop';
import { applyServerShift, findMissingCommand } from './serverShift';
import type { AcknowledgedOutcomes } from './stopOutcomes';
import { hasElapsed, type Throttles } from './throttles';
import type { TrackerDependencies } from './trackerDependencies';
import type { TrackingApi } from './trackingApi';
import type { WorkdayLog } from './workdayLog';
import { endShift, isRecording } from './workdayState';
import { ApiError, getErrorCode } from '../api/apiError';

const STATUS_REPORT_INTERVAL_MS = 60_000;

// A request costs about 1,400 bytes and a point 100, and a moving phone records a point every few seconds.
const MIN_POINT_UPLOAD_INTERVAL_MS = 12_000;

interface UploaderDependencies extends Pick<TrackerDependencies, 'connectivity' | 'crashReporter' | 'serverClock'> {
  api: TrackingApi;
  log: WorkdayLog;
  throttles: Throttles;
  locationUpdates: LocationUpdates;
  acknowledgedOutcomes: AcknowledgedOutcomes;
  onApiError: (error: ApiError) => void;
  onChange: () => void;
}

/** Sends the outbox and the device status, and applies the server's answers to the workday. */
export class Uploader {
  readonly retryLoop: RetryLoop;
  lastPointSentAtMs: number | null = null;
  /** True from a failed request until a pass over the outbox succeeds. */
  hasRequestFailed = false;
  /** The member's active shift, if another phone records it. */
  remoteShift: Shift | null = null;

  /** Requests run one at a time, so an older answer about a shift is never applied after a newer one. */
  private readonly mutex = new Mutex();
  private blockedSubjectIds = new Set<string>();

  constructor(private readonly dependencies: UploaderDependencies) {
    this.retryLoop = new RetryLoop(dependencies, 'outboxBackoff', () => this.runExclusive(() => this.runPass()));
  }

  /** Whether new points are not reaching the server: requests fail, or points wait for a deferred entry. */
  get isBlocked(): boolean {
    const { shift } = this.dependencies.log.state;
    return this.hasRequestFailed || (shift !== null && this.blockedSubjectIds.has(shift.id));
  }

  /** Runs a pass, unless the backoff is in effect or points have only just been sent. Never rejects. */
  async uploadIfDue(): Promise<void> {
    const { log, throttles } = this.dependencies;
    const { pointsSentAtMs } = throttles.values;
    if (log.outbox.isEmpty || this.hasRequestFailed || hasElapsed(pointsSentAtMs, MIN_POINT_UPLOAD_INTERVAL_MS)) {
      await this.retryLoop.runIfDue();
    } else {
      this.retryLoop.scheduleRun(pointsSentAtMs + MIN_POINT_UPLOAD_INTERVAL_MS - Date.now());
    }
  }

  /** Reads the member's latest shift, which also synchronizes the clock. Does nothing while offline. */
  async refreshShift(): Promise<void> {
    const { api, log } = this.dependencies;
    await this.runExclusive(async () => {
      const shift = await api.getLatestShift();
      await log.correctFutureTimes();
      if (shift) await this.reconcileShift(shift, []);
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
      return await this.mutex.runExclusive(sendRequests);
    } catch (error) {
      this.hasRequestFailed = true;
      if (error instanceof ApiError) onApiError(error);
      else crashReporter.recordError(error, 'uploader');
      throw error;
    } finally {
      onChange();
    }
  }

  private async runPass(): Promise<FlushResult> {
    const { log, throttles, crashReporter } = this.dependencies;
    await this.verifyOutbox();
    const result = await flushOutbox({
      outbox: log.outbox,
      throttles,
      sendEntries: (entries) => this.sendEntries(entries),
      handleRejection: (entry, error) => this.handleRejection(entry, error),
      crashReporter,
    });
    this.blockedSubjectIds = result.blockedSubjectIds;
    if (!this.hasBacklog([])) await this.reportStatusIfDue();
    this.hasRequestFailed = false;
    return result;
  }

  /** A clock that was set forward looks like time without a response, so the server's time precedes the entries. */
  private async verifyOutbox(): Promise<void> {
    const { api, log, throttles } = this.dependencies;
    if (!log.outbox.isEmpty && hasElapsed(throttles.values.verifiedAtMs, MAX_FUTURE_TIME_MS)) {
      await api.verifyMembership();
      await throttles.updateValues({ verifiedAtMs: Date.now() });
    }
    await log.correctFutureTimes();
  }

  private async sendEntries(entries: OutboxEntry[]): Promise<{ isAfterAutoEnd: boolean }> {
    const { api, locationUpdates, acknowledgedOutcomes } = this.dependencies;
    const [entry] = entries;
    if ('stopId' in entry) {
      await acknowledgedOutcomes.saveOutcome(await api.sendStopCommand(entry));
      return { isAfterAutoEnd: false };
    }
    const sendRequest = async (): Promise<Shift> =>
      entry.type === 'point'
        ? this.sendPoints(entry.shiftId, entries as PointEntry[], await locationUpdates.readDeviceStatus())
        : this.sendShiftCommand(entry);
    const { endReason, endedAt = '' } = await sendRequest().catch(async (error) => {
      if (getErrorCode(error) !== 'notFound') throw error;
      await this.resendStart(entry);
      return sendRequest();
    });
    return { isAfterAutoEnd: endReason === 'inactivity' && entry.recordedAtMs > Date.parse(endedAt) };
  }

  /** The server lacks a shift when its start was lost with an unsaved or corrupt chunk. */
  private async resendStart({ shiftId, recordedAtMs }: PointEntry | ShiftCommand): Promise<void> {
    const { api, log } = this.dependencies;
    const { shift } = log.state;
    const startedAtMs = shift?.id === shiftId ? shift.startedAtMs : recordedAtMs;
    await api.sendShiftCommand({ type: 'startShift', shiftId, recordedAtMs: startedAtMs });
  }

  private async sendShiftCommand(command: ShiftCommand & OutboxEntry): Promise<Shift> {
    const { api, log } = this.dependencies;
    const shift = await api.sendShiftCommand(command);
    // Resuming a break that was auto-ended returns a new shift.
    if (shift.id !== command.shiftId) await log.reassignShift(command.sequence, command.shiftId, shift.id);
    await log.setState(applyServerShift(log.state, shift, this.hasBacklog([command])));
    return shift;
  }

  private async sendPoints(shiftId: string, points: PointEntry[], status: DeviceStatus | undefined): Promise<Shift> {
    const { api, serverClock, throttles } = this.dependencies;
    const statusSignature = this.getStatusSignature();
    const shift = await api.sendPoints(shiftId, points, status);
    const nowMs = Date.now();
    const pointsSentAtMs = points.length > 0 ? nowMs : throttles.values.pointsSentAtMs;
    await throttles.updateValues({ verifiedAtMs: nowMs, pointsSentAtMs, statusSentAtMs: nowMs, statusSignature });
    await this.reconcileShift(shift, points);
    if (points.length > 0) this.lastPointSentAtMs = serverClock.getNowMs();
    return shift;
  }

  /** Without usable fixes there are no uploads, so the status goes alone: once a minute, and when it changes. */
  private async reportStatusIfDue(): Promise<void> {
    const { log, locationUpdates, throttles } = this.dependencies;
    const { shift } = log.state;
    const isDue = hasElapsed(throttles.values.statusSentAtMs, STATUS_REPORT_INTERVAL_MS);
    if (isRecording(shift) && (isDue || throttles.values.statusSignature !== this.getStatusSignature())) {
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

  /** Not for the response to a command, which the server may ignore every time that it is queued again. */
  private async reconcileShift(shift: Shift, sentPoints: PointEntry[]): Promise<void> {
    const { log } = this.dependencies;
    const hasBacklog = this.hasBacklog(sentPoints);
    const missingCommand = hasBacklog ? null : findMissingCommand(log.state, shift);
    if (!missingCommand) return log.setState(applyServerShift(log.state, shift, hasBacklog));
    await log.recordEvents([missingCommand]);
    void this.retryLoop.runNow();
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
