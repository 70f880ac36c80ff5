import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccountDeletion } from '@/components/account/useAccountDeletion';
import { Banner, BulletList, Button, Card, Header, IconTile, Screen, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/types/navigation';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const { company, membership, user } = useAccount();
  const { isDeleting, confirmDeletion } = useAccountDeletion();
  const isAdmin = membership?.role === 'admin';
  const deletedItems = [t('profile'), t('sessions'), t(membership?.role ?? 'noCompany', { company: company?.name })];

  return (
    <Screen
      header={<Header overline={user.displayName} title={t('title')} onBack={() => navigation.goBack()} />}
      footer={
        <Button
          variant="danger"
          icon="trash"
          label={t('action')}
          loading={isDeleting}
          onPress={() => void confirmDeletion()}
        />
      }
    >
      <Card tone="danger">
        <IconTile isRound icon="warning" tone="danger" size={52} />
        <View>
          <Text variant="cardTitle">{t('heading')}</Text>
          <Text color="textSecondary">{t('message', { email: user.email })}</Text>
        </View>
        <BulletList variant="cross" items={deletedItems} />
      </Card>
      {membership?.role === 'worker' && <Banner tone="accent" message={t('workerNote')} />}
      {isAdmin && <Banner icon="business-outline" message={t('lastAdminNote')} />}
      {isAdmin && company?.plan !== 'free' && <Banner icon="card-outline" message={t('subscriptionNote')} />}
    </Screen>
  );
}
