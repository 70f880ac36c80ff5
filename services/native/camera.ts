import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { Camera } from '../camera';

const PHOTO_DIRECTORY_NAME = 'stop-photos';
const MAX_EDGE_PX = 1280;
const JPEG_QUALITY = 0.6;

function getPhotoFile(fileName: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, fileName);
}

/** Writes a JPEG whose longer edge is at most `MAX_EDGE_PX` to the cache directory. */
async function resizePhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<File> {
  const size = width >= height ? { width: Math.min(width, MAX_EDGE_PX) } : { height: Math.min(height, MAX_EDGE_PX) };
  const context = ImageManipulator.manipulate(uri).resize(size);
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return new File(result.uri);
}

export function createNativeCamera(): Camera {
  return {
    async takePhoto() {
      const permission = await ImagePicker.requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };

      const result = await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
      if (result.canceled) return { status: 'cancelled' };

      // The system may clear the cache directory before the upload.
      const photo = await resizePhoto(result.assets[0]);
      const directory = new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
      directory.create({ idempotent: true });
      await photo.move(directory);
      new File(result.assets[0].uri).delete();
      return { status: 'taken', fileName: photo.name };
    },

    getPhotoUri: (fileName) => getPhotoFile(fileName).uri,

    async readPhoto(fileName) {
      const file = getPhotoFile(fileName);
      return file.exists ? file.arrayBuffer() : null;
    },

    async deletePhoto(fileName) {
      const file = getPhotoFile(fileName);
      if (file.exists) file.delete();
    },
  };
}
