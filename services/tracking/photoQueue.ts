import type { Stop } from '@/types/api.gen';

import { getErrorCode, isPermanentRejection } from '../api/apiError';
import type { Camera } from '../camera';
import type { Connectivity } from '../connectivity';
import type { CrashReporter } from '../crashReporter';
import type { DocumentStore } from './documentStore';
import { RetryLoop } from './retryLoop';
import type { Throttles } from './throttles';
import type { TrackingApi } from './trackingApi';

const PHOTOS_DOCUMENT_NAME = 'photos';

export interface QueuedPhoto {
  stopId: string;
  fileName: string;
}

interface PhotoQueueDependencies {
  store: DocumentStore;
  api: TrackingApi;
  throttles: Throttles;
  camera: Camera;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  onUploaded: (stop: Stop) => Promise<void>;
  onChange: () => void;
}

/** Photos waiting for upload. They have their own requests and backoff, so that a photo never delays a point. */
export class PhotoQueue {
  readonly retryLoop: RetryLoop;

  private constructor(
    private readonly dependencies: PhotoQueueDependencies,
    public photos: QueuedPhoto[],
  ) {
    this.retryLoop = new RetryLoop(dependencies, 'photoBackoff', () => this.uploadPhotos());
  }

  static async open(dependencies: PhotoQueueDependencies): Promise<PhotoQueue> {
    const photos = await dependencies.store.readDocument<QueuedPhoto[]>(PHOTOS_DOCUMENT_NAME);
    return new PhotoQueue(dependencies, photos ?? []);
  }

  /** Replaces any queued photo of the same stop. */
  async addPhoto(photo: QueuedPhoto): Promise<void> {
    await this.setPhotos([...this.photos.filter(({ stopId }) => stopId !== photo.stopId), photo]);
    void this.retryLoop.runNow();
  }

  deleteAllPhotos(): Promise<void> {
    return this.setPhotos([]);
  }

  /** Stores the list and then deletes the files that are no longer in it. */
  private async setPhotos(photos: QueuedPhoto[]): Promise<void> {
    const { store, camera, onChange } = this.dependencies;
    const removedPhotos = this.photos.filter((photo) => !photos.includes(photo));
    this.photos = photos;
    await store.writeDocument(PHOTOS_DOCUMENT_NAME, photos);
    onChange();
    await Promise.all(removedPhotos.map(({ fileName }) => camera.deletePhoto(fileName)));
  }

  private async uploadPhotos(): Promise<{ hasDeferredEntries: boolean }> {
    for (const photo of this.photos) await this.uploadPhoto(photo);
    return { hasDeferredEntries: this.photos.length > 0 };
  }

  private async uploadPhoto(photo: QueuedPhoto): Promise<void> {
    const { api, camera, crashReporter, onUploaded } = this.dependencies;
    try {
      const bytes = await camera.readPhoto(photo.fileName);
      if (bytes) await onUploaded(await api.uploadStopPhoto(photo.stopId, bytes));
    } catch (error) {
      // After HTTP 500 the photo moves to the end of the queue, where it cannot block the others.
      if (getErrorCode(error) === 'internalError' && this.photos.includes(photo)) {
        await this.setPhotos([...this.photos.filter((other) => other !== photo), photo]);
      }
      if (!isPermanentRejection(error)) throw error;
      crashReporter.recordError(error, 'uploadPhoto');
    }
    await this.setPhotos(this.photos.filter((other) => other !== photo));
  }
}
