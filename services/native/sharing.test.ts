import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createNativeSharing } from './sharing';

jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_FILE = { fileName: 'hours.csv', mimeType: 'text/csv', bytes: new Uint8Array([72, 105]) };

function mockFile(write) {
  File.mockImplementation((directory, fileName) => ({ uri: `${directory}/${fileName}`, create: jest.fn(), write }));
}

beforeEach(() => jest.clearAllMocks());

it('shares the bytes as a cached file with their name and type', async () => {
  const write = jest.fn();
  mockFile(write);

  await createNativeSharing().shareFile(EXPORT_FILE);

  expect(write).toHaveBeenCalledWith(EXPORT_FILE.bytes);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/hours.csv', { mimeType: 'text/csv' });
});

it('opens no share sheet when the write fails', async () => {
  mockFile(() => Promise.reject(new Error('No space left')));

  await expect(createNativeSharing().shareFile(EXPORT_FILE)).rejects.toThrow('No space left');

  expect(shareAsync).not.toHaveBeenCalled();
});
