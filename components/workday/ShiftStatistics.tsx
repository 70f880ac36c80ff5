import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Statistics } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerNow } from '@/hooks/useServerNow';
import { getWorkedMs, type LocalShift } from '@/services/tracking/workdayState';
import type { Stop } from '@/types/api.gen';

interface ShiftStatisticsProps {
  shift: LocalShift;
  stops: Stop[];
  variant: 'card' | 'inset';
}

export function ShiftStatistics({ shift, stops, variant }: ShiftStatisticsProps): ReactElement {
  const { t } = useTranslation('workday', { keyPrefix: 'statistics' });
  const { formatDistance, formatDuration } = useFormatters();
  const nowMs = useServerNow(1000);
  const doneCount = stops.filter(({ state }) => state === 'done').length;

  return (
    <Statistics
      variant={variant}
      items={[
        { value: formatDuration(getWorkedMs(shift, nowMs) / 1000), label: t('worked') },
        { value: formatDistance(shift.distanceM), label: t('distance') },
        ...(stops.length > 0 ? [{ value: `${doneCount} / ${stops.length}`, label: t('stops') }] : []),
      ]}
    />
  );
}
