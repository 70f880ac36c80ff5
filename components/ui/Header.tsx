import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Gradient } from './Gradient';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsShort } from './useIsShort';

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface HeaderProps {
  title: string;
  overline?: string;
  onBack?: () => void;
  actions?: HeaderAction[];
}

// The header does not scroll, so larger text would take the space of the content.
const MAX_FONT_SCALE = 1.1;

export function Header({ title, overline, onBack, actions = [] }: HeaderProps): ReactElement {
  const { t } = useTranslation('ui');
  const { colors, gradients } = useTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const padding = useIsShort() ? 6 : spacing.gap;

  return (
    <Gradient
      colors={gradients.header}
      style={[styles.container, { paddingTop: top + padding, paddingBottom: padding + 6 }]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.decoration}>
        <View style={[styles.largeCircle, { backgroundColor: colors.headerCircle }]} />
        <View style={[styles.smallCircle, { backgroundColor: colors.headerCircle }]} />
      </View>
      {onBack && <IconButton variant="header" icon="arrow-back" label={t('back')} onPress={onBack} />}
      <View style={[styles.titles, onBack && styles.titlesAfterBack]}>
        {overline ? (
          <Text variant="overline" color="onBrand" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title" color="onBrand" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
      </View>
      {actions.map((action) => (
        <IconButton key={action.label} variant="header" {...action} />
      ))}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  decoration: { position: 'absolute', inset: 0, overflow: 'hidden' },
  largeCircle: { position: 'absolute', top: -60, right: -54, width: 140, height: 140, borderRadius: 70 },
  smallCircle: { position: 'absolute', bottom: -60, left: -30, width: 100, height: 100, borderRadius: 50 },
  titles: { flex: 1, justifyContent: 'center', minHeight: 52 },
  titlesAfterBack: { marginLeft: 6 },
});
