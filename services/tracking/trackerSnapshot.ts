import type { Shift } from '@/types/api.gen';

import type { LocationAccess } from '../location';
import type { CommandEntry } from './outboxEntry';
import type { QueuedPhoto } from './photoQueue';
import type { AcknowledgedOutcome } from './stopOutcomes';
import type { EndedShift, LocalShift } from './workdayState';

/** What the screens read. A field keeps its identity until its content changes. */
export interface TrackerSnapshot {
  /** False until a member's stored data has been read. */
  isLoaded: boolean;
  shift: LocalShift | null;
  endedShift: EndedShift | null;
  /** The member's active shift, if another phone records it. */
  remoteShift: Shift | null;
  hasAcceptedDisclosure: boolean;
  access: LocationAccess | null;
  batteryPercent: number | null;
  isLocationMocked: boolean;
  hasStartFailed: boolean;
  queuedPointCount: number;
  queuedCommands: CommandEntry[];
  queuedPhotos: QueuedPhoto[];
  acknowledgedOutcomes: AcknowledgedOutcome[];
  lastPointSentAtMs: number | null;
  hasUploadFailed: boolean;
  isStorageFull: boolean;
}

export const detachedSnapshot: TrackerSnapshot = {
  isLoaded: false,
  shift: null,
  endedShift: null,
  remoteShift: null,
  hasAcceptedDisclosure: false,
  access: null,
  batteryPercent: null,
  isLocationMocked: false,
  hasStartFailed: false,
  queuedPointCount: 0,
  queuedCommands: [],
  queuedPhotos: [],
  acknowledgedOutcomes: [],
  lastPointSentAtMs: null,
  hasUploadFailed: false,
  isStorageFull: false,
};

export function countUnsentItems({ queuedPointCount, queuedCommands, queuedPhotos }: TrackerSnapshot): number {
  return queuedPointCount + queuedCommands.length + queuedPhotos.length;
}
