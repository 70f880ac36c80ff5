import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import type { GradientColors } from '@/constants/theme';

interface GradientProps {
  colors: GradientColors;
  style?: ViewProps['style'];
  children?: ReactNode;
}

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient(props: GradientProps): ReactElement {
  return <LinearGradient start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}
