import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useMembership } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';

const HEALTH_CHECK_INTERVAL_MS = 5000;

/** Connects the tracker to the signed-in worker, the app's foreground and the server's events. */
export function TrackingLifecycle(): null {
  const { events, tracker } = useServices();
  const membershipId = useMembership().id;
  const hasShift = useTrackerSelector(({ shift }) => shift !== null);

  // Unmounting must not detach the member: Android destroys the screens while the location task continues.
  useEffect(() => {
    void tracker.attachMember(membershipId);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void tracker.attachMember(membershipId);
    });
    return () => subscription.remove();
  }, [tracker, membershipId]);

  useEffect(
    () =>
      events.subscribe(({ type }) => {
        if (type === 'workerChanged' || type === 'snapshotRequired') void tracker.synchronizeWithServer();
      }),
    [events, tracker],
  );

  // The system's quick settings can switch location off without the app leaving the foreground.
  useEffect(() => {
    if (!hasShift) return undefined;
    const timer = setInterval(() => void tracker.checkHealth(), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [tracker, hasShift]);

  return null;
}
