import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Skeleton } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import type { Stop } from '@/types/api.gen';

import { ActiveShiftCard } from './ActiveShiftCard';
import { OffShiftCards } from './OffShiftCards';
import { RemoteShiftCard } from './RemoteShiftCard';

/** The tracking indicator with the controls of the workday. */
export function WorkdayPanel({ stops }: { stops: Stop[] }): ReactElement {
  const { t } = useTranslation('workday');
  const { isLoaded, isStorageFull, remoteShift, shift } = useTrackerSelector((snapshot) => snapshot);
  if (!isLoaded) return <Skeleton height={178} radius={radii.card} />;

  return (
    <>
      {shift && <ActiveShiftCard shift={shift} stops={stops} />}
      {!shift && remoteShift && <RemoteShiftCard shift={remoteShift} stops={stops} />}
      {!shift && !remoteShift && <OffShiftCards />}
      {isStorageFull && <Banner tone="danger" title={t('storageFull.title')} message={t('storageFull.message')} />}
    </>
  );
}
