import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BulletList, Button, Text } from '@/components/ui';
import { useAccount, useCompany } from '@/hooks/useAccount';
import type { PaidPlan } from '@/services/billing';
import type { PlanLimits } from '@/types/api.gen';

import { PlanGradientCard } from './PlanGradientCard';
import type { PlanActions } from './usePlanActions';
import { usePlanBenefits } from './usePlanBenefits';

interface PlanOfferCardProps {
  plan: PaidPlan;
  limits: PlanLimits;
  /** Absent when the store does not sell `plan`. The card then offers to request it from the operator. */
  price?: string;
  actions: PlanActions;
}

export function PlanOfferCard({ plan, limits, price, actions }: PlanOfferCardProps): ReactElement {
  const { t } = useTranslation('plan');
  const { user } = useAccount();
  const company = useCompany();
  const currentBenefits = usePlanBenefits(company.limits);
  const benefits = usePlanBenefits(limits).filter((benefit) => !currentBenefits.includes(benefit));
  if (company.plan === 'pro') benefits.unshift(t('benefits.everythingInPro'));
  const planName = t(`names.${plan}`);

  return (
    <PlanGradientCard plan={plan}>
      <View style={styles.heading}>
        <Text role="heading" variant="title" color="onBrand">
          {planName}
        </Text>
        {price !== undefined && (
          <Text variant="title" color="onBrand">
            {price}{' '}
            <Text variant="label" color="onBrand">
              {t('perMonth')}
            </Text>
          </Text>
        )}
      </View>
      <BulletList variant="checkOnBrand" items={benefits} />
      {actions.requestedPlan === plan ? (
        <Text role="alert" variant="bodyStrong" color="onBrand">
          {t('request.sent', { email: user.email })}
        </Text>
      ) : (
        <Button
          variant="inverse"
          label={price ? t('upgrade', { plan: planName }) : t('request.action')}
          loading={actions.pendingAction === plan}
          disabled={actions.pendingAction !== undefined}
          onPress={() => (price ? actions.purchasePlan(plan) : actions.requestPlan(plan))}
        />
      )}
    </PlanGradientCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
