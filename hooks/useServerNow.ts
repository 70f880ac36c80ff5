import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

/** Returns the server's time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useServerNow(intervalMs: number): number {
  const { serverClock } = useServices();
  const [nowMs, setNowMs] = useState(serverClock.getNowMs);

  useEffect(() => {
    const updateNow = (): void => setNowMs(serverClock.getNowMs());
    const timer = setInterval(updateNow, intervalMs);
    // Timers pause in the background.
    const appStateSubscription = AppState.addEventListener('change', updateNow);
    const unsubscribeFromClock = serverClock.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribeFromClock();
    };
  }, [serverClock, intervalMs]);

  return nowMs;
}
