import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../documentPicker';

// Android file providers label a CSV file with any of the first three types.
const SPREADSHEET_MIME_TYPES = [
  'text/*',
  'application/vnd.ms-excel',
  'application/octet-stream',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    async pickSpreadsheet() {
      const result = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES, copyToCacheDirectory: true });
      if (result.canceled) return null;

      const [{ name, uri }] = result.assets;
      const file = new File(uri);
      return { name, byteCount: file.size, readBytes: () => file.arrayBuffer() };
    },
  };
}
