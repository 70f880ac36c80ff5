import * as ExpoLinking from 'expo-linking';

import type { Linking } from '@/services/linking';

export function createNativeLinking(): Linking {
  return {
    openUrl: async (url) => void (await ExpoLinking.openURL(url)),
    openSettings: ExpoLinking.openSettings,
    getInitialUrl: ExpoLinking.getInitialURL,
    subscribe(listener) {
      const subscription = ExpoLinking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
