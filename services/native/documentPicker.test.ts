import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { createNativeDocumentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

it('reads the size and bytes from the cached copy of the picked file', async () => {
  const bytes = new ArrayBuffer(12);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'stops.csv', uri: 'file:///cache/1.csv' }] });
  File.mockImplementation(() => ({ size: 12, arrayBuffer: async () => bytes }));

  const file = await createNativeDocumentPicker().pickSpreadsheet();

  expect(File).toHaveBeenCalledWith('file:///cache/1.csv');
  expect(file).toMatchObject({ name: 'stops.csv', byteCount: 12 });
  expect(await file.readBytes()).toBe(bytes);
});

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createNativeDocumentPicker().pickSpreadsheet()).toBeNull();
});
