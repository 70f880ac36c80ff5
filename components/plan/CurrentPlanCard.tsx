import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Banner, BulletList, Caption, Card, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCompany } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { joinCaption } from '@/utils/format';

import { SeatUsageBar, useSeatUsageText } from './SeatUsage';
import { usePlanBenefits } from './usePlanBenefits';

export function CurrentPlanCard(): ReactElement {
  const { t } = useTranslation('plan');
  const { formatDate, getDate } = useFormatters();
  const { limits, plan, planExpiresAt } = useCompany();
  const seatUsageText = useSeatUsageText();
  const benefits = usePlanBenefits(limits);
  const date = planExpiresAt && formatDate(getDate(planExpiresAt), 'dayMonthYear');
  const isPaid = plan !== 'free';

  return (
    <Card role="group" aria-label={t('current')}>
      <View>
        <View style={styles.heading}>
          <Text variant="cardTitle">{t(`names.${plan}`)}</Text>
          <Badge tone="success" label={t('current')} />
        </View>
        <Caption>{joinCaption(seatUsageText, t('benefits.history', { count: limits.historyDays }))}</Caption>
      </View>
      <SeatUsageBar />
      {isPaid && <BulletList items={benefits} />}
      {isPaid && date !== undefined && (
        <Text variant="caption" color="textSecondary">
          {t('paidUntil', { date })}
        </Text>
      )}
      {!isPaid && date !== undefined && <Banner message={t('expired', { date })} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: 2,
  },
});
