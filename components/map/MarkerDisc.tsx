import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export const MARKER_COLORS: Record<Tone, ColorName> = {
  accent: 'accentPin',
  success: 'pin',
  warning: 'warningPin',
  danger: 'dangerPin',
  neutral: 'neutralPin',
};

export const MARKER_Z_INDEXES = { zoneLabel: 1, icon: 2, stop: 3, nextStop: 4, cluster: 5, pin: 6 };

interface MarkerDiscProps {
  size?: number;
  ringWidth?: number;
  color: ColorName;
  children: ReactNode;
}

/** The filled circle with a white ring that every marker is made of. */
export function MarkerDisc({ size = 30, ringWidth = 2, color, children }: MarkerDiscProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, borderWidth: ringWidth },
        { backgroundColor: colors[color], borderColor: colors.onBrand, boxShadow: shadows.pin },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { margin: 'auto', alignItems: 'center', justifyContent: 'center' },
});
