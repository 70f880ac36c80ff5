import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient, Icon, Slider, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Replay } from '@/hooks/useReplay';
import { useTheme } from '@/hooks/useTheme';
import type { TimeRange } from '@/utils/timeline';

export function ReplayControls({ replay, range }: { replay: Replay; range: TimeRange }): ReactElement {
  const { t } = useTranslation('history');
  const { gradients } = useTheme();
  const { formatTime } = useFormatters();
  const { startMs, endMs } = range;
  const { timeMs = startMs, isPlaying, seekTo, togglePlayback } = replay;

  return (
    <View style={styles.row}>
      <Touchable aria-label={t(isPlaying ? 'replay.pause' : 'replay.play')} onPress={togglePlayback}>
        <Gradient colors={gradients.centerTab} style={styles.playButton}>
          <Icon name={isPlaying ? 'pause' : 'play'} size={22} color="onBrand" />
        </Gradient>
      </Touchable>
      <View style={styles.slider}>
        {/* The native slider holds a 32-bit float, which is too coarse for an epoch time. */}
        <Slider
          label={t('replay.slider')}
          valueText={formatTime(timeMs)}
          value={(timeMs - startMs) / 1000}
          min={0}
          max={(endMs - startMs) / 1000}
          onChange={(seconds) => seekTo(startMs + seconds * 1000)}
        />
        <View style={styles.times}>
          <Text variant="caption" color="textSecondary">
            {formatTime(startMs)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTime(endMs)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingBottom: spacing.xs },
  playButton: { width: 48, height: 48, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
  slider: { flex: 1 },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.sm, pointerEvents: 'none' },
});
