import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Offers the remedy while the system blocks the app's notifications. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation('account', { keyPrefix: 'notifications' });
  const { permission, enableNotifications } = useNotificationPermission();
  if (permission === 'granted') return null;

  const action = { label: t(permission === 'denied' ? 'openSettings' : 'allow'), onPress: enableNotifications };
  return <Banner icon="notifications-off-outline" message={t('disabled')} action={action} />;
}
