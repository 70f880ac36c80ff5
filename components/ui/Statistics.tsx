import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

interface StatisticsProps {
  items: readonly { value: string; label: string }[];
  /** `inset` is for use inside a card. */
  variant?: 'card' | 'inset';
}

export function Statistics({ items, variant = 'card' }: StatisticsProps): ReactElement {
  const { colors } = useTheme();
  const variantStyles = {
    card: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    inset: { backgroundColor: colors.inset },
  };
  // In four columns on a small phone, larger labels break in the middle of a word.
  const maxFontScale = items.length > 3 ? 1.1 : 1.3;
  return (
    <View style={[styles.container, variantStyles[variant]]}>
      {items.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          style={[styles.item, index > 0 && { borderLeftWidth: 1, borderColor: colors.border }]}
        >
          <Text
            variant="statistic"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale}
          >
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={maxFontScale}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', paddingVertical: 11, borderRadius: radii.button },
  item: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
