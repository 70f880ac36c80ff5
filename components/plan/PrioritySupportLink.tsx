import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup } from '@/components/ui';
import { useAccount, useFeature } from '@/hooks/useAccount';

/** Leads to the support form, for an admin whose plan includes it. */
export function PrioritySupportLink(): ReactElement | null {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { membership } = useAccount();
  const hasPrioritySupport = useFeature('prioritySupport');
  if (!hasPrioritySupport || membership?.role !== 'admin') return null;
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="headset" />}
        title={t('support.title')}
        caption={t('support.caption')}
        onPress={() => navigation.navigate('Support')}
      />
    </RowGroup>
  );
}
