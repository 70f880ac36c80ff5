import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/connection/useErrorToast';
import { type IconName, IconTile, Row, RowGroup, SwitchRow } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useAccount, useFeature, useMembership } from '@/hooks/useAccount';
import { useUpdateAccountMutation } from '@/store/accountApi';
import type { NotificationType, Role } from '@/types/api.gen';

import { NotificationPermissionBanner } from './NotificationPermissionBanner';

const OPTIONS_BY_ROLE: Record<Role, { type: NotificationType; icon: IconName; tone: Tone }[]> = {
  admin: [
    { type: 'arrival', icon: 'location', tone: 'accent' },
    { type: 'late', icon: 'alarm', tone: 'danger' },
    { type: 'latePredicted', icon: 'trending-down', tone: 'warning' },
    { type: 'stopFailed', icon: 'close-circle', tone: 'danger' },
    { type: 'trackingInterrupted', icon: 'cloud-offline', tone: 'warning' },
  ],
  worker: [
    { type: 'route', icon: 'git-branch', tone: 'accent' },
    { type: 'shiftCorrected', icon: 'time', tone: 'warning' },
  ],
};

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'notifications' });
  const navigation = useNavigation();
  const { user } = useAccount();
  const { role } = useMembership();
  const hasNotifications = useFeature('notifications');
  const showErrorToast = useErrorToast();
  const [updateAccount, { isLoading, originalArgs }] = useUpdateAccountMutation();
  // A switch shows its new position during the request, and returns if the request fails.
  const mutedTypes = (isLoading && originalArgs?.mutedNotificationTypes) || user.mutedNotificationTypes;

  function setTypeEnabled(type: NotificationType, isEnabled: boolean): void {
    const otherTypes = mutedTypes.filter((mutedType) => mutedType !== type);
    const mutedNotificationTypes = isEnabled ? otherTypes : [...otherTypes, type];
    updateAccount({ mutedNotificationTypes }).unwrap().catch(showErrorToast);
  }

  if (!hasNotifications) {
    return (
      <RowGroup>
        <Row
          leading={<IconTile icon="lock-closed" tone="neutral" />}
          title={t('lockedTitle')}
          caption={t('lockedCaption')}
          onPress={role === 'admin' ? () => navigation.navigate('Plan') : undefined}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <NotificationPermissionBanner />
      <RowGroup>
        {OPTIONS_BY_ROLE[role].map(({ type, icon, tone }) => (
          <SwitchRow
            key={type}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`types.${type}`)}
            value={!mutedTypes.includes(type)}
            onValueChange={(isEnabled) => setTypeEnabled(type, isEnabled)}
          />
        ))}
      </RowGroup>
    </>
  );
}
