import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient, Icon, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useAccount, useFeature } from '@/hooks/useAccount';
import { useTheme } from '@/hooks/useTheme';

const ADMIN_PROMOTIONS = ['routes', 'arrivals', 'timesheets'] as const;

/** The ad of the Free plan: one of Jornada's own promotions, a different one each day. It never overlays content. */
export function PromotionBanner(): ReactElement | null {
  const { t } = useTranslation('plan');
  const { colors, gradients } = useTheme();
  const navigation = useNavigation();
  const { membership, serverTime } = useAccount();
  const isAdFree = useFeature('adFree');
  if (isAdFree) return null;

  const isAdmin = membership?.role === 'admin';
  const promotion = isAdmin ? ADMIN_PROMOTIONS[new Date(serverTime).getDate() % ADMIN_PROMOTIONS.length] : 'worker';
  const content = (
    <Gradient colors={gradients.pro} style={styles.banner}>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="captionStrong" color="proText" style={[styles.label, { backgroundColor: colors.onBrand }]}>
            {t('promotion.label')}
          </Text>
          <Text variant="bodyStrong" color="onBrand">
            {t('promotion.advertiser')}
          </Text>
        </View>
        <Text variant="caption" color="onBrand">
          {t(`promotion.${promotion}`)}
        </Text>
      </View>
      {isAdmin && <Icon name="chevron-forward" size={18} color="onBrand" />}
    </Gradient>
  );

  return isAdmin ? <Touchable onPress={() => navigation.navigate('Plan')}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.gap,
    borderRadius: radii.button,
  },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { paddingHorizontal: 6, borderRadius: 6, overflow: 'hidden' },
});
