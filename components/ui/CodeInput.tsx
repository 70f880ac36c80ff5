import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { type ColorName, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { FieldError } from './Field';
import { Text } from './Text';

type CodeKind = 'numeric' | 'alphanumeric';

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  /** Called when the last character is typed or a whole code is pasted. */
  onComplete: (code: string) => void;
  label: string;
  kind: CodeKind;
  /** Finds the code in a pasted message. Without a result, the text's first characters are the code. */
  extractCode?: (text: string) => string | undefined;
  error?: string;
  disabled?: boolean;
}

export const CODE_LENGTH = 6;

const ignoredCharacters: Record<CodeKind, RegExp> = { numeric: /\D/g, alphanumeric: /[^A-Z\d]/g };

const keyboardProps: Record<CodeKind, TextInputProps> = {
  numeric: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  alphanumeric: {
    autoCapitalize: 'characters',
    autoComplete: 'off',
    // Android's other keyboard types compose words, and repeat the composed letters when the input changes their case.
    keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
  },
};

/** Six cells drawn under one transparent input, so that paste and one-time-code autofill work. */
export function CodeInput(props: CodeInputProps): ReactElement {
  const { value, onChange, onComplete, label, kind, extractCode, error, disabled } = props;
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  // The input has no maxLength, which would truncate a pasted "123 456" before its space is removed.
  function handleChangeText(text: string): void {
    const code = extractCode?.(text) ?? text.toUpperCase().replace(ignoredCharacters[kind], '').slice(0, CODE_LENGTH);
    // A disabled input stays editable, because `editable={false}` would close the keyboard between attempts.
    if (disabled || code === value) {
      return;
    }
    onChange(code);
    if (code.length === CODE_LENGTH) {
      onComplete(code);
    }
  }

  function getBorderColor(index: number): ColorName {
    if (isFocused && index === value.length) {
      return 'accent';
    }
    return error ? 'danger' : 'border';
  }

  return (
    <View style={styles.container}>
      <View>
        <View aria-hidden style={[styles.cells, disabled && styles.disabled]}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.cell, { backgroundColor: colors.surface, borderColor: colors[getBorderColor(index)] }]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          autoCorrect={false}
          caretHidden
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          selectionColor={colors.transparent}
          style={[styles.input, { color: colors.transparent }]}
          {...keyboardProps[kind]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  disabled: { opacity: 0.6 },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1.5,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02 },
});
