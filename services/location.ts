import type { Coordinate, LocationPermission } from '@/types/api.gen';

/** One position as the operating system reports it. */
export interface LocationFix extends Coordinate {
  recordedAtMs: number;
  accuracyM: number | null;
  speedMps: number | null;
  isMocked: boolean;
}

export interface LocationAccess {
  /** Also `denied` before the first request. */
  permission: LocationPermission;
  /** False once only the system settings can grant the permission. */
  canAskAgain: boolean;
  isPrecise: boolean;
  isLocationEnabled: boolean;
}

/** The text of the notification that Android shows while updates run. */
export interface TrackingNotification {
  title: string;
  body: string;
}

/** `fixes` carry the device's time. The list is empty when the system reports a failure instead of a position. */
export type LocationTaskHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationProvider {
  /** Must be called while the bundle is evaluated: the system unregisters a task that has no handler. */
  defineTask: (handler: LocationTaskHandler) => void;
  getAccess: () => Promise<LocationAccess>;
  /** Requests the foreground permission and then the background permission. */
  requestPermission: () => Promise<void>;
  /** Starts or restarts updates. Android rejects the call while the app is in the background. */
  startUpdates: (notification: TrackingNotification) => Promise<void>;
  /** Does nothing when updates are not running. */
  stopUpdates: () => Promise<void>;
  /** Opens the closest page to the system's location switch. */
  openLocationSettings: () => Promise<void>;
}
