import type { Camera, PhotoCapture } from '@/services/camera';

const JPEG_MARKERS = [0xff, 0xd8, 0xff, 0xd9];

export interface FakeCamera extends Camera {
  /** The result of the next `takePhoto`. */
  nextStatus: PhotoCapture['status'];
  files: Map<string, ArrayBuffer>;
}

export function createFakeCamera(): FakeCamera {
  let photoCount = 0;

  const camera: FakeCamera = {
    nextStatus: 'taken',
    files: new Map(),

    async takePhoto() {
      if (camera.nextStatus !== 'taken') return { status: camera.nextStatus };
      photoCount += 1;
      const fileName = `photo-${photoCount}.jpg`;
      camera.files.set(fileName, Uint8Array.from(JPEG_MARKERS).buffer);
      return { status: 'taken', fileName };
    },
    getPhotoUri: (fileName) => `file:///photos/${fileName}`,
    readPhoto: async (fileName) => camera.files.get(fileName) ?? null,
    async deletePhoto(fileName) {
      camera.files.delete(fileName);
    },
  };
  return camera;
}
