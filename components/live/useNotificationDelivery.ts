import { useEffect } from 'react';

import { useFeature, useMembership } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { startNotificationDelivery } from '@/services/notifications';

export function useNotificationDelivery(): void {
  const services = useServices();
  const { role } = useMembership();
  // A worker is asked when the first workday starts.
  const needsPermission = useFeature('notifications') && role === 'admin';

  useEffect(() => startNotificationDelivery(services), [services]);

  useEffect(() => {
    if (!needsPermission) return;
    services.notifier
      .requestPermission()
      .catch((error) => services.crashReporter.recordError(error, 'requestNotificationPermission'));
  }, [services, needsPermission]);
}
