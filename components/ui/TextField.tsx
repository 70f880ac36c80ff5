import { type ComponentRef, type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fontFamilies, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Field, type FieldProps } from './Field';
import { type InputTextProps, useInputText } from './useInputText';

export type TextFieldProps = FieldProps &
  InputTextProps &
  Omit<TextInputProps, keyof InputTextProps> & { ref?: Ref<ComponentRef<typeof TextInput>> };

export function TextField({ label, error, hint, style, onFocus, onBlur, ...inputProps }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const inputText = useInputText(inputProps);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.surface, borderColor: colors.border },
          inputProps.multiline === true && styles.multiline,
          isFocused && { borderColor: colors.accent },
          Boolean(error) && { borderColor: colors.danger },
          style,
        ]}
        {...inputProps}
        {...inputText}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.rowInset,
    paddingVertical: spacing.gap,
    borderRadius: radii.input,
    borderWidth: 1.5,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Beyond maxHeight the text scrolls inside the input, so the cursor does not move below the keyboard.
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
});
