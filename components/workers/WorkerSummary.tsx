import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { MapWorker } from '@/types/api.gen';
import { getWorkerStatus } from '@/utils/workerStatus';

import { describeShift } from './describeWorker';
import { WorkerAvatar, WorkerStatusBadge } from './WorkerStatus';

export function WorkerSummary({ worker, nowMs }: { worker: MapWorker; nowMs: number }): ReactElement {
  const { t } = useTranslation('map');
  const formatters = useFormatters();
  const status = getWorkerStatus(worker, nowMs);

  return (
    <View style={styles.row}>
      <WorkerAvatar name={worker.displayName} status={status} />
      <View style={styles.texts}>
        <Text role="heading" variant="cardTitle" numberOfLines={2}>
          {worker.displayName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {status === 'offShift' ? t('caption.notSharing') : describeShift(worker, nowMs, t, formatters)}
        </Text>
      </View>
      <WorkerStatusBadge badge={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingBottom: spacing.xs },
  texts: { flex: 1 },
});
