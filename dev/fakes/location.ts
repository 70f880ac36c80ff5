import type { LocationAccess, LocationFix, LocationProvider, LocationTaskHandler } from '@/services/location';
import type { LocationPermission } from '@/types/api.gen';

export interface FakeLocation extends LocationProvider {
  access: LocationAccess;
  /** The user's answer to the next permission prompt. */
  promptAnswer: LocationPermission;
  isUpdating: boolean;
  hasOpenedLocationSettings: boolean;
  /** Runs the location task with `fixes` if updates are running. */
  emitFixes: (fixes: LocationFix[]) => Promise<void>;
}

/** Starts as a fresh install: the permission has not been requested yet. */
export function createFakeLocation(): FakeLocation {
  let taskHandler: LocationTaskHandler | undefined;

  const location: FakeLocation = {
    access: { permission: 'denied', canAskAgain: true, isPrecise: true, isLocationEnabled: true },
    promptAnswer: 'always',
    isUpdating: false,
    hasOpenedLocationSettings: false,

    defineTask(handler) {
      taskHandler = handler;
    },
    getAccess: async () => ({ ...location.access }),
    async requestPermission() {
      if (!location.access.canAskAgain) return;
      location.access = { ...location.access, permission: location.promptAnswer, canAskAgain: false };
    },
    async startUpdates() {
      if (location.access.permission === 'denied') throw new Error('startUpdates requires the location permission');
      location.isUpdating = true;
    },
    async stopUpdates() {
      location.isUpdating = false;
    },
    async openLocationSettings() {
      location.hasOpenedLocationSettings = true;
    },
    async emitFixes(fixes) {
      if (location.isUpdating) await taskHandler?.(fixes);
    },
  };
  return location;
}
