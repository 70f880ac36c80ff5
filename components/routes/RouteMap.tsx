import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMap } from '@/components/map/AppMap';
import { IconMarker } from '@/components/map/IconMarker';
import { PlannedLegs } from '@/components/map/PlannedLegs';
import { StopMarker } from '@/components/map/StopMarker';
import { Card, Icon, Sheet, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Place, Stop } from '@/types/api.gen';

interface RouteMapProps {
  /** A marker with `stop` has the colour of its status. */
  markers: { key: string; place: Place; stop?: Stop }[];
  endPlace?: Place;
}

// More markers would cover the legs in the preview, which then marks only the first and the last stop.
const MAX_PREVIEW_MARKER_COUNT = 12;

/** A small preview of the route that opens an interactive map when pressed. */
export function RouteMap({ markers, endPlace }: RouteMapProps): ReactElement {
  const { t } = useTranslation('routes');
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const places = markers.map(({ place }) => place).concat(endPlace ?? []);
  const placeIds = places.map(({ id }) => id).sort();

  const legs = <PlannedLegs coordinates={places} />;
  const endMarker = endPlace && <IconMarker coordinate={endPlace} icon="flag" color="neutral" label={endPlace.name} />;
  const stopMarkers = markers.map(({ key, place, stop }, index) => (
    <StopMarker key={key} coordinate={place} number={index + 1} label={place.name} stop={stop} />
  ));

  return (
    <View>
      <AppMap
        label={t('planner.map')}
        focus={places}
        focusKey={placeIds.join()}
        isInteractive={false}
        style={styles.preview}
      >
        {legs}
        {endMarker}
        {markers.length <= MAX_PREVIEW_MARKER_COUNT ? stopMarkers : [stopMarkers.at(0), stopMarkers.at(-1)]}
      </AppMap>
      <Touchable aria-label={t('planner.expandMap')} onPress={() => setIsExpanded(true)} style={styles.expandButton}>
        <View style={[styles.expandIcon, { backgroundColor: colors.floating }]}>
          <Icon name="expand" size={16} color="textSecondary" />
        </View>
      </Touchable>
      <Sheet visible={isExpanded} scroll={false} title={t('planner.map')} onDismiss={() => setIsExpanded(false)}>
        <Card padded={false} style={styles.fill}>
          <AppMap label={t('planner.map')} focus={places} style={styles.fill}>
            {legs}
            {endMarker}
            {stopMarkers}
          </AppMap>
        </Card>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 152 },
  fill: { flex: 1 },
  expandButton: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.sm,
  },
  expandIcon: { padding: 6, borderRadius: radii.badge },
});
