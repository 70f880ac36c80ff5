import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Skeleton, useIsShort } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import { isRecording } from '@/services/tracking/workdayState';
import type { Stop } from '@/types/api.gen';

import { ActiveShiftCard } from './ActiveShiftCard';
import { NextStopCard } from './NextStopCard';
import { OffShiftCards } from './OffShiftCards';
import { RemoteShiftCard } from './RemoteShiftCard';
import { selectNextStop } from './selectNextStop';
import { ShiftStatistics } from './ShiftStatistics';
import { useHasJustChanged } from './useHasJustChanged';

interface WorkdayPanelProps {
  stops: Stop[];
  onOpenStop: (stop: Stop) => void;
}

/** The tracking indicator, the controls of the workday and its next stop. */
export function WorkdayPanel({ stops, onOpenStop }: WorkdayPanelProps): ReactElement {
  const { t } = useTranslation('workday');
  const { access, isLoaded, isStorageFull, remoteShift, shift } = useTrackerSelector((snapshot) => snapshot);
  const hasJustToggledSharing = useHasJustChanged(isLoaded ? isRecording(shift) : undefined);
  const isShort = useIsShort();
  if (!isLoaded) return <Skeleton height={178} radius={radii.card} />;

  const nextStop = shift ? selectNextStop(stops) : undefined;
  // In a short window, or under the permission warning, the statistics would push the stop's buttons under the tab bar.
  const areStatisticsLast = (isShort || access?.permission === 'whileInUse') && nextStop !== undefined;

  return (
    <>
      {shift && (
        <ActiveShiftCard shift={shift} stops={stops} isBreakToggleDisabled={hasJustToggledSharing}>
          {!areStatisticsLast && <ShiftStatistics shift={shift} stops={stops} variant="inset" />}
        </ActiveShiftCard>
      )}
      {!shift && remoteShift && <RemoteShiftCard shift={remoteShift} stops={stops} />}
      {!shift && !remoteShift && <OffShiftCards />}
      {isStorageFull && <Banner tone="danger" title={t('storageFull.title')} message={t('storageFull.message')} />}
      {nextStop && <NextStopCard stop={nextStop} onOpen={() => onOpenStop(nextStop)} />}
      {shift && !nextStop && stops.length > 0 && (
        <Banner tone="success" title={t('stops.allFinishedTitle')} message={t('stops.allFinishedMessage')} />
      )}
      {shift && areStatisticsLast && <ShiftStatistics shift={shift} stops={stops} variant="card" />}
    </>
  );
}
