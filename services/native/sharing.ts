import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/services/sharing';

export function createNativeSharing(): Sharing {
  return {
    async shareText(message) {
      await Share.share({ message });
    },
    async shareFile({ fileName, mimeType, bytes }) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      await file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
