import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppMap } from '@/components/map/AppMap';
import { IconMarker } from '@/components/map/IconMarker';
import { PlannedLegs } from '@/components/map/PlannedLegs';
import { StopMarker } from '@/components/map/StopMarker';
import { Zone } from '@/components/map/Zone';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import type { Stop } from '@/types/api.gen';
import { getCircleCorners } from '@/utils/geo';

/** A still map of `stop` and, while sharing, of the worker's last point. */
export function StopMap({ stop, height }: { stop: Stop; height: number }): ReactElement {
  const { t } = useTranslation('workday');
  const position = useTrackerSelector(({ shift }) => shift?.lastPoint);
  const [hasSize, setHasSize] = useState(false);
  const { place } = stop;

  // The first shift starts while the disclosure covers Today, and a map cannot fit its camera before it has a size.
  if (!hasSize) {
    return <View style={{ height }} onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.width > 0)} />;
  }

  return (
    <AppMap
      label={t('stops.mapLabel', { name: place.name })}
      isInteractive={false}
      focus={[...getCircleCorners(place, place.radiusM), ...(position ? [position] : [])]}
      // Three decimals refit the map about every 100 m.
      focusKey={`${stop.id}/${position?.lat.toFixed(3)}/${position?.lon.toFixed(3)}`}
      style={{ height }}
    >
      <Zone center={place} radiusM={place.radiusM} />
      {position && <PlannedLegs coordinates={[position, place]} />}
      {position && <IconMarker coordinate={position} icon="navigate" label={t('stops.ownPosition')} />}
      <StopMarker isNext coordinate={place} number={stop.seq} label={place.name} stop={stop} />
    </AppMap>
  );
}
