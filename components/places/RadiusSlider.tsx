import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Slider, Text } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

const { minimum, maximum } = inputLimits.RadiusM;

// Most zones are small, so the steps widen with the radius.
const RADIUS_STEPS_M = [minimum, 60, 80, 100, 120, 150, 200, 250, 300, 400, 500, 600, 800, 1000, 1200, 1500, maximum];

interface RadiusSliderProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusSlider({ radiusM, onChange }: RadiusSliderProps): ReactElement {
  const { t } = useTranslation('places');
  const { formatDistance } = useFormatters();
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="rowTitle">{t('editor.radius')}</Text>
        <Text variant="rowTitle" color="accent">
          {formatDistance(radiusM)}
        </Text>
      </View>
      <Slider
        label={t('editor.radius')}
        valueText={formatDistance(radiusM)}
        min={0}
        max={RADIUS_STEPS_M.length - 1}
        step={1}
        value={RADIUS_STEPS_M.findIndex((stepM) => stepM >= radiusM)}
        onChange={(stepIndex) => onChange(RADIUS_STEPS_M[Math.round(stepIndex)])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.gap },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
