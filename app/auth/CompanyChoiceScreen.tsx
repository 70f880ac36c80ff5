import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionNoticeBanner } from '@/components/auth/SessionNoticeBanner';
import { Button, Header, IconTile, Introduction, Row, RowGroup, Screen, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { pendingInviteChanged } from '@/store/sessionSlice';
import { signOut } from '@/store/sessionThunks';
import type { ScreenProps } from '@/types/navigation';

export function CompanyChoiceScreen({ navigation }: ScreenProps<'CompanyChoice'>): ReactElement {
  const { t } = useTranslation(['auth', 'common', 'account']);
  const dispatch = useAppDispatch();
  const { user } = useAccount();
  const pendingInviteCode = useAppSelector((state) => state.session.pendingInviteCode);

  useEffect(() => {
    if (!pendingInviteCode) return;
    navigation.navigate('Join', { code: pendingInviteCode });
    dispatch(pendingInviteChanged(undefined));
  }, [dispatch, navigation, pendingInviteCode]);

  return (
    <Screen
      header={
        <Header
          overline={t('common:appName')}
          title={t('choice.title')}
          actions={[
            {
              icon: 'settings-outline',
              label: t('account:settings.title'),
              onPress: () => navigation.navigate('Settings'),
            },
          ]}
        />
      }
      footer={
        <>
          <Text variant="caption" color="textSecondary" align="center">
            {t('choice.signedInAs', { email: user.email })}
          </Text>
          <Button variant="text" size="small" label={t('common:signOut')} onPress={() => void dispatch(signOut())} />
        </>
      }
    >
      <SessionNoticeBanner />
      <Introduction heading={t('choice.heading')} />
      <RowGroup>
        <Row
          leading={<IconTile icon="business" size={56} />}
          title={t('choice.create')}
          caption={t('choice.createCaption')}
          onPress={() => navigation.navigate('CompanySetup')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          leading={<IconTile icon="bicycle" tone="success" size={56} />}
          title={t('choice.join')}
          caption={t('choice.joinCaption')}
          onPress={() => navigation.navigate('Join')}
        />
      </RowGroup>
    </Screen>
  );
}
