import type { LocationFix } from '../location';
import type { PointEvent, ShiftCommand, StopAction } from './outboxEntry';
import type { QueuedPhoto } from './photoQueue';
import { listReminders } from './reminders';
import { sampleFixes } from './sampleFixes';
import type { TrackerSnapshot } from './trackerSnapshot';
import { openWorkdayComponents, type WorkdayComponents, type WorkdayOptions } from './workdayComponents';
import { applyAutoEnd, getRecordingInterval, isRecording, type LocalShift, updateShift } from './workdayState';

export type DetachReason = 'signedOut' | 'memberRemoved';

/** One member's workday on this phone. A command resolves once it is stored, and never waits for the network. */
export class Workday {
  private observedShift: LocalShift | null;

  private constructor(
    private readonly options: WorkdayOptions,
    private readonly components: WorkdayComponents,
  ) {
    this.observedShift = components.log.state.shift;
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
    await log.correctFutureTimes();
    const { endedShift } = log.state;
    // Otherwise the server could find the previous shift active, and count it as worked until this start.
    if (endedShift?.isUnconfirmedAutoEnd) {
      await log.recordEvents([{ type: 'endShift', shiftId: endedShift.id, recordedAtMs: endedShift.endedAtMs }]);
    }
    if (!log.state.shift) await this.recordShiftCommand('startShift', this.options.createUuid());
    return true;
  }

  async pauseShift(): Promise<void> {
    await this.applyLimits();
    const { shift } = this.components.log.state;
    if (isRecording(shift)) await this.recordShiftCommand('pauseShift', shift.id);
  }

  async resumeShift(): Promise<void> {
    await this.applyLimits();
    const { shift } = this.components.log.state;
    if (shift && !isRecording(shift)) await this.recordShiftCommand('resumeShift', shift.id);
  }

  async endShift(): Promise<void> {
    const { log } = this.components;
    await log.correctFutureTimes();
    if (log.state.shift) await this.recordShiftCommand('endShift', log.state.shift.id);
  }

  async endRemoteShift(): Promise<void> {
    const { remoteShift } = this.components.uploader;
    if (remoteShift) await this.recordShiftCommand('endShift', remoteShift.id);
  }

  async recordStopAction(action: StopAction): Promise<void> {
    const { log, uploader } = this.components;
    await log.correctFutureTimes();
    await log.recordEvents([{ ...action, recordedAtMs: this.getCommandTimeMs() }]);
    void uploader.retryLoop.runNow();
  }

  addPhoto(photo: QueuedPhoto): Promise<void> {
    return this.components.photoQueue.addPhoto(photo);
  }

  /** The body of the location task. Points are stored before any request, since the system may end the task. */
  async handleFixes(deviceFixes: LocationFix[]): Promise<void> {
    const { serverClock } = this.options;
    const { log, locationUpdates, notifications, uploader } = this.components;
    await log.correctFutureTimes();
    const fixes = deviceFixes.map((fix) => ({ ...fix, recordedAtMs: serverClock.correctFixTime(fix.recordedAtMs) }));
    await this.recordFixes(fixes);
    await locationUpdates.observeFixes(fixes);
    // iOS can deliver hours of queued events at once, so the limits apply as of the fix, not as of now.
    const lastFix = fixes.at(-1);
    if (lastFix) await this.enforceLimits(lastFix.recordedAtMs);
    // The task never starts updates: Android refuses that in the background.
    if (!isRecording(log.state.shift)) await locationUpdates.synchronize();
    await uploader.uploadIfDue();
    if (isRecording(log.state.shift)) await notifications.pollServerNotifications();
    await this.uploadPhotosIfDue();
  }

  /** Notices what the task cannot, because it only runs when there are fixes. */
  async checkHealth(): Promise<void> {
    await this.enforceLimits();
    await this.components.locationUpdates.synchronize();
    this.options.onChange();
    await this.components.uploader.uploadIfDue();
    await this.uploadPhotosIfDue();
  }

  /** Brings the location task, the reminders and the server into agreement with the stored shift. */
  async reconcile(): Promise<void> {
    const { store, log, locationUpdates, notifications } = this.components;
    await this.enforceLimits();
    await locationUpdates.refreshAccess();
    await locationUpdates.synchronize({ isRestartForced: true });
    await notifications.updateReminders(listReminders(log.state.shift));
    await log.outbox.loadBacklog();
    await store.flushWrites();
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
    if (!uploader.hasRequestFailed) await photoQueue.retryLoop.runNow();
  }

  /** Stops recording and uploading. Stored data stays for the next sign-in, unless the member was removed. */
  async close(reason: DetachReason): Promise<void> {
    const { store, api, log, photoQueue, locationUpdates, uploader, notifications } = this.components;
    api.close();
    uploader.retryLoop.stop();
    photoQueue.retryLoop.stop();
    await locationUpdates.close();
    await store.flushWrites();
    await notifications.updateReminders(listReminders(null));
    if (log.state.shift) await notifications.showSharingStopped(reason);
    if (reason === 'memberRemoved') {
      await photoQueue.deleteAllPhotos();
      await store.deleteAllDocuments();
    }
  }

  private getCommandTimeMs(): number {
    return Math.max(this.options.serverClock.getNowMs(), this.components.log.state.latestRecordedAtMs);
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
    const { log } = this.components;
    const { shift } = log.state;
    if (!isRecording(shift)) return;

    const { points, state: sampler } = sampleFixes(shift.sampler, fixes, getRecordingInterval(shift));
    const events = points.map((point): PointEvent => ({ type: 'point', shiftId: shift.id, ...point }));
    await log.recordEvents(events, updateShift(log.state, { sampler }));
  }

  private async enforceLimits(timeMs = this.options.serverClock.getNowMs()): Promise<void> {
    const { log, uploader } = this.components;
    if (applyAutoEnd(log.state, timeMs) === log.state) return;
    // A device clock that was set forward looks like an expired shift, so the server's time decides when it can.
    await uploader.refreshShift();
    await this.applyLimits();
  }

  private async applyLimits(): Promise<void> {
    const { log } = this.components;
    await log.correctFutureTimes();
    await log.setState(applyAutoEnd(log.state, this.options.serverClock.getNowMs()));
  }

  /** Waits only for an upload that it starts: Android destroys a runtime without screens once its task resolves. */
  private async uploadPhotosIfDue(): Promise<void> {
    const { uploader, photoQueue } = this.components;
    if (!uploader.hasRequestFailed && !photoQueue.retryLoop.isRunning) await photoQueue.retryLoop.runIfDue();
  }

  private handleStateChange(): void {
    const { log, locationUpdates, notifications } = this.components;
    const { shift, endedShift } = log.state;
    const previousShift = this.observedShift;
    this.observedShift = shift;
    this.options.onChange();

    const reminders = listReminders(shift);
    if (JSON.stringify(reminders) !== JSON.stringify(listReminders(previousShift))) {
      void notifications.updateReminders(reminders);
    }
    if (previousShift && !shift && endedShift && endedShift.reason !== 'endedHere') {
      void locationUpdates.synchronize();
      void notifications.showSharingStopped(endedShift.reason);
    }
  }
}
