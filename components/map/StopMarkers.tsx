import { memo, type ReactElement } from 'react';

import type { Stop } from '@/types/api.gen';

import { StopMarker } from './StopMarker';

/** With more stops, full-size markers of the done ones hide the track and each other. */
const MAX_FULL_SIZE_STOP_COUNT = 8;

export const StopMarkers = memo(function StopMarkers({
  stops,
  nextStopId,
}: {
  stops: readonly Stop[];
  nextStopId?: string;
}): ReactElement[] {
  return stops.map((stop, index) => (
    <StopMarker
      key={stop.id}
      coordinate={stop.place}
      number={index + 1}
      label={stop.place.name}
      stop={stop}
      isNext={stop.id === nextStopId}
      isSmall={stop.state === 'done' && stops.length > MAX_FULL_SIZE_STOP_COUNT}
    />
  ));
});
