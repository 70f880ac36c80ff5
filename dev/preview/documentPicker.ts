import type { DocumentPicker } from '@/services/documentPicker';

export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    pickSpreadsheet: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = '.csv,.tsv,.txt,.xlsx';
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
          const file = input.files?.[0];
          resolve(file ? { name: file.name, byteCount: file.size, readBytes: () => file.arrayBuffer() } : null);
        });
        input.click();
      }),
  };
}
