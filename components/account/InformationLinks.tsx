import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup, SectionLabel } from '@/components/ui';
import { useServices } from '@/hooks/useServices';

export function InformationLinks(): ReactElement {
  const { t } = useTranslation(['help', 'account']);
  const navigation = useNavigation();
  const { config } = useServices();
  return (
    <>
      <SectionLabel>{t('account:settings.sections.information')}</SectionLabel>
      <RowGroup>
        <Row
          leading={<IconTile icon="shield-checkmark" tone="success" />}
          title={t('privacy.title')}
          caption={t('privacy.caption')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          leading={<IconTile icon="help-buoy" tone="warning" />}
          title={t('title')}
          caption={t('caption')}
          onPress={() => navigation.navigate('Help')}
        />
        <Row
          leading={<IconTile icon="information-circle" />}
          title={t('about.title')}
          caption={t('about.version', { version: config.appVersion })}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </>
  );
}
