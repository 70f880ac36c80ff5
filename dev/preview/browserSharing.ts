import type { Sharing } from '@/services/sharing';

/** Shared text goes to the clipboard, and a shared file is downloaded. */
export function createBrowserSharing(): Sharing {
  return {
    shareText: (message) => navigator.clipboard.writeText(message),
    copyText: (text) => navigator.clipboard.writeText(text),
    async shareFile({ fileName, mimeType, bytes }) {
      const anchor = document.createElement('a');
      anchor.href = URL.createObjectURL(new Blob([Uint8Array.from(bytes)], { type: mimeType }));
      anchor.download = fileName;
      anchor.click();
      URL.revokeObjectURL(anchor.href);
    },
  };
}
