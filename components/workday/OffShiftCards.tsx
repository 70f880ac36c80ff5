import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, IconTile, PermissionCard, Row, RowGroup, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import { countUnsentItems } from '@/services/tracking/trackerSnapshot';

import { StatusHeading } from './StatusHeading';
import { useStartWorkday } from './useStartWorkday';

const SUMMARY_DURATION_MS = 8 * 3_600_000;
const END_REASON_DURATION_MS = 24 * 3_600_000;

/** Sums up the workday that has just ended, and says why if the worker did not end it here. */
function EndedShiftSummary(): ReactElement | null {
  const { t } = useTranslation('workday');
  const navigation = useNavigation();
  const { formatDistance, formatDuration, formatTime } = useFormatters();
  const nowMs = useServerNow(60_000);
  const endedShift = useTrackerSelector((snapshot) => snapshot.endedShift);
  if (!endedShift) return null;

  const { distanceM, endedAtMs, reason, workedMs } = endedShift;
  const isExpected = reason === 'endedHere';
  if (nowMs - endedAtMs > (isExpected ? SUMMARY_DURATION_MS : END_REASON_DURATION_MS)) return null;

  return (
    <RowGroup>
      <Row
        leading={<IconTile icon={isExpected ? 'checkmark' : 'alert'} tone={isExpected ? 'success' : 'warning'} />}
        title={t('ended', { time: formatTime(endedAtMs) })}
        caption={`${formatDuration(workedMs / 1000)} · ${formatDistance(distanceM)}`}
        onPress={() => navigation.navigate('WorkerTabs', { screen: 'MyHours' })}
      >
        {!isExpected && (
          <Text variant="caption" color="warning">
            {t(`endReasons.${reason}`)}
          </Text>
        )}
      </Row>
    </RowGroup>
  );
}

export function OffShiftCards(): ReactElement {
  const { t } = useTranslation('workday');
  const { linking } = useServices();
  const startWorkday = useStartWorkday();
  const unsentCount = useTrackerSelector((snapshot) => (snapshot.hasUploadFailed ? countUnsentItems(snapshot) : 0));
  const isPermissionRefused = useTrackerSelector(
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
      {isPermissionRefused && (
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
