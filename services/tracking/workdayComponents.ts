import { DocumentStore } from './documentStore';
import { LocationUpdates } from './locationUpdates';
import { PhotoQueue } from './photoQueue';
import { AcknowledgedOutcomes } from './stopOutcomes';
import { Throttles } from './throttles';
import type { TrackerDependencies } from './trackerDependencies';
import { TrackingApi } from './trackingApi';
import { Uploader } from './uploader';
import { WorkdayLog } from './workdayLog';
import { WorkdayNotifications } from './workdayNotifications';
import { isRecording } from './workdayState';
import type { ApiError } from '../api/apiError';

export interface WorkdayOptions extends TrackerDependencies {
  membershipId: string;
  onApiError: (error: ApiError) => void;
  onChange: () => void;
}

export interface WorkdayComponents {
  store: DocumentStore;
  api: TrackingApi;
  log: WorkdayLog;
  acknowledgedOutcomes: AcknowledgedOutcomes;
  photoQueue: PhotoQueue;
  locationUpdates: LocationUpdates;
  uploader: Uploader;
  notifications: WorkdayNotifications;
}

/** Reads one membership's stored data and wires the objects that work on it. */
export async function openWorkdayComponents(options: WorkdayOptions): Promise<WorkdayComponents> {
  const { apiClient, crashReporter, keyValueStorage, membershipId, serverClock } = options;
  const store = new DocumentStore(keyValueStorage, crashReporter, membershipId);
  const api = new TrackingApi(apiClient, membershipId);
  const log = await WorkdayLog.open(store, serverClock);
  const throttles = await Throttles.open(store);
  const acknowledgedOutcomes = await AcknowledgedOutcomes.open(store);
  const photoQueue = await PhotoQueue.open({
    ...options,
    store,
    api,
    throttles,
    onUploaded: (stop) => acknowledgedOutcomes.savePhotoUpload(stop),
  });
  const locationUpdates = new LocationUpdates(options, () => isRecording(log.state.shift));
  const uploader = new Uploader({ ...options, api, log, throttles, locationUpdates, acknowledgedOutcomes });
  const notifications = new WorkdayNotifications(options, throttles);
  return { store, api, log, acknowledgedOutcomes, photoQueue, locationUpdates, uploader, notifications };
}
