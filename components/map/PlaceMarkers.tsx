import { Fragment, useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import { clusterItems, type Cluster, type ClusterItem } from '@/utils/clusters';

import { CLUSTER_MAX_ZOOM, ClusterMarker } from './ClusterMarker';
import { IconMarker } from './IconMarker';
import { useMapViewport } from './MapViewportContext';
import { Zone } from './Zone';

const CLUSTER_RADIUS = 48;

interface MapPlace extends ClusterItem {
  name: string;
  radiusM?: number;
  color?: Tone;
}

interface PlaceMarkersProps<Place extends MapPlace> {
  places: readonly Place[];
  onPress?: (place: Place) => void;
}

/** Draws any number of places: only those near the viewport, with overlapping ones as clusters. */
export function PlaceMarkers<Place extends MapPlace>({ places, onPress }: PlaceMarkersProps<Place>): ReactElement[] {
  const { t } = useTranslation('map');
  const viewport = useMapViewport();
  const { showCoordinates } = viewport;
  const clusters = useMemo(() => clusterItems(places, viewport, CLUSTER_RADIUS), [places, viewport]);
  const expandCluster = useCallback(
    (cluster: Cluster) => showCoordinates(cluster.items, CLUSTER_MAX_ZOOM),
    [showCoordinates],
  );

  return clusters.map((cluster) => {
    const count = cluster.items.length;
    if (count > 1) {
      const label = t('placeCluster', { count });
      return <ClusterMarker key={cluster.id} cluster={cluster} label={label} tone="accent" onPress={expandCluster} />;
    }
    const [place] = cluster.items;
    return (
      <Fragment key={place.id}>
        {place.radiusM !== undefined && <Zone center={place} radiusM={place.radiusM} />}
        <IconMarker
          coordinate={place}
          icon="location"
          label={place.name}
          color={place.color}
          onPress={onPress && (() => onPress(place))}
        />
      </Fragment>
    );
  });
}
