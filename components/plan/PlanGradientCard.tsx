import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Gradient, useIsShort } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { PaidPlan } from '@/services/billing';

export function PlanGradientCard({ plan, children }: { plan: PaidPlan; children: ReactNode }): ReactElement {
  const { gradients } = useTheme();
  const isShort = useIsShort();
  return (
    <Gradient
      colors={plan === 'pro' ? gradients.pro : gradients.header}
      style={[styles.card, isShort && styles.compact]}
    >
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: spacing.gutter, borderRadius: radii.card },
  compact: { gap: 10, padding: spacing.lg },
});
