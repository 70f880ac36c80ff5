import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/connection/useErrorToast';
import { IconTile, Row, RowGroup, SectionLabel, useConfirm } from '@/components/ui';
import { useCompany } from '@/hooks/useAccount';
import { useUpdateCompanyMutation } from '@/store/companyApi';
import { getTimeZoneCity } from '@/utils/timeZones';

import { NameSettingRow } from './NameSettingRow';
import { TimeZoneSheet } from './TimeZoneSheet';

export function CompanySettings(): ReactElement {
  const { t } = useTranslation(['account', 'common', 'plan']);
  const navigation = useNavigation();
  const company = useCompany();
  const confirmAction = useConfirm();
  const showErrorToast = useErrorToast();
  const [updateCompany] = useUpdateCompanyMutation();
  const [isChoosingTimeZone, setIsChoosingTimeZone] = useState(false);

  async function changeTimeZone(timeZone: string): Promise<void> {
    if (timeZone === company.timeZone) return;
    const isConfirmed = await confirmAction({
      icon: 'globe',
      title: t('settings.timeZoneTitle', { city: getTimeZoneCity(timeZone) }),
      message: t('settings.timeZoneMessage'),
      confirmLabel: t('settings.timeZoneConfirm'),
    });
    if (isConfirmed) await updateCompany({ timeZone }).unwrap().catch(showErrorToast);
  }

  return (
    <>
      <SectionLabel>{t('settings.sections.company')}</SectionLabel>
      <RowGroup>
        <NameSettingRow
          icon="business"
          title={t('settings.companyName')}
          name={company.name}
          onSave={(name) => updateCompany({ name }).unwrap()}
        />
        <Row
          leading={<IconTile icon="globe" />}
          title={t('common:timeZone.label')}
          caption={getTimeZoneCity(company.timeZone)}
          onPress={() => setIsChoosingTimeZone(true)}
        />
        <Row
          leading={<IconTile icon="diamond" />}
          title={t('plan:title')}
          caption={t(`plan:names.${company.plan}`)}
          onPress={() => navigation.navigate('Plan')}
        />
      </RowGroup>
      {isChoosingTimeZone && (
        <TimeZoneSheet
          value={company.timeZone}
          onSelect={(timeZone) => void changeTimeZone(timeZone)}
          onDismiss={() => setIsChoosingTimeZone(false)}
        />
      )}
    </>
  );
}
