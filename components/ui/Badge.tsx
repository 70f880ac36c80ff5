import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTextTint, getToneFill, radii, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTextTint(getToneFill(colors, tone)) }]}>
      <Text variant="captionStrong" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 4, borderRadius: radii.badge },
});
