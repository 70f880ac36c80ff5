import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { History } from '@/types/api.gen';

import { IconMarker } from './IconMarker';

interface TrackEndsProps {
  history: History;
  /** Omits the last marker, which the worker's pin replaces. */
  hasPin?: boolean;
}

/** Marks the first and the last point of a day's track. */
export function TrackEnds({ history, hasPin = false }: TrackEndsProps): ReactElement {
  const { t } = useTranslation('history');
  const firstPoint = history.segments.at(0)?.points.at(0);
  const lastPoint = history.segments.at(-1)?.points.at(-1);
  const isActive = history.shifts.some(({ state }) => state === 'active');

  return (
    <>
      {firstPoint && <IconMarker coordinate={firstPoint} icon="play" label={t('firstPosition')} />}
      {lastPoint && !hasPin && (
        <IconMarker
          coordinate={lastPoint}
          icon={isActive ? 'navigate' : 'stop'}
          color={isActive ? 'success' : 'neutral'}
          label={t('lastPosition')}
        />
      )}
    </>
  );
}
