import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SessionNoticeBanner } from '@/components/auth/SessionNoticeBanner';
import { WelcomeHeader } from '@/components/auth/WelcomeHeader';
import { Button, IconTile, Text, useBottomInset, useIsShort } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/types/navigation';

const PRIVACY_HIGHLIGHT = { key: 'privacy', icon: 'shield-checkmark', tone: 'success' } as const;
const DEFAULT_HIGHLIGHTS = [
  { key: 'liveMap', icon: 'navigate', tone: 'accent' },
  { key: 'alerts', icon: 'notifications', tone: 'warning' },
  PRIVACY_HIGHLIGHT,
] as const;
const INVITE_HIGHLIGHTS = [
  { key: 'workday', icon: 'play-circle', tone: 'accent' },
  { key: 'ownHours', icon: 'time', tone: 'warning' },
  PRIVACY_HIGHLIGHT,
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('auth');
  const { WelcomeAccessory } = useServices();
  const bottomInset = useBottomInset();
  const isShort = useIsShort();
  const hasInvite = useAppSelector((state) => state.session.pendingInviteCode !== undefined);

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <WelcomeHeader />
        <View style={styles.content}>
          <SessionNoticeBanner />
          <Text role="heading" variant={isShort ? 'title' : 'display'} maxFontSizeMultiplier={1.3}>
            {t(hasInvite ? 'welcome.invited' : 'welcome.headline')}
          </Text>
          {(hasInvite ? INVITE_HIGHLIGHTS : DEFAULT_HIGHLIGHTS).map(({ key, icon, tone }) => (
            <View key={key} style={styles.highlight}>
              <IconTile icon={icon} tone={tone} size={34} />
              <Text style={styles.highlightText}>{t(`welcome.${key}`)}</Text>
            </View>
          ))}
          {WelcomeAccessory && <WelcomeAccessory />}
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottomInset + spacing.gap }]}>
        <Button label={t('welcome.start')} onPress={() => navigation.navigate('SignIn')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: { gap: 10, padding: spacing.gutter, paddingBottom: spacing.sm },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  highlightText: { flex: 1 },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
