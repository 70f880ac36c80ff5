import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { type ColorName, radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'floating' | 'outlined' | 'header';
  color?: ColorName;
  disabled?: boolean;
  style?: ViewProps['style'];
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'plain', color = 'text', disabled, style } = props;
  const { colors, shadows } = useTheme();
  const variantStyles = {
    plain: undefined,
    header: { backgroundColor: colors.headerAction },
    outlined: [styles.bordered, { backgroundColor: colors.surface, borderColor: colors.border }],
    floating: [
      styles.bordered,
      { backgroundColor: colors.floating, borderColor: colors.border, boxShadow: shadows.floating },
    ],
  };

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], style]}
    >
      <Icon name={icon} size={22} color={variant === 'header' ? 'onBrand' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bordered: { width: 48, height: 48, borderRadius: radii.button, borderWidth: 1 },
});
