import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { MapWorker } from '@/types/api.gen';
import { getWorkerStatus } from '@/utils/workerStatus';

import { describeShift } from './describeWorker';
import { WorkerAvatar, WorkerStatusBadge } from './WorkerStatus';

export function WorkerSummary({ worker, nowMs }: { worker: MapWorker; nowMs: number }): ReactElement {
  const { t } = useTranslation('map');
  const formatters = useFormatters();
  const isNarrow = useIsNarrow();
  const status = getWorkerStatus(worker, nowMs);

  return (
    <View style={styles.row}>
      <WorkerAvatar name={worker.displayName} status={status} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text role="heading" variant={isNarrow ? 'statistic' : 'cardTitle'} numberOfLines={2} style={styles.texts}>
            {worker.displayName}
          </Text>
          <WorkerStatusBadge badge={status} />
        </View>
        <Caption>
          {status === 'offShift' ? t('caption.notSharing') : describeShift(worker, nowMs, t, formatters)}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingBottom: spacing.xs },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
