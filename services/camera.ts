export type PhotoCapture = { status: 'taken'; fileName: string } | { status: 'cancelled' } | { status: 'denied' };

/**
 * Takes photos and stores them as files until they are uploaded. A photo is identified by its file name, because iOS
 * changes the app's directory on an update.
 */
export interface Camera {
  /** Opens the camera and stores the result as a resized JPEG. */
  takePhoto: () => Promise<PhotoCapture>;
  getPhotoUri: (fileName: string) => string;
  /** Returns null when the file does not exist. */
  readPhoto: (fileName: string) => Promise<ArrayBuffer | null>;
  deletePhoto: (fileName: string) => Promise<void>;
}
