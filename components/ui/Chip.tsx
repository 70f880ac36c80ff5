import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { fontFamilies, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  style?: ViewProps['style'];
  'aria-label'?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, isSelected = false, icon, role = 'button', style } = props;
  const { colors, gradients } = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={props['aria-label'] ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, style]}
    >
      {isSelected ? (
        <Gradient colors={gradients.primary} style={styles.fill} />
      ) : (
        <View style={[styles.fill, { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 }]} />
      )}
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={[styles.label, isSelected && styles.selectedLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the group for screen readers. */
  label: string;
}

/** A single choice. It belongs in a container with gutters, across which it scrolls to the screen's edges. */
export function ChipGroup<Value extends string | number>(props: ChipGroupProps<Value>): ReactElement {
  const { options, value, onChange, label } = props;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

/** Lays chips out over as many lines as they need. */
export function ChipWrap({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.wrap}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 13,
  },
  fill: { position: 'absolute', top: 3, bottom: 3, left: 0, right: 0, borderRadius: radii.input },
  label: { flexShrink: 1 },
  selectedLabel: { fontFamily: fontFamilies.semiBold },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginVertical: -3 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  group: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.gutter },
});
