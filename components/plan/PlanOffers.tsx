import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/components/account/LegalLinks';
import { Banner, Button, IconTile, Row, RowGroup } from '@/components/ui';
import { useCompany } from '@/hooks/useAccount';
import type { PlanOffer } from '@/services/billing';
import type { PlanDefinition } from '@/types/api.gen';
import { isUpgrade } from '@/utils/plans';

import { PlanOfferCard } from './PlanOfferCard';
import { usePlanActions } from './usePlanActions';

/** The plans above the company's. Enterprise starts as one row while Pro is also on offer. */
export function PlanOffers({ plans, offers }: { plans: PlanDefinition[]; offers: PlanOffer[] }): ReactElement {
  const { t } = useTranslation('plan');
  const company = useCompany();
  const actions = usePlanActions();
  const [isEnterpriseExpanded, setIsEnterpriseExpanded] = useState(false);
  const hasStoreBilling = offers.length > 0;

  function renderPlan({ plan, limits }: PlanDefinition): ReactElement | null {
    if (plan === 'free' || !isUpgrade(company.plan, plan)) return null;
    if (plan === 'enterprise' && company.plan === 'free' && !isEnterpriseExpanded) {
      return (
        <RowGroup key={plan}>
          <Row
            leading={<IconTile icon="business" />}
            title={t('names.enterprise')}
            caption={t('enterpriseSummary')}
            onPress={() => setIsEnterpriseExpanded(true)}
          />
        </RowGroup>
      );
    }
    const price = offers.find((offer) => offer.plan === plan)?.price;
    return <PlanOfferCard key={plan} plan={plan} limits={limits} price={price} actions={actions} />;
  }

  return (
    <>
      {!hasStoreBilling && company.plan !== 'enterprise' && <Banner tone="accent" message={t('request.explanation')} />}
      {plans.map(renderPlan)}
      {hasStoreBilling && (
        <Button
          variant="text"
          size="small"
          label={t('restore')}
          loading={actions.pendingAction === 'restore'}
          disabled={actions.pendingAction !== undefined}
          onPress={actions.restorePurchases}
        />
      )}
      <LegalLinks notice={hasStoreBilling ? t('renewalTerms') : undefined} />
    </>
  );
}
