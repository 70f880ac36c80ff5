import type { Push } from '@/services/push';

import type { EventClient } from './eventClient';

// The server addresses a WebSocket by its membership, so the token only names the transport.
const PUSH_TOKEN = 'websocket';

/** Push over the app's own WebSocket. It reaches the app only while the app runs. */
export function createSocketPush(events: EventClient): Push {
  return {
    registerDevice: async () => PUSH_TOKEN,
    onReceive: (listener) =>
      events.subscribe(({ type }) => {
        if (type === 'notificationsChanged' || type === 'snapshotRequired') listener();
      }),
  };
}
