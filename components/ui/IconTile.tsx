import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, getToneFill, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'accent', size = 40, isRound = false }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: getTint(getToneFill(colors, tone)) },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
