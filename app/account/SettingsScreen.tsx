import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanySettings } from '@/components/account/CompanySettings';
import { InformationLinks } from '@/components/account/InformationLinks';
import { LeaveCompanyRow } from '@/components/account/LeaveCompanyRow';
import { NotificationSettings } from '@/components/account/NotificationSettings';
import { PersonalSettings } from '@/components/account/PersonalSettings';
import { SignOutRow } from '@/components/account/SignOutRow';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { Header, IconTile, Row, RowGroup, Screen, SectionLabel } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useGetAccountQuery } from '@/store/accountApi';
import type { ScreenProps } from '@/types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('account');
  const { company, membership } = useAccount();
  const accountQuery = useGetAccountQuery();

  return (
    <Screen
      header={<Header overline={company?.name} title={t('settings.title')} onBack={() => navigation.goBack()} />}
      banner={<ConnectionBanner query={accountQuery} />}
    >
      <PersonalSettings />
      {membership?.role === 'admin' && <CompanySettings />}
      {membership && (
        <>
          <SectionLabel>{t('settings.sections.notifications')}</SectionLabel>
          <NotificationSettings />
        </>
      )}
      <InformationLinks />
      <SectionLabel>{t('settings.sections.account')}</SectionLabel>
      <RowGroup>
        <SignOutRow />
        {membership && <LeaveCompanyRow />}
        <Row
          leading={<IconTile icon="trash" tone="danger" />}
          title={t('deletion.title')}
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
