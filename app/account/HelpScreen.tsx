import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackgroundHelpCard } from '@/components/account/BackgroundHelpCard';
import { QuestionRow } from '@/components/account/QuestionRow';
import { PrioritySupportLink } from '@/components/plan/PrioritySupportLink';
import { Header, RowGroup, Screen, SectionLabel } from '@/components/ui';
import { useAccount, useFeature } from '@/hooks/useAccount';
import type { ScreenProps } from '@/types/navigation';

const ADMIN_TOPICS = ['invite', 'stale', 'late', 'offline', 'forgotToEnd'] as const;
const WORKER_TOPICS = ['offline', 'wrongHours', 'battery', 'newPhone'] as const;
const STOP_TOPICS = ['failedDelivery', 'wrongStop'] as const;

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation(['help', 'common']);
  const isAdmin = useAccount().membership?.role === 'admin';
  const workerTopics = useFeature('routes') ? [...WORKER_TOPICS, ...STOP_TOPICS] : WORKER_TOPICS;

  return (
    <Screen header={<Header overline={t('common:appName')} title={t('title')} onBack={() => navigation.goBack()} />}>
      <PrioritySupportLink />
      <BackgroundHelpCard isAdmin={isAdmin} />
      <SectionLabel>{t('questions')}</SectionLabel>
      <RowGroup>
        {(isAdmin ? ADMIN_TOPICS : workerTopics).map((topic) => (
          <QuestionRow key={topic} question={t(`topics.${topic}.question`)} answer={t(`topics.${topic}.answer`)} />
        ))}
      </RowGroup>
    </Screen>
  );
}
