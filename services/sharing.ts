export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Sharing {
  /** Opens the system share sheet with `message`. */
  shareText(message: string): Promise<void>;
  /** Opens the system share sheet with `file`. */
  shareFile(file: SharedFile): Promise<void>;
  copyText(text: string): Promise<void>;
}
