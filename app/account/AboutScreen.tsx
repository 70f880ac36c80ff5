import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/account/Logo';
import { Badge, Header, Icon, IconTile, Row, RowGroup, Screen, SectionLabel, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useOpenPublicPage } from '@/hooks/useOpenPublicPage';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/types/navigation';

const LEGAL_PAGES = [
  { page: 'terms', icon: 'document-text' },
  { page: 'privacy', icon: 'lock-closed' },
] as const;

const CREDITS = [
  { source: 'OpenStreetMap', icon: 'map', url: 'https://www.openstreetmap.org/copyright' },
  { source: 'GeoNames', icon: 'earth', url: 'https://www.geonames.org/about.html' },
  { source: 'Poppins', icon: 'text', url: 'https://github.com/itfoundry/Poppins' },
  { source: 'Ionicons', icon: 'shapes', url: 'https://ionic.io/ionicons' },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation(['help', 'common']);
  const { config, linking } = useServices();
  const openPublicPage = useOpenPublicPage();
  const linkIcon = <Icon name="open-outline" size={18} color="textSecondary" />;

  return (
    <Screen
      header={<Header overline={t('common:appName')} title={t('about.title')} onBack={() => navigation.goBack()} />}
    >
      <View style={styles.identity}>
        <Logo size={76} />
        <Text variant="title">{t('common:appName')}</Text>
        <Text color="textSecondary" align="center">
          {t('about.tagline')}
        </Text>
        <Badge tone="neutral" label={t('about.version', { version: config.appVersion })} />
      </View>
      <SectionLabel>{t('about.legal')}</SectionLabel>
      <RowGroup>
        {LEGAL_PAGES.map(({ page, icon }) => (
          <Row
            key={page}
            role="link"
            leading={<IconTile icon={icon} />}
            title={t(`about.${page}`)}
            trailing={linkIcon}
            onPress={() => openPublicPage(page)}
          />
        ))}
      </RowGroup>
      <SectionLabel>{t('about.creditsTitle')}</SectionLabel>
      <RowGroup>
        {CREDITS.map(({ source, icon, url }) => (
          <Row
            key={source}
            role="link"
            leading={<IconTile icon={icon} tone="success" />}
            title={source}
            caption={t(`about.credits.${source}`)}
            trailing={linkIcon}
            onPress={() => void linking.openUrl(url)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.gap },
});
