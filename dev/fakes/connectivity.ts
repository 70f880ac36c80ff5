import type { Connectivity } from '@/services/connectivity';
import { createEmitter } from '@/utils/emitter';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(value) {
      if (value === isOnline) return;
      isOnline = value;
      changes.emit(value);
    },
  };
}
