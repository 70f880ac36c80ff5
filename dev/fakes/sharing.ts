import type { SharedFile, Sharing } from '@/services/sharing';

export interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  copiedTexts: string[];
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    sharedFiles: [],
    copiedTexts: [],
    shareText: async (message) => void sharing.sharedTexts.push(message),
    shareFile: async (file) => void sharing.sharedFiles.push(file),
    copyText: async (text) => void sharing.copiedTexts.push(text),
  };
  return sharing;
}
