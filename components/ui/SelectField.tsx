import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value?: string;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a picker or sheet that `onPress` opens. */
export function SelectField(props: SelectFieldProps): ReactElement {
  const { value, placeholder = '', icon, disabled, onPress, ...fieldProps } = props;
  const { colors } = useTheme();
  const text = value || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[
          styles.control,
          { backgroundColor: colors.surface, borderColor: fieldProps.error ? colors.danger : colors.border },
        ]}
      >
        {icon && <Icon name={icon} color="accent" />}
        <Text color={value ? 'text' : 'placeholder'} numberOfLines={2} style={styles.value}>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.button,
    paddingHorizontal: spacing.rowInset,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1.5,
  },
  value: { flex: 1, fontSize: 15 },
});
