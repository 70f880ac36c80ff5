import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { CurrentPlanCard } from '@/components/plan/CurrentPlanCard';
import { PlanOffers } from '@/components/plan/PlanOffers';
import { PrioritySupportLink } from '@/components/plan/PrioritySupportLink';
import { Header, Screen, Skeleton, SkeletonRows } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useCompany } from '@/hooks/useAccount';
import { useListPlanOffersQuery, useListPlansQuery } from '@/store/billingApi';
import type { ScreenProps } from '@/types/navigation';

export function PlanScreen({ navigation }: ScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation('plan');
  const company = useCompany();
  const plansQuery = useListPlansQuery();
  const offersQuery = useListPlanOffersQuery();

  function refetchPlans(): void {
    void plansQuery.refetch();
    void offersQuery.refetch();
  }

  function renderOffers(): ReactElement {
    if (plansQuery.data && offersQuery.data) {
      return <PlanOffers plans={plansQuery.data.plans} offers={offersQuery.data} />;
    }
    const skeleton = (
      <>
        <Skeleton height={320} radius={radii.card} />
        <SkeletonRows count={1} />
      </>
    );
    const query = { error: plansQuery.error ?? offersQuery.error, refetch: refetchPlans };
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }

  return (
    <Screen
      header={<Header overline={company.name} title={t('title')} onBack={() => navigation.goBack()} />}
      banner={<ConnectionBanner query={plansQuery} />}
    >
      <CurrentPlanCard />
      <PrioritySupportLink />
      {renderOffers()}
    </Screen>
  );
}
