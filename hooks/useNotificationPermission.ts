import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { NotificationPermission } from '@/services/notifier';

import { useServices } from './useServices';

interface NotificationAccess {
  /** `granted` until the system has answered. */
  permission: NotificationPermission;
  /** Shows the system prompt, or the system settings once the permission was denied. */
  enableNotifications: () => void;
}

/** Reads the permission again whenever the app returns from the system settings. */
export function useNotificationPermission(): NotificationAccess {
  const { linking, notifier } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>('granted');

  useEffect(() => {
    const readPermission = (): void => void notifier.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifier]);

  function enableNotifications(): void {
    void (permission === 'denied' ? linking.openSettings() : notifier.requestPermission().then(setPermission));
  }

  return { permission, enableNotifications };
}
