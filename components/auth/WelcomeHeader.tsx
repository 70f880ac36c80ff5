import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/account/Logo';
import { Gradient, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { WelcomeIllustration } from './WelcomeIllustration';

const MIN_ILLUSTRATION_HEIGHT = 216;

/** Takes the height that the rest of the Welcome screen leaves. */
export function WelcomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { gradients } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Gradient colors={gradients.header} style={[styles.header, { minHeight: top + MIN_ILLUSTRATION_HEIGHT }]}>
      <StatusBar style="light" />
      <WelcomeIllustration />
      <View style={[styles.brand, { marginTop: top }]}>
        <Logo size={44} />
        <Text variant="title" color="onBrand" allowFontScaling={false}>
          {t('appName')}
        </Text>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.gutter },
});
