import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BulletList, Button, EmptyState, Icon, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { PlanGradientCard } from './PlanGradientCard';

const FEATURE_ICONS = { places: 'location', routes: 'git-branch', timesheets: 'time' } as const;

/** The body of an admin screen whose feature the company's plan lacks. */
export function LockedFeature({ feature }: { feature: keyof typeof FEATURE_ICONS }): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const benefits = (['first', 'second', 'third'] as const).map((key) => t(`locked.${feature}.${key}`));

  return (
    <View style={styles.container}>
      <View>
        <EmptyState
          icon={FEATURE_ICONS[feature]}
          title={t(`locked.${feature}.title`)}
          message={t(`locked.${feature}.message`)}
        />
      </View>
      <PlanGradientCard plan="pro">
        <View style={styles.label}>
          <Icon name="lock-closed" size={14} color="onBrand" />
          <Text variant="overline" color="onBrand">
            {t('proBadge')}
          </Text>
        </View>
        <BulletList variant="checkOnBrand" items={benefits} />
        <Button variant="inverse" label={t('seePlans')} onPress={() => navigation.navigate('Plan')} />
      </PlanGradientCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
