import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppMap } from '@/components/map/AppMap';
import { IconMarker } from '@/components/map/IconMarker';
import { PlannedLegs } from '@/components/map/PlannedLegs';
import { StopMarker } from '@/components/map/StopMarker';
import type { Place, Stop } from '@/types/api.gen';

interface RouteMapProps {
  /** A marker with `stop` has the colour of its status. */
  markers: { key: string; place: Place; stop?: Stop }[];
  endPlace?: Place;
}

export function RouteMap({ markers, endPlace }: RouteMapProps): ReactElement {
  const { t } = useTranslation('routes');
  const places = markers.map(({ place }) => place).concat(endPlace ?? []);
  const placeIds = places.map(({ id }) => id).sort();

  return (
    <AppMap label={t('planner.map')} focus={places} focusKey={placeIds.join()} isInteractive={false} style={styles.map}>
      <PlannedLegs coordinates={places} />
      {endPlace && <IconMarker coordinate={endPlace} icon="flag" color="neutral" label={endPlace.name} />}
      {markers.map(({ key, place, stop }, index) => (
        <StopMarker key={key} coordinate={place} number={index + 1} label={place.name} stop={stop} />
      ))}
    </AppMap>
  );
}

const styles = StyleSheet.create({
  map: { height: 152 },
});
