import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, SkeletonRows } from '@/components/ui';
import { useFeature } from '@/hooks/useAccount';
import { useErrorText } from '@/hooks/useErrorText';
import type { WorkerDay } from '@/hooks/useWorkerDay';

/** Says why Worker detail lists no stops. */
export function StopListPlaceholder({ day }: { day: WorkerDay }): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const getErrorText = useErrorText();

  if (!useFeature('routes')) {
    return (
      <Row
        title={t('detail.routesLocked')}
        caption={t('detail.routesLockedCaption')}
        leading={<IconTile icon="lock-closed" />}
        onPress={() => navigation.navigate('Plan')}
      />
    );
  }
  if (!day.stops && day.error) {
    return (
      <Row
        title={t('detail.routeLoadFailed')}
        caption={getErrorText(day.error)}
        leading={<IconTile icon="cloud-offline-outline" tone="danger" />}
      />
    );
  }
  if (!day.stops) return <SkeletonRows variant="plain" count={2} />;
  return (
    <Row
      title={t('detail.noRoute')}
      titleColor="textSecondary"
      leading={<IconTile icon="git-branch" tone="neutral" />}
    />
  );
}
