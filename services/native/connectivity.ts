import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/connectivity';
import { createEmitter } from '@/utils/emitter';

export function createNativeConnectivity(): Connectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // The reachability probe polls a Google URL. Only the app's own requests can tell whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) changes.emit(isOnline);
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
