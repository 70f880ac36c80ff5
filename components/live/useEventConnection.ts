import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { startLiveUpdates } from '@/store/liveUpdates';

export function useEventConnection(): void {
  const { connectivity, events } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const stopLiveUpdates = dispatch(startLiveUpdates());
    events.connect();

    // A socket can die without a close event in the background or on a change of network, so both replace it.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') events.connect();
    });
    const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
      if (isOnline) events.connect();
      else events.disconnect();
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
      stopLiveUpdates();
      events.disconnect();
    };
  }, [connectivity, dispatch, events]);
}
