import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';
import { selectPositions } from '@/store/positionsSlice';
import type { MapWorker, WorkerStatus } from '@/types/api.gen';
import { clusterItems, selectTagSides, type Cluster, type ClusterItem } from '@/utils/clusters';
import { formatFixAge } from '@/utils/format';
import { calculateDistanceM } from '@/utils/geo';
import { getFirstName } from '@/utils/names';
import { applyPosition, getWorkerStatus } from '@/utils/workerStatus';

import { CLUSTER_MAX_ZOOM, ClusterMarker } from './ClusterMarker';
import { useMapViewport } from './MapViewportContext';
import { Pin } from './Pin';

const CLUSTER_RADIUS = 48;
/** The distance between two pins, in points, below which the tag of one can cover the other. */
const TAG_REACH = 72;
/** Pins this close to their cluster's centre can still overlap at CLUSTER_MAX_ZOOM. */
const INSEPARABLE_RADIUS_M = 35;

interface PinItem extends ClusterItem {
  name: string;
  status: WorkerStatus;
  age: string;
}

interface WorkerPinProps extends PinItem {
  isTagAbove: boolean;
  onPress: (membershipId: string) => void;
}

const WorkerPin = memo(function WorkerPin({
  id,
  lat,
  lon,
  name,
  status,
  age,
  isTagAbove,
  onPress,
}: WorkerPinProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Pin
      coordinate={{ lat, lon }}
      name={name}
      isStale={status === 'stale'}
      title={getFirstName(name)}
      caption={age}
      isTagAbove={isTagAbove}
      label={t('pin', { name, status: t(`status.${status}`), age })}
      onPress={() => onPress(id)}
    />
  );
});

interface WorkerPinsProps {
  workers: readonly MapWorker[];
  nowMs: number;
  onPressWorker: (membershipId: string) => void;
  /** Called for a cluster that zooming cannot separate, such as the vans at a depot. */
  onPressGroup: (membershipIds: string[]) => void;
}

/** Every position event renders this component. The pins take primitive props, so only a changed one renders. */
export function WorkerPins({ workers, nowMs, onPressWorker, onPressGroup }: WorkerPinsProps): ReactElement[] {
  const { t } = useTranslation('map');
  const positions = useAppSelector(selectPositions);
  const { showCoordinates, ...viewport } = useMapViewport();

  const items = workers.flatMap((storedWorker): PinItem[] => {
    const worker = applyPosition(storedWorker, positions[storedWorker.membershipId]);
    if (!worker.lastPoint) return [];
    const { lat, lon, recordedAt } = worker.lastPoint;
    const age = formatFixAge(nowMs - Date.parse(recordedAt));
    return [
      { id: worker.membershipId, lat, lon, name: worker.displayName, status: getWorkerStatus(worker, nowMs), age },
    ];
  });

  const openCluster = useCallback(
    (cluster: Cluster) => {
      const isInseparable = cluster.items.every((item) => calculateDistanceM(cluster, item) < INSEPARABLE_RADIUS_M);
      if (isInseparable) onPressGroup(cluster.items.map(({ id }) => id));
      else showCoordinates(cluster.items, CLUSTER_MAX_ZOOM);
    },
    [onPressGroup, showCoordinates],
  );

  const clusters = clusterItems(items, viewport, CLUSTER_RADIUS);
  const tagSides = selectTagSides(clusters, viewport.zoom, TAG_REACH);
  return clusters.map((cluster, index) =>
    cluster.items.length === 1 ? (
      <WorkerPin
        key={cluster.id}
        {...cluster.items[0]}
        isTagAbove={tagSides[index] === 'above'}
        onPress={onPressWorker}
      />
    ) : (
      <ClusterMarker
        key={cluster.id}
        cluster={cluster}
        label={t('workerCluster', { count: cluster.items.length })}
        tone={cluster.items.every(({ status }) => status === 'stale') ? 'neutral' : 'success'}
        onPress={openCluster}
      />
    ),
  );
}
