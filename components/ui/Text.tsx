import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

const MAX_FONT_SCALE = 2;

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align, includeFontPadding: false }, style]}
      {...textProps}
    />
  );
}
