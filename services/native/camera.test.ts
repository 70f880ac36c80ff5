import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createNativeCamera } from './camera';

const mockFileUris = new Set();

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn(), launchCameraAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
      this.name = this.uri.split('/').at(-1);
      this.exists = mockFileUris.has(this.uri);
    }
    create() {}
    delete() {
      mockFileUris.delete(this.uri);
    }
    async move(directory) {
      this.delete();
      mockFileUris.add(`${directory.uri}/${this.name}`);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { document: 'documents' } };
});

function prepareCapture(size) {
  const image = { saveAsync: async () => ({ uri: 'cache/resized.jpg' }), release: jest.fn() };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image, release: jest.fn() };
  mockFileUris.add('cache/original.jpg').add('cache/resized.jpg');
  ImagePicker.launchCameraAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'cache/original.jpg', ...size }],
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  mockFileUris.clear();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

it.each([
  [{ width: 4032, height: 3024 }, { width: 1280 }],
  [{ width: 3024, height: 4032 }, { height: 1280 }],
  [{ width: 640, height: 480 }, { width: 640 }],
])('resizes a photo of %j to %j', async (size, expectedSize) => {
  const context = prepareCapture(size);
  await createNativeCamera().takePhoto();

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('keeps only the resized photo, outside the cache directory', async () => {
  prepareCapture({ width: 4032, height: 3024 });

  expect(await createNativeCamera().takePhoto()).toEqual({ status: 'taken', fileName: 'resized.jpg' });
  expect([...mockFileUris]).toEqual(['documents/stop-photos/resized.jpg']);
});

it('reports a denied permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await createNativeCamera().takePhoto()).toEqual({ status: 'denied' });
});

it('reports a cancelled capture', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createNativeCamera().takePhoto()).toEqual({ status: 'cancelled' });
});

it('reads a missing photo as null', async () => {
  expect(await createNativeCamera().readPhoto('missing.jpg')).toBeNull();
});
