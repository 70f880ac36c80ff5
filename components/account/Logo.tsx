import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Gradient } from '@/components/ui';
import { logoShapes } from '@/constants/logo';
import { useTheme } from '@/hooks/useTheme';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors, gradients } = useTheme();
  return (
    <Gradient
      colors={gradients.centerTab}
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Svg aria-hidden width={size * 0.8} height={size * 0.8} viewBox="0 0 100 100">
        <Path d={logoShapes.pinPath} fill={colors.onBrand} fillRule="evenodd" />
        <Path
          d={logoShapes.roadPath}
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={logoShapes.roadWidth}
          strokeLinecap="round"
        />
      </Svg>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
