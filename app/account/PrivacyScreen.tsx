import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/components/account/LegalLinks';
import { Header, type IconName, IconTile, Introduction, Row, RowGroup, Screen, SectionLabel } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/types/navigation';

type Topic = 'location' | 'hours' | 'stops' | 'phone' | 'offShift' | 'personal' | 'admins';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation('help', { keyPrefix: 'privacy' });
  const { company } = useAccount();

  function renderTopic(topic: Topic, icon: IconName, tone: Tone): ReactElement {
    return (
      <Row
        leading={<IconTile icon={icon} tone={tone} />}
        title={t(`${topic}.title`)}
        caption={t(`${topic}.caption`)}
        captionLineCount={0}
      />
    );
  }

  return (
    <Screen header={<Header overline={company?.name} title={t('title')} onBack={() => navigation.goBack()} />}>
      <Introduction heading={t('heading')} message={t('message')} />
      <SectionLabel>{t('sections.shared')}</SectionLabel>
      <RowGroup>
        {renderTopic('location', 'navigate', 'success')}
        {renderTopic('hours', 'time', 'success')}
        {renderTopic('stops', 'flag', 'success')}
        {renderTopic('phone', 'battery-half', 'success')}
      </RowGroup>
      <SectionLabel>{t('sections.neverShared')}</SectionLabel>
      <RowGroup>
        {renderTopic('offShift', 'eye-off', 'neutral')}
        {renderTopic('personal', 'phone-portrait', 'neutral')}
      </RowGroup>
      <SectionLabel>{t('sections.access')}</SectionLabel>
      <RowGroup>
        {renderTopic('admins', 'people', 'accent')}
        <Row
          leading={<IconTile icon="hourglass" />}
          title={t('retention.title')}
          caption={company ? t('retention.days', { count: company.limits.historyDays }) : t('retention.caption')}
          captionLineCount={0}
        />
      </RowGroup>
      <LegalLinks notice={t('crashReports')} />
    </Screen>
  );
}
