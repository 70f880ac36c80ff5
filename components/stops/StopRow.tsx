import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { Stop } from '@/types/api.gen';
import { getStopStatus } from '@/utils/stops';

import { StopNumber } from './StopNumber';
import { StopStateBadge } from './StopStateBadge';
import { useStopCaption } from './useStopCaption';

interface StopRowProps {
  stop: Stop;
  number: number;
  onPress?: () => void;
  /** `status` shows the stop's times and status. `address` shows its address, due time and any status but Pending. */
  variant?: 'status' | 'address';
}

export function StopRow({ stop, number, onPress, variant = 'status' }: StopRowProps): ReactElement {
  const { formatTime } = useFormatters();
  const statusCaption = useStopCaption(stop);
  const rowProps = { title: stop.place.name, leading: <StopNumber number={number} stop={stop} />, onPress };

  if (variant === 'status') {
    return <Row {...rowProps} caption={statusCaption} badge={<StopStateBadge stop={stop} />} />;
  }
  return (
    <Row
      {...rowProps}
      caption={stop.place.address}
      showChevron={onPress !== undefined}
      trailing={
        <View style={styles.schedule}>
          <Text variant="bodyStrong">{formatTime(stop.dueAt)}</Text>
          {getStopStatus(stop) !== 'pending' && <StopStateBadge stop={stop} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  schedule: { alignItems: 'flex-end', gap: 2 },
});
