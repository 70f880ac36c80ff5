import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { fontFamilies, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { type InputTextProps, useInputText } from './useInputText';

interface SearchFieldProps extends InputTextProps {
  /** Also the label for screen readers. */
  placeholder: string;
  isLoading?: boolean;
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField({ isLoading = false, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const inputText = useInputText(inputProps);

  return (
    <View style={[styles.container, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="search" color="textSecondary" />
      )}
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.accent}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
        {...inputText}
      />
      {inputText.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('clearSearch')}
          onPress={() => inputText.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.rowInset,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 10,
    paddingVertical: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 14,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
