import { skipToken } from '@reduxjs/toolkit/query';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useListPlacesInfiniteQuery } from '@/store/placesApi';
import type { MapSnapshot, Place } from '@/types/api.gen';
import { isInsideBounds, offsetCoordinate } from '@/utils/geo';

import { useMapViewport } from './MapViewportContext';
import { MARKER_Z_INDEXES } from './MarkerDisc';
import { Zone } from './Zone';

const MIN_LABEL_ZOOM = 15;
const MAX_LABEL_COUNT = 60;
const LABEL_WIDTH = 160;
const LABEL_HEIGHT = 20;

function ZoneLabel({ place }: { place: Place }): ReactElement {
  const { map } = useServices();
  const { colors, isDark } = useTheme();
  return (
    <map.Marker
      coordinate={offsetCoordinate(place, place.radiusM)}
      width={LABEL_WIDTH}
      height={LABEL_HEIGHT}
      anchorY={LABEL_HEIGHT}
      contentKey={`${place.name} ${isDark}`}
      zIndex={MARKER_Z_INDEXES.zoneLabel}
      label={place.name}
    >
      <Text
        variant="captionStrong"
        color="accent"
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, { backgroundColor: colors.floating }]}
      >
        {place.name}
      </Text>
    </map.Marker>
  );
}

/** The company's zones near the viewport, with their names at street level. */
export const Zones = memo(function Zones({
  places,
  hasMorePlaces,
}: Pick<MapSnapshot, 'places' | 'hasMorePlaces'>): ReactElement[] {
  const { bounds, zoom } = useMapViewport();
  const { data: viewportPlaces } = useListPlacesInfiniteQuery(hasMorePlaces ? bounds : skipToken);
  const placesById = new Map(
    [...places, ...(viewportPlaces?.pages[0]?.places ?? [])].map((place) => [place.id, place]),
  );
  const nearbyPlaces = [...placesById.values()].filter((place) => isInsideBounds(place, bounds, place.radiusM));
  const hasLabels = zoom >= MIN_LABEL_ZOOM && nearbyPlaces.length <= MAX_LABEL_COUNT;

  return nearbyPlaces.map((place) => (
    <Fragment key={place.id}>
      <Zone center={place} radiusM={place.radiusM} />
      {hasLabels && <ZoneLabel place={place} />}
    </Fragment>
  ));
});

const styles = StyleSheet.create({
  label: { alignSelf: 'center', maxWidth: LABEL_WIDTH, paddingHorizontal: 6, borderRadius: 6, overflow: 'hidden' },
});
