import type { Linking } from '@/services/linking';

import { getQueryParameter } from './browserConfig';

/** The `link` query parameter stands for the link that launched the app, such as `jornada://join/K7M2QX`. */
export function createBrowserLinking(): Linking {
  return {
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    openSettings: async () => console.info('A phone opens the system settings here. Use the simulated phone panel.'),
    getInitialUrl: async () => getQueryParameter('link'),
    subscribe: () => () => undefined,
  };
}
