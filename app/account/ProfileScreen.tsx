import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InformationLinks } from '@/components/account/InformationLinks';
import { LeaveCompanyRow } from '@/components/account/LeaveCompanyRow';
import { SignOutRow } from '@/components/account/SignOutRow';
import { Avatar, Card, Header, IconTile, Row, RowGroup, Screen, SectionLabel, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAccount, useCompany, useMembership } from '@/hooks/useAccount';
import type { ScreenProps } from '@/types/navigation';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { user } = useAccount();
  const company = useCompany();
  const { displayName, role } = useMembership();

  return (
    <Screen header={<Header overline={company.name} title={t('profile.title')} />}>
      <Card style={styles.identity}>
        <Avatar name={displayName} size={64} />
        <View style={styles.texts}>
          <Text variant="cardTitle">{displayName}</Text>
          <Text variant="label" color="accent">
            {t('profile.roleAt', { role: t(`common:roles.${role}`), company: company.name })}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
      </Card>
      <RowGroup>
        <Row
          leading={<IconTile icon="settings" />}
          title={t('settings.title')}
          caption={t('profile.settingsCaption')}
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
      <InformationLinks />
      <SectionLabel>{t('settings.sections.account')}</SectionLabel>
      <RowGroup>
        <SignOutRow />
        <LeaveCompanyRow />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
