import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pin } from '@/components/map/Pin';
import { StopMarkers } from '@/components/map/StopMarkers';
import { Track } from '@/components/map/Track';
import { TrackEnds } from '@/components/map/TrackEnds';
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
  return (
    <>
      <Track segments={history.segments} isDimmed={timeMs !== undefined} />
      <StopMarkers stops={history.stops} />
      <TrackEnds history={history} />
      {timeMs !== undefined && <ReplayOverlays history={history} timeMs={timeMs} />}
    </>
  );
}
