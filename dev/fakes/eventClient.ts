import type { ClientEvent, EventClient } from '@/services/api/eventClient';
import { createEmitter } from '@/utils/emitter';

export interface FakeEventClient extends EventClient {
  emitEvent: (event: ClientEvent) => void;
}

export function createFakeEventClient(): FakeEventClient {
  const { emit: emitEvent, subscribe } = createEmitter<ClientEvent>();
  let isConnected = false;

  function setIsConnected(value: boolean): void {
    isConnected = value;
    emitEvent({ type: 'connectionChanged' });
  }

  return {
    emitEvent,
    connect: () => setIsConnected(true),
    disconnect: () => setIsConnected(false),
    isConnected: () => isConnected,
    subscribe,
  };
}
