import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { darkTheme } from '@/constants/theme';

const STREETS_PATH = [
  'M-80 80H480M-80 150H480M-80 220H480M-80 290H480M-80 360H480M-80 10H480M-80-60H480M-80-130H480M-80-200H480',
  'M0-360V420M70-360V420M140-360V420M250-360V420M320-360V420M400-360V420M195 220V420',
].join('');

/** A courier between a finished stop and the next zone. It lies on the header gradient, which is dark in both themes. */
export function WelcomeIllustration(): ReactElement {
  const { colors } = darkTheme;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 -300 390 650"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <G transform="rotate(8 195 220)" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={STREETS_PATH} stroke={colors.headerCircle} strokeWidth={12} />
        <Circle
          cx={320}
          cy={150}
          r={44}
          fill={colors.track}
          fillOpacity={0.2}
          stroke={colors.track}
          strokeWidth={1.5}
        />
        <Path d="M205 220H250V150H320" stroke={colors.onBrand} strokeWidth={3.5} strokeDasharray="0.5 9" />
        <Path d="M70 290H140V220H205" stroke={colors.accent} strokeWidth={6} />
        <G stroke={colors.onBrand} strokeWidth={2.5}>
          <Circle cx={70} cy={290} r={15} fill={colors.pin} />
          <Path d="M64 291l4.5 4 7-10" />
          <Circle cx={320} cy={150} r={15} fill={colors.warningPin} />
          <Path d="M316 157v-13h9l-2 3.5 2 3.5h-9" strokeWidth={2} />
        </G>
        <Circle cx={205} cy={220} r={37} fill={colors.headerAction} />
        <Circle cx={205} cy={220} r={24} fill={colors.onBrand} />
        <Path d="M216 208l-24 11 11 2 2 11z" fill={colors.accentPin} stroke={colors.accentPin} strokeWidth={2} />
      </G>
    </Svg>
  );
}
