import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies, getTint, type Theme } from './theme';

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.dangerFill,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}

/** Maps the tokens to Material roles, which Paper's components and the date and time pickers read. */
export function createPaperTheme({ isDark, colors }: Theme, isMotionReduced: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const fonts = configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 } });
  return {
    ...baseTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    // The calendar draws its days in bodySmall.
    fonts: { ...fonts, bodySmall: { ...fonts.bodySmall, fontSize: 14, lineHeight: 21 } },
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.selection,
      onPrimaryContainer: colors.text,
      secondary: colors.accent,
      onSecondary: colors.onPrimary,
      secondaryContainer: getTint(colors.accent),
      onSecondaryContainer: colors.accent,
      tertiary: colors.accent,
      onTertiary: colors.onPrimary,
      tertiaryContainer: getTint(colors.accent),
      onTertiaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      // The calendar draws the month in it at 70% opacity, where textSecondary has too little contrast.
      onSurfaceVariant: colors.text,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}
