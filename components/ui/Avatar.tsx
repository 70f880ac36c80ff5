import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarGradients, type GradientColors, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { getInitials } from '@/utils/names';

import { Gradient } from './Gradient';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  /** Adds a status dot. The row must also give the status as a word. */
  statusTone?: Tone;
  isMuted?: boolean;
}

function selectGradient(name: string): GradientColors {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarGradients[checksum % avatarGradients.length];
}

export function Avatar({ name, size = 44, statusTone, isMuted = false }: AvatarProps): ReactElement {
  const { colors, gradients } = useTheme();
  const fontSize = Math.max(12, Math.round(size * 0.34));
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Gradient
        colors={isMuted ? gradients.mutedAvatar : selectGradient(name)}
        style={[styles.circle, { borderRadius: size / 2 }]}
      >
        <Text
          variant="rowTitle"
          color="onBrand"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.5 }}
        >
          {getInitials(name)}
        </Text>
      </Gradient>
      {statusTone && (
        <View style={[styles.dot, { backgroundColor: colors[statusTone], borderColor: colors.background }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dot: { position: 'absolute', right: -1, bottom: -1, width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
});
