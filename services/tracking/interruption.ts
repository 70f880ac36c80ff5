import type { InterruptionCause } from '@/types/api.gen';

import type { TrackerSnapshot } from './trackerSnapshot';
import { getLastActivityMs, isRecording } from './workdayState';

const MAX_POINT_AGE_MS = 120_000;
const LOW_BATTERY_PERCENT = 10;

/** Being offline does not interrupt recording. `taskStopped` means that the system refused to start updates. */
export type LocalInterruptionCause = Exclude<InterruptionCause, 'noConnection'> | 'taskStopped';

/** Returns why the phone records no points, in the order of priority that the server uses for the admin. */
export function getInterruptionCause(snapshot: TrackerSnapshot, nowMs: number): LocalInterruptionCause | null {
  const { shift, access, batteryPercent } = snapshot;
  if (!isRecording(shift) || !access) return null;

  if (access.permission === 'denied') return 'permissionDenied';
  if (!access.isLocationEnabled) return 'locationDisabled';
  if (!access.isPrecise) return 'approximateLocation';
  if (snapshot.isLocationMocked) return 'mockLocation';
  if (snapshot.hasStartFailed) return 'taskStopped';

  // The remaining conditions only explain points that are already missing.
  if (nowMs - getLastActivityMs(shift) <= MAX_POINT_AGE_MS) return null;
  if (batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT) return 'lowBattery';
  return access.permission === 'whileInUse' ? 'backgroundPermissionMissing' : 'weakSignal';
}
