import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionCard } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionCard(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { permission, enableNotifications } = useNotificationPermission();

  if (permission === 'granted') return null;
  return (
    <PermissionCard
      icon="notifications-off"
      title={t('permission.title')}
      message={t('permission.message')}
      action={{
        label: t(permission === 'denied' ? 'permission.openSettings' : 'permission.request'),
        onPress: enableNotifications,
      }}
    />
  );
}
