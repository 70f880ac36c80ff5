import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { EmptyState, Header, Screen, Skeleton, SkeletonRows } from '@/components/ui';
import { NotSharingBanner } from '@/components/workday/NotSharingBanner';
import { ProofOfDelivery } from '@/components/workday/ProofOfDelivery';
import { StopInformation } from '@/components/workday/StopInformation';
import { StopOutcomeButtons } from '@/components/workday/StopOutcomeButtons';
import { radii } from '@/constants/theme';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import { useWorkerStops } from '@/hooks/useWorkerStops';
import type { ScreenProps } from '@/types/navigation';
import { isStopOpen } from '@/utils/stops';

export function StopDetailScreen({ navigation, route }: ScreenProps<'StopDetail'>): ReactElement {
  const { t } = useTranslation('workday', { keyPrefix: 'stop' });
  const isTrackerLoaded = useTrackerSelector(({ isLoaded }) => isLoaded);
  const { stops, query } = useWorkerStops(route.params.date);
  const stop = stops?.find(({ id }) => id === route.params.stopId);
  const goBack = (): void => navigation.goBack();

  function renderWithoutStop(): ReactElement {
    if (stops && !stop) {
      const action = { label: t('backToToday'), onPress: goBack };
      return (
        <EmptyState icon="swap-horizontal" title={t('missingTitle')} message={t('missingMessage')} action={action} />
      );
    }
    const skeleton = (
      <>
        <Skeleton height={280} radius={radii.card} />
        <SkeletonRows count={2} />
      </>
    );
    return stops ? skeleton : <QueryPlaceholder query={query} skeleton={skeleton} />;
  }

  if (!stop || !isTrackerLoaded) {
    return <Screen header={<Header title={t('title')} onBack={goBack} />}>{renderWithoutStop()}</Screen>;
  }
  const position = t('position', { number: stop.seq, total: stops?.length });
  return (
    <Screen
      header={<Header overline={position} title={stop.place.name} onBack={goBack} />}
      footer={<StopOutcomeButtons stop={stop} onLeave={goBack} />}
    >
      {isStopOpen(stop) && <NotSharingBanner />}
      <StopInformation stop={stop} />
      <ProofOfDelivery stop={stop} />
      <ConnectionBanner query={query} />
    </Screen>
  );
}
