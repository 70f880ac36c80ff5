import type { EventClient } from '@/services/api/eventClient';
import { createSocketPush } from '@/services/api/socketPush';
import type { Push } from '@/services/push';
import { createEmitter } from '@/utils/emitter';

interface FakePush extends Push {
  /** Signals undelivered notifications, as a push from the server would. */
  emitTestEvent: () => void;
}

/** Passes on the server's signals from `events`, and emits test events on demand. */
export function createFakePush(events: EventClient): FakePush {
  const { emit, subscribe } = createEmitter();
  createSocketPush(events).onReceive(emit);
  return { emitTestEvent: emit, registerDevice: async () => 'fake-push-token', onReceive: subscribe };
}
