import { Mutex } from 'async-mutex';

import { createEmitter } from '@/utils/emitter';

import type { ApiError } from '../api/apiError';
import type { LocationFix } from '../location';
import { STORAGE_PREFIX } from './documentStore';
import type { TrackerDependencies } from './trackerDependencies';
import { countUnsentItems, detachedSnapshot, type TrackerSnapshot } from './trackerSnapshot';
import { type DetachReason, Workday } from './workday';

/** Tells a location task that runs in a new runtime whose workday it records. */
const MEMBERSHIP_KEY = `${STORAGE_PREFIX}membershipId`;

/** Records the workday of the signed-in worker. Its promises never reject. */
export interface Tracker {
  getSnapshot: () => TrackerSnapshot;
  subscribe: (listener: () => void) => () => void;
  /** Throws unless the snapshot has `isLoaded`. */
  getWorkday: () => Workday;
  /** Opens the member's stored workday, unless it is open, and reconciles it. */
  attachMember: (membershipId: string) => Promise<void>;
  /** Stops the location task. The outbox is kept for the next sign-in, unless the member was removed. */
  detachMember: (reason?: DetachReason) => Promise<void>;
  /** Uploads the queues and asks the server whether the shift has changed there. */
  synchronizeWithServer: () => Promise<void>;
  /** Applies the time limits, restarts updates after a change of access, and reports the device status. */
  checkHealth: () => Promise<void>;
  /** Ends the shift and tries to upload everything. `unsentCount` counts the points, commands and photos left. */
  endWorkdayAndFlush: () => Promise<{ unsentCount: number }>;
}

/** Must be called while the bundle is evaluated, because it defines the location task. */
export function createTracker(dependencies: TrackerDependencies): Tracker {
  const { apiClient, crashReporter, keyValueStorage, location } = dependencies;
  const changes = createEmitter<void>();
  const attachmentMutex = new Mutex();
  let workday: Workday | null = null;
  let snapshot = detachedSnapshot;

  function reportError(error: unknown): void {
    crashReporter.recordError(error, 'tracker');
  }

  function publishSnapshot(): void {
    snapshot = workday?.createSnapshot() ?? detachedSnapshot;
    changes.emit();
  }

  function handleApiError({ code }: ApiError): void {
    if (code === 'unauthenticated') void detachMember('signedOut');
    if (code === 'membershipRequired') void detachMember('memberRemoved');
  }

  async function openWorkday(membershipId: string): Promise<void> {
    workday = await Workday.open({
      ...dependencies,
      membershipId,
      onApiError: handleApiError,
      onChange: publishSnapshot,
    });
    publishSnapshot();
  }

  async function closeWorkday(reason: DetachReason): Promise<void> {
    const closingWorkday = workday;
    workday = null;
    publishSnapshot();
    await (closingWorkday ? closingWorkday.close(reason) : location.stopUpdates());
  }

  /** Opens the workday of the member that an earlier runtime attached. */
  async function restoreWorkday(): Promise<void> {
    const membershipId = workday ? null : await keyValueStorage.getItem(MEMBERSHIP_KEY);
    if (membershipId) await openWorkday(membershipId);
  }

  async function attachMember(membershipId: string): Promise<void> {
    await attachmentMutex.runExclusive(async () => {
      if (workday && workday.membershipId !== membershipId) await closeWorkday('signedOut');
      await keyValueStorage.setItem(MEMBERSHIP_KEY, membershipId).catch(reportError);
      if (!workday) await openWorkday(membershipId);
    });
    await workday?.reconcile();
  }

  function detachMember(reason: DetachReason = 'signedOut'): Promise<void> {
    return attachmentMutex
      .runExclusive(async () => {
        if (reason === 'memberRemoved') await restoreWorkday();
        await Promise.all([closeWorkday(reason), keyValueStorage.removeItem(MEMBERSHIP_KEY)]);
      })
      .catch(reportError);
  }

  async function handleFixes(fixes: LocationFix[]): Promise<void> {
    await attachmentMutex.runExclusive(async () => {
      await restoreWorkday();
      if (!workday) await location.stopUpdates();
    });
    await workday?.handleFixes(fixes);
    // A response may have started a detachment, which must finish before the system ends the task.
    await attachmentMutex.waitForUnlock();
  }

  location.defineTask((fixes) => handleFixes(fixes).catch(reportError));
  apiClient.subscribeToErrors(handleApiError);

  return {
    getSnapshot: () => snapshot,
    subscribe: changes.subscribe,
    attachMember: (membershipId) => attachMember(membershipId).catch(reportError),
    detachMember,
    synchronizeWithServer: async () => workday?.synchronizeWithServer(),
    checkHealth: async () => workday?.checkHealth(),

    getWorkday() {
      if (!workday) throw new Error('getWorkday requires an attached member');
      return workday;
    },

    async endWorkdayAndFlush() {
      await attachmentMutex.waitForUnlock();
      await workday?.endShift();
      await workday?.flushQueues();
      return { unsentCount: countUnsentItems(snapshot) };
    },
  };
}
