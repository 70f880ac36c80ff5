import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** A label over the top edge of a map that explains a gesture. */
export function MapHint({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.hint, { backgroundColor: colors.floating, borderColor: colors.border }]}>
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.1}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hint: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.input, borderWidth: 1 },
});
