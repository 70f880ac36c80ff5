import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Banner } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import type { NotificationPermission } from '@/services/notifier';

/** Offers the remedy while the system blocks the app's notifications. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation('account', { keyPrefix: 'notifications' });
  const { linking, notifier } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>('granted');

  useEffect(() => {
    const readPermission = (): void => void notifier.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifier]);

  if (permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? { label: t('openSettings'), onPress: () => void linking.openSettings() }
      : { label: t('allow'), onPress: () => void notifier.requestPermission().then(setPermission) };
  return <Banner icon="notifications-off-outline" message={t('disabled')} action={action} />;
}
