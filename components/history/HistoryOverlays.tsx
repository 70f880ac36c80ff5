import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconMarker } from '@/components/map/IconMarker';
import { Pin } from '@/components/map/Pin';
import { StopMarkers } from '@/components/map/StopMarkers';
import { Track } from '@/components/map/Track';
import { useFormatters } from '@/hooks/useFormatters';
import type { History } from '@/types/api.gen';
import { getReplayFrame } from '@/utils/track';

function ReplayOverlays({ history, timeMs }: { history: History; timeMs: number }): ReactElement {
  const { t } = useTranslation('history');
  const time = useFormatters().formatTime(timeMs);
  const { segments, coordinate, isRecorded } = getReplayFrame(history.segments, timeMs);
  const name = history.displayName;
  return (
    <>
      <Track segments={segments} />
      {coordinate && (
        <Pin
          coordinate={coordinate}
          name={name}
          isStale={!isRecorded}
          title={time}
          label={t('replay.position', { name, time })}
        />
      )}
    </>
  );
}

export function HistoryOverlays({ history, timeMs }: { history: History; timeMs: number | undefined }): ReactElement {
  const { t } = useTranslation('history');
  const firstPoint = history.segments.at(0)?.points.at(0);
  const lastPoint = history.segments.at(-1)?.points.at(-1);
  const isActive = history.shifts.some(({ state }) => state === 'active');

  return (
    <>
      <Track segments={history.segments} isDimmed={timeMs !== undefined} />
      <StopMarkers stops={history.stops} />
      {firstPoint && <IconMarker coordinate={firstPoint} icon="play" label={t('firstPosition')} />}
      {lastPoint && (
        <IconMarker
          coordinate={lastPoint}
          icon={isActive ? 'navigate' : 'stop'}
          color={isActive ? 'success' : 'neutral'}
          label={t('lastPosition')}
        />
      )}
      {timeMs !== undefined && <ReplayOverlays history={history} timeMs={timeMs} />}
    </>
  );
}
