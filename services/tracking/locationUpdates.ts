import { Mutex } from 'async-mutex';

import type { DeviceStatus } from '@/types/api.gen';

import type { LocationAccess, LocationFix } from '../location';
import type { TrackerDependencies } from './trackerDependencies';

/** Keeps the system's location updates in the state that the workday needs, and knows what prevents them. */
export class LocationUpdates {
  access: LocationAccess | null = null;
  batteryPercent: number | null = null;
  isMocked = false;
  hasStartFailed = false;

  private readonly mutex = new Mutex();
  private isClosed = false;
  private hasReportedStartFailure = false;
  /** The serialized `access` with which this runtime last started updates. */
  private startedAccess: string | null = null;

  constructor(
    private readonly dependencies: TrackerDependencies,
    private readonly shouldRun: () => boolean,
  ) {}

  /** A task invocation without fixes is an error event, which a change of access may explain. */
  async observeFixes(fixes: LocationFix[]): Promise<void> {
    const lastFix = fixes.at(-1);
    if (lastFix) {
      this.isMocked = lastFix.isMocked;
      this.hasStartFailed = false;
    }
    if (!lastFix || !this.access) await this.refreshAccess();
  }

  /** Returns undefined when the system does not answer: points are uploaded without a status. */
  async readDeviceStatus(): Promise<DeviceStatus | undefined> {
    const [access, batteryPercent] = await Promise.all([
      this.refreshAccess(),
      this.dependencies.battery.getLevelPercent().catch(() => null),
    ]);
    this.batteryPercent = batteryPercent;
    if (!access) return undefined;
    const { canAskAgain, ...locationStatus } = access;
    return { ...locationStatus, isMocked: this.isMocked, batteryPercent: batteryPercent ?? undefined };
  }

  /**
   * Starts or stops updates. A registered task does not always deliver, for example on Android after location was
   * switched on, so updates restart whenever access has changed and whenever `isRestartForced`. Never rejects.
   */
  synchronize({ isRestartForced = false } = {}): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) return;
      if (!this.shouldRun()) return this.stopUpdates();
      const access = await this.refreshAccess();
      if (access?.permission === 'denied' || access?.isLocationEnabled === false) {
        this.startedAccess = null;
      } else if (isRestartForced || this.startedAccess !== JSON.stringify(access)) {
        await this.startUpdates();
      }
    });
  }

  /** Stops updates permanently. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.mutex.runExclusive(() => this.stopUpdates());
  }

  async refreshAccess(): Promise<LocationAccess | null> {
    try {
      this.access = await this.dependencies.location.getAccess();
    } catch (error) {
      this.dependencies.crashReporter.recordError(error, 'getAccess');
    }
    return this.access;
  }

  private async startUpdates(): Promise<void> {
    const { location, i18n, crashReporter } = this.dependencies;
    try {
      await location.startUpdates({
        title: i18n.t('workday:notifications.sharing.title'),
        body: i18n.t('workday:notifications.sharing.body'),
      });
      this.startedAccess = JSON.stringify(this.access);
      this.hasStartFailed = false;
    } catch (error) {
      if (!this.hasReportedStartFailure) crashReporter.recordError(error, 'startUpdates');
      this.hasReportedStartFailure = true;
      this.startedAccess = null;
      this.hasStartFailed = true;
    }
  }

  private async stopUpdates(): Promise<void> {
    const { location, crashReporter } = this.dependencies;
    this.startedAccess = null;
    this.hasStartFailed = false;
    this.isMocked = false;
    await location.stopUpdates().catch((error) => crashReporter.recordError(error, 'stopUpdates'));
  }
}
