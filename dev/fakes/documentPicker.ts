import type { DocumentPicker, PickedDocument } from '@/services/documentPicker';

export interface FakeDocumentPicker extends DocumentPicker {
  /** The result of the next `pickSpreadsheet`. Null is a cancellation. */
  nextDocument: PickedDocument | null;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const bytes = new ArrayBuffer(16);
  const picker: FakeDocumentPicker = {
    nextDocument: { name: 'deliveries.csv', byteCount: bytes.byteLength, readBytes: async () => bytes },
    pickSpreadsheet: async () => picker.nextDocument,
  };
  return picker;
}
