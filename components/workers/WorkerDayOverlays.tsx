import { useMemo, type ReactElement } from 'react';

import { Pin } from '@/components/map/Pin';
import { PlannedLegs } from '@/components/map/PlannedLegs';
import { StopMarkers } from '@/components/map/StopMarkers';
import { Track } from '@/components/map/Track';
import { TrackEnds } from '@/components/map/TrackEnds';
import { Zone } from '@/components/map/Zone';
import type { WorkerDay } from '@/hooks/useWorkerDay';
import type { MapWorker } from '@/types/api.gen';
import { isStopUpcoming } from '@/utils/stops';
import { getWorkerStatus } from '@/utils/workerStatus';

interface WorkerDayOverlaysProps {
  worker: MapWorker;
  day: WorkerDay;
  nowMs: number;
}

export function WorkerDayOverlays({ worker, day: { history, stops }, nowMs }: WorkerDayOverlaysProps): ReactElement {
  const { displayName, lastPoint } = worker;
  const nextStop = stops?.find(isStopUpcoming);
  const legCoordinates = useMemo(() => {
    const places = stops?.filter(isStopUpcoming).map(({ place }) => place) ?? [];
    return lastPoint ? [lastPoint, ...places] : places;
  }, [lastPoint, stops]);

  return (
    <>
      {nextStop && <Zone center={nextStop.place} radiusM={nextStop.place.radiusM} />}
      <PlannedLegs coordinates={legCoordinates} />
      {history && <Track segments={history.segments} />}
      {history && <TrackEnds history={history} hasPin={lastPoint !== undefined} />}
      {stops && <StopMarkers stops={stops} nextStopId={nextStop?.id} />}
      {lastPoint && (
        <Pin
          coordinate={lastPoint}
          name={displayName}
          label={displayName}
          isStale={getWorkerStatus(worker, nowMs) === 'stale'}
        />
      )}
    </>
  );
}
