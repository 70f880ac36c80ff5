import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { PermissionCard } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import type { NotificationPermission } from '@/services/notifier';

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionCard(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { linking, notifier } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>('granted');

  useEffect(() => {
    const refreshPermission = (): void => void notifier.getPermission().then(setPermission);
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [notifier]);

  if (permission === 'granted') return null;
  return (
    <PermissionCard
      icon="notifications-off"
      title={t('permission.title')}
      message={t('permission.message')}
      action={
        permission === 'denied'
          ? { label: t('permission.openSettings'), onPress: () => void linking.openSettings() }
          : { label: t('permission.request'), onPress: () => void notifier.requestPermission().then(setPermission) }
      }
    />
  );
}
