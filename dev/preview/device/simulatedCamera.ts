import type { Camera } from '@/services/camera';

import type { SettingsStore } from './settingsStore';

const PHOTO_KEY_PREFIX = 'simulatedPhoto/';

type Rectangle = [color: string, x: number, y: number, width: number, height: number];

/** A parcel on a doorstep. */
const PHOTO_RECTANGLES: Rectangle[] = [
  ['antiquewhite', 0, 0, 640, 480],
  ['darkgray', 0, 380, 640, 100],
  ['white', 196, 0, 248, 380],
  ['teal', 212, 0, 216, 380],
  ['darkcyan', 240, 30, 160, 130],
  ['darkcyan', 240, 210, 160, 130],
  ['gold', 404, 172, 12, 28],
  ['dimgray', 180, 392, 280, 56],
  ['peru', 250, 310, 150, 112],
  ['burlywood', 313, 310, 24, 112],
  ['white', 348, 376, 40, 30],
];

function drawPhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  for (const [color, ...bounds] of PHOTO_RECTANGLES) {
    context.fillStyle = color;
    context.fillRect(...bounds);
  }
  return canvas.toDataURL('image/jpeg', 0.8);
}

/** Draws each photo and stores it in sessionStorage as a data URL. */
export function createSimulatedCamera({ getSettings }: SettingsStore): Camera {
  const getPhotoUri = (fileName: string): string => sessionStorage.getItem(PHOTO_KEY_PREFIX + fileName) ?? '';

  return {
    getPhotoUri,
    async takePhoto() {
      if (!getSettings().isCameraAllowed) return { status: 'denied' };
      const fileName = `${Date.now()}.jpg`;
      sessionStorage.setItem(PHOTO_KEY_PREFIX + fileName, drawPhoto());
      return { status: 'taken', fileName };
    },
    async readPhoto(fileName) {
      const uri = getPhotoUri(fileName);
      return uri ? (await fetch(uri)).arrayBuffer() : null;
    },
    deletePhoto: async (fileName) => sessionStorage.removeItem(PHOTO_KEY_PREFIX + fileName),
  };
}
