import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import Sortable from 'react-native-sortables';

import { StopNumber } from '@/components/stops/StopNumber';
import { FieldError, Icon, Row, Text, Touchable } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import type { Stop } from '@/types/api.gen';
import type { PlannedStop } from '@/utils/plannedStops';
import { getStopStatus, getStopTone } from '@/utils/stops';

interface PlannedStopRowProps {
  stop: PlannedStop;
  savedStop?: Stop;
  number: number;
  isDueOutOfOrder: boolean;
  isOverdue: boolean;
  error?: string;
  onPress: () => void;
  onDueTimePress: () => void;
}

export function PlannedStopRow(props: PlannedStopRowProps): ReactElement {
  const { stop, savedStop, number, isDueOutOfOrder, isOverdue, error, onPress, onDueTimePress } = props;
  const { t } = useTranslation('routes');
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const { name, address } = stop.place;
  const time = formatTime(stop.dueAt);
  const activeStop = savedStop && getStopStatus(savedStop) !== 'pending' ? savedStop : undefined;

  return (
    <View style={[styles.container, { backgroundColor: colors.surface }]}>
      <View style={styles.controls}>
        <View style={styles.details}>
          <Row
            title={name}
            caption={activeStop ? undefined : address}
            captionLineCount={1}
            leading={<StopNumber number={number} stop={activeStop} />}
            showChevron={false}
            onPress={onPress}
          >
            {activeStop && (
              <Text variant="captionStrong" color={getStopTone(activeStop)}>
                {t(`stopStatus.${getStopStatus(activeStop)}`)}
              </Text>
            )}
            {stop.instructions !== '' && (
              <View style={styles.instructions}>
                <Icon name="chatbox-ellipses-outline" size={14} color="accent" />
                <Text variant="caption" color="accent" numberOfLines={1} style={styles.details}>
                  {stop.instructions}
                </Text>
              </View>
            )}
            {isOverdue && (
              <Text variant="captionStrong" color="warning">
                {t('planner.overdue')}
              </Text>
            )}
            <FieldError message={error} />
          </Row>
        </View>
        <Touchable
          aria-label={t('planner.dueTimeOf', { name, time })}
          onPress={onDueTimePress}
          style={[styles.dueTime, { backgroundColor: colors.inset }]}
        >
          <Text
            variant="bodyStrong"
            color={isDueOutOfOrder || isOverdue ? 'warning' : 'text'}
            maxFontSizeMultiplier={1.3}
          >
            {time}
          </Text>
        </Touchable>
        <Sortable.Handle>
          <View role="img" aria-label={t('planner.reorder', { name })} style={styles.handle}>
            <Icon name="reorder-two" size={22} color="textSecondary" />
          </View>
        </Sortable.Handle>
      </View>
      <Divider style={styles.divider} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: spacing.rowInset },
  controls: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  instructions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dueTime: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 60,
    minHeight: sizes.touchTarget,
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
  handle: { alignItems: 'center', justifyContent: 'center', width: sizes.touchTarget, height: 56 },
  divider: { marginRight: spacing.rowInset },
});
