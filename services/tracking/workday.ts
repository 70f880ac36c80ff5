import type { LocationFix } from '../location';
import type { PointEvent, ShiftCommand, StopAction } from './outboxEntry';
import type { QueuedPhoto } from './photoQueue';
import { sampleFixes } from './sampleFixes';
import type { TrackerSnapshot } from './trackerSnapshot';
import { openWorkdayComponents, type WorkdayComponents, type WorkdayOptions } from './workdayComponents';
import { applyAutoEnd, discardFutureTimes, getRecordingInterval, isRecording, updateShift } from './workdayState';

export type DetachReason = 'signedOut' | 'memberRemoved';

/** One member's workday on this phone. A command resolves once it is stored, and never waits for the network. */
export class Workday {
  private observedShiftId: string | undefined;

  private constructor(
    private readonly options: WorkdayOptions,
    private readonly components: WorkdayComponents,
  ) {
    this.observedShiftId = components.log.state.shift?.id;
    components.log.subscribe(() => this.handleStateChange());
  }

  static async open(options: WorkdayOptions): Promise<Workday> {
    return new Workday(options, await openWorkdayComponents(options));
  }

  get membershipId(): string {
    return this.options.membershipId;
  }

  createSnapshot(): TrackerSnapshot {
    const { store, log, acknowledgedOutcomes, photoQueue, locationUpdates, uploader } = this.components;
    return {
      isLoaded: true,
      shift: log.state.shift,
      endedShift: log.state.endedShift,
      remoteShift: uploader.remoteShift,
      hasAcceptedDisclosure: log.state.hasAcceptedDisclosure,
      access: locationUpdates.access,
      batteryPercent: locationUpdates.batteryPercent,
      isLocationMocked: locationUpdates.isMocked,
      hasStartFailed: locationUpdates.hasStartFailed,
      queuedPointCount: log.outbox.pointCount,
      queuedCommands: log.outbox.commands,
      queuedPhotos: photoQueue.photos,
      acknowledgedOutcomes: acknowledgedOutcomes.outcomes,
      lastPointSentAtMs: uploader.lastPointSentAtMs,
      hasUploadFailed: uploader.isBlocked,
      isStorageFull: store.hasUnsavedDocuments,
    };
  }

  acceptDisclosure(): Promise<void> {
    const { log } = this.components;
    return log.setState({ ...log.state, hasAcceptedDisclosure: true });
  }

  /** Returns false, and creates no shift, without the location permission. */
  async startShift(): Promise<boolean> {
    const { log, locationUpdates } = this.components;
    const access = await locationUpdates.refreshAccess();
    this.options.onChange();
    if (!access || access.permission === 'denied') return false;
    if (!log.state.shift) await this.recordShiftCommand('startShift', this.options.createUuid());
    return true;
  }

  async pauseShift(): Promise<void> {
    const { shift } = this.components.log.state;
    if (isRecording(shift)) await this.recordShiftCommand('pauseShift', shift.id);
  }

  async resumeShift(): Promise<void> {
    const { shift } = this.components.log.state;
    if (shift && !isRecording(shift)) await this.recordShiftCommand('resumeShift', shift.id);
  }

  async endShift(): Promise<void> {
    const { shift } = this.components.log.state;
    if (shift) await this.recordShiftCommand('endShift', shift.id);
  }

  async endRemoteShift(): Promise<void> {
    const { remoteShift } = this.components.uploader;
    if (remoteShift) await this.recordShiftCommand('endShift', remoteShift.id);
  }

  async recordStopAction(action: StopAction): Promise<void> {
    const { log, uploader } = this.components;
    await log.recordEvents([{ ...action, recordedAtMs: this.getCommandTimeMs() }]);
    void uploader.retryLoop.runNow();
  }

  addPhoto(photo: QueuedPhoto): Promise<void> {
    return this.components.photoQueue.addPhoto(photo);
  }

  /** The body of the location task. Points are stored before any request, since the system may end the task. */
  async handleFixes(fixes: LocationFix[]): Promise<void> {
    const { log, locationUpdates, notifications } = this.components;
    await this.recordFixes(fixes);
    await locationUpdates.observeFixes(fixes);
    await this.enforceLimits();
    // The task never starts updates: Android refuses that in the background.
    if (!isRecording(log.state.shift)) await locationUpdates.synchronize();
    await this.uploadIfDue();
    if (isRecording(log.state.shift)) await notifications.pollServerNotifications();
  }

  /** Notices what the task cannot, because it only runs when there are fixes. */
  async checkHealth(): Promise<void> {
    await this.enforceLimits();
    await this.components.locationUpdates.synchronize();
    this.options.onChange();
    await this.uploadIfDue();
  }

  /** Brings the location task, the reminder and the server into agreement with the stored shift. */
  async reconcile(): Promise<void> {
    const { log, locationUpdates, notifications } = this.components;
    await this.enforceLimits();
    await locationUpdates.refreshAccess();
    await locationUpdates.synchronize({ isRestartForced: true });
    await notifications.updateReminder(log.state.shift);
    await log.outbox.loadBacklog();
    this.options.onChange();
    await this.synchronizeWithServer();
  }

  async synchronizeWithServer(): Promise<void> {
    const { uploader, photoQueue } = this.components;
    await uploader.retryLoop.runNow();
    void photoQueue.retryLoop.runNow();
    await uploader.refreshShift();
  }

  async flushQueues(): Promise<void> {
    const { uploader, photoQueue } = this.components;
    await uploader.retryLoop.runNow();
    if (!uploader.hasLastRequestFailed) await photoQueue.retryLoop.runNow();
  }

  /** Stops recording and uploading. Stored data stays for the next sign-in, unless the member was removed. */
  async close(reason: DetachReason): Promise<void> {
    const { store, api, log, photoQueue, locationUpdates, uploader, notifications } = this.components;
    api.close();
    uploader.retryLoop.stop();
    photoQueue.retryLoop.stop();
    await locationUpdates.close();
    await notifications.updateReminder(null);
    if (log.state.shift) await notifications.showSharingStopped(reason);
    await store.waitForWrites();
    if (reason === 'memberRemoved') {
      await photoQueue.deleteAllPhotos();
      await store.deleteAllDocuments();
    }
  }

  private getCommandTimeMs(): number {
    const nowMs = this.options.serverClock.getNowMs();
    return Math.max(nowMs, discardFutureTimes(this.components.log.state, nowMs).latestRecordedAtMs);
  }

  private async recordShiftCommand(type: ShiftCommand['type'], shiftId: string): Promise<void> {
    const { log, locationUpdates, uploader } = this.components;
    uploader.remoteShift = null;
    await Promise.all([
      log.recordEvents([{ type, shiftId, recordedAtMs: this.getCommandTimeMs() }]),
      locationUpdates.synchronize(),
    ]);
    this.options.onChange();
    void uploader.retryLoop.runNow();
  }

  private async recordFixes(fixes: LocationFix[]): Promise<void> {
    const { serverClock } = this.options;
    const { log } = this.components;
    const state = discardFutureTimes(log.state, serverClock.getNowMs());
    const { shift } = state;
    if (!isRecording(shift)) return;

    const correctedFixes = fixes.map((fix) => ({ ...fix, recordedAtMs: serverClock.correctTime(fix.recordedAtMs) }));
    const { points, state: sampler } = sampleFixes(shift.sampler, correctedFixes, getRecordingInterval(shift));
    const events = points.map((point): PointEvent => ({ type: 'point', shiftId: shift.id, ...point }));
    await log.recordEvents(events, updateShift(state, { sampler }));
  }

  private async enforceLimits(): Promise<void> {
    const { serverClock } = this.options;
    const { log, uploader } = this.components;
    if (applyAutoEnd(log.state, serverClock.getNowMs()) === log.state) return;
    // A device clock that was set forward looks like an expired shift, so the server's time decides when it can.
    await uploader.refreshShift();
    await log.setState(applyAutoEnd(log.state, serverClock.getNowMs()));
  }

  private async uploadIfDue(): Promise<void> {
    const { uploader, photoQueue } = this.components;
    await uploader.retryLoop.runIfDue();
    if (!uploader.hasLastRequestFailed) void photoQueue.retryLoop.runIfDue();
  }

  private handleStateChange(): void {
    const { log, locationUpdates, notifications } = this.components;
    const { shift, endedShift } = log.state;
    this.options.onChange();
    if (shift?.id === this.observedShiftId) return;

    this.observedShiftId = shift?.id;
    void notifications.updateReminder(shift);
    if (!shift && endedShift && endedShift.reason !== 'endedHere') {
      void locationUpdates.synchronize();
      void notifications.showSharingStopped(endedShift.reason);
    }
  }
}
