export interface PickedDocument {
  name: string;
  byteCount: number;
  readBytes: () => Promise<ArrayBuffer>;
}

export interface DocumentPicker {
  /** Opens the system's file picker for a CSV or XLSX file. Returns null when the user cancels. */
  pickSpreadsheet: () => Promise<PickedDocument | null>;
}
