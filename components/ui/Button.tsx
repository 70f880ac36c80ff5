import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { type ColorName, radii, sizes, spacing, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'start' | 'danger' | 'text' | 'dangerText' | 'inverse';
type ButtonSize = 'small' | 'regular' | 'large';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: ButtonSize;
  icon?: IconName;
  /** Shows progress and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  style?: ViewProps['style'];
  'aria-label'?: string;
}

interface ButtonAppearance {
  content: ColorName;
  gradient?: 'primary' | 'start';
  fill?: ColorName;
  border?: ColorName;
}

const appearances: Record<ButtonVariant, ButtonAppearance> = {
  primary: { content: 'onPrimary', gradient: 'primary' },
  start: { content: 'onPrimary', gradient: 'start' },
  secondary: { content: 'text', border: 'border' },
  danger: { content: 'onBrand', fill: 'dangerFill' },
  inverse: { content: 'proText', fill: 'onBrand' },
  text: { content: 'accent' },
  dangerText: { content: 'danger' },
};

/** With larger text a button omits its icon, so that two still fit side by side. */
const MAX_FONT_SCALE_WITH_ICON = 1.2;

const disabledAppearance: ButtonAppearance = { content: 'textSecondary', fill: 'border' };

const metrics: Record<ButtonSize, { minHeight: number; borderRadius: number; iconSize: number; text: TextVariant }> = {
  small: { minHeight: sizes.touchTarget, borderRadius: radii.button, iconSize: 17, text: 'bodyStrong' },
  regular: { minHeight: sizes.button, borderRadius: radii.button, iconSize: 20, text: 'rowTitle' },
  large: { minHeight: sizes.largeButton, borderRadius: radii.card, iconSize: 28, text: 'cardTitle' },
};

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', size = 'regular', icon, loading = false, disabled, style } = props;
  const { colors, gradients, shadows } = useTheme();
  // A translucent gradient would leave its label unreadable, so a disabled gradient button has a neutral fill.
  const hasNeutralFill = disabled === true && !loading && appearances[variant].gradient !== undefined;
  const { content, gradient, fill, border } = hasNeutralFill ? disabledAppearance : appearances[variant];
  const { minHeight, borderRadius, iconSize, text } = metrics[size];
  const { fontScale } = useWindowDimensions();
  const isIconVisible = !loading && fontScale <= MAX_FONT_SCALE_WITH_ICON;

  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight, borderRadius },
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1.5 },
        gradient === 'start' && { boxShadow: shadows.start },
        (loading || hasNeutralFill) && styles.dimmed,
        style,
      ]}
    >
      {gradient && <Gradient colors={gradients[gradient]} style={[StyleSheet.absoluteFill, { borderRadius }]} />}
      {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && isIconVisible && <Icon name={icon} size={iconSize} color={content} />}
      <Text variant={text} color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons out side by side, and one above the other when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  dimmed: { opacity: 0.8 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
