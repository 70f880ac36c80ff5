import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { applyOpacity, type Tone } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Cluster } from '@/utils/clusters';

import { MARKER_COLORS, MARKER_Z_INDEXES, MarkerDisc } from './MarkerDisc';

/** The closest zoom that a tap on a cluster moves to. */
export const CLUSTER_MAX_ZOOM = 18;

const HALO_SIZE = 52;

interface ClusterMarkerProps {
  cluster: Cluster;
  label: string;
  tone: Tone;
  onPress: (cluster: Cluster) => void;
}

function arePropsEqual(previous: ClusterMarkerProps, next: ClusterMarkerProps): boolean {
  return (
    previous.cluster.lat === next.cluster.lat &&
    previous.cluster.lon === next.cluster.lon &&
    previous.cluster.items.length === next.cluster.items.length &&
    previous.label === next.label &&
    previous.tone === next.tone &&
    previous.onPress === next.onPress
  );
}

export const ClusterMarker = memo(function ClusterMarker({
  cluster,
  label,
  tone,
  onPress,
}: ClusterMarkerProps): ReactElement {
  const { map } = useServices();
  const { colors } = useTheme();
  const count = cluster.items.length;
  return (
    <map.Marker
      coordinate={cluster}
      width={HALO_SIZE}
      height={HALO_SIZE}
      contentKey={`${count} ${tone}`}
      zIndex={MARKER_Z_INDEXES.cluster}
      label={label}
      onPress={() => onPress(cluster)}
    >
      <View style={[styles.halo, { backgroundColor: applyOpacity(colors[tone], 0.28) }]}>
        <MarkerDisc size={40} color={MARKER_COLORS[tone]}>
          <Text variant={count < 100 ? 'bodyStrong' : 'captionStrong'} color="onBrand" allowFontScaling={false}>
            {count}
          </Text>
        </MarkerDisc>
      </View>
    </map.Marker>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  halo: { flex: 1, borderRadius: HALO_SIZE / 2 },
});
