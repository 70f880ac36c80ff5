import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/ui';
import { getTextTint, getToneFill } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { StopState } from '@/types/api.gen';
import { getStopTone, type StopStatusFields } from '@/utils/stops';

interface StopNumberProps {
  number: number;
  /** Gives the circle the colour of the stop's status. Omit it for a draft. */
  stop?: StopStatusFields;
  size?: number;
}

const OUTCOME_ICONS: Partial<Record<StopState, IconName>> = { done: 'checkmark', failed: 'close' };

export function StopNumber({ number, stop, size = 30 }: StopNumberProps): ReactElement {
  const { colors } = useTheme();
  const tone = stop ? getStopTone(stop) : 'accent';
  const icon = stop && OUTCOME_ICONS[stop.state];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: getTextTint(getToneFill(colors, tone)) },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={17} color={tone} />
      ) : (
        <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
