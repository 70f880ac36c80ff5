import type { Linking } from '@/services/linking';
import { createEmitter } from '@/utils/emitter';

export interface FakeLinking extends Linking {
  /** `openSettings` adds `app-settings:`. */
  openedUrls: string[];
  initialUrl: string | null;
  emitUrl(url: string): void;
}

export function createFakeLinking(): FakeLinking {
  const incomingUrls = createEmitter<string>();
  const linking: FakeLinking = {
    openedUrls: [],
    initialUrl: null,
    emitUrl: incomingUrls.emit,
    openUrl: async (url) => void linking.openedUrls.push(url),
    openSettings: () => linking.openUrl('app-settings:'),
    getInitialUrl: async () => linking.initialUrl,
    subscribe: incomingUrls.subscribe,
  };
  return linking;
}
