import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, PermissionCard } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import { countUnsentItems } from '@/services/tracking/trackerSnapshot';

import { EndedShiftSummary } from './EndedShiftSummary';
import { StatusHeading } from './StatusHeading';
import { useStartWorkday } from './useStartWorkday';

export function OffShiftCards(): ReactElement {
  const { t } = useTranslation('workday');
  const { linking } = useServices();
  const startWorkday = useStartWorkday();
  const unsentCount = useTrackerSelector((snapshot) => (snapshot.hasUploadFailed ? countUnsentItems(snapshot) : 0));
  const isPermissionDenied = useTrackerSelector(
    ({ access, hasAcceptedDisclosure }) => hasAcceptedDisclosure && access?.permission === 'denied',
  );

  return (
    <>
      <Card style={styles.card}>
        <StatusHeading
          icon="eye-off"
          tone="neutral"
          title={t('status.notSharing')}
          caption={t('status.notSharingCaption')}
        />
        <Button variant="start" size="large" icon="play-circle" label={t('start')} onPress={startWorkday} />
      </Card>
      {isPermissionDenied && (
        <PermissionCard
          icon="location-outline"
          title={t('permissionMissing.title')}
          message={t('permissionMissing.message')}
          action={{ label: t('openSettings'), onPress: () => void linking.openSettings() }}
        />
      )}
      <EndedShiftSummary />
      {unsentCount > 0 && (
        <Banner
          tone="accent"
          icon="cloud-upload-outline"
          title={t('unsent.title')}
          message={t('unsent.message', { count: unsentCount })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.gutter },
});
