import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { getToneFill, radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type CardProps = ViewProps & {
  /** With `false`, children reach the edges and have no gap between them. */
  padded?: boolean;
  /** Colours the border. */
  tone?: Tone;
};

export function Card({ padded = true, tone, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        padded && styles.padded,
        { backgroundColor: colors.surface, borderColor: tone ? getToneFill(colors, tone) : colors.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  padded: { gap: spacing.gap, padding: spacing.lg },
});
