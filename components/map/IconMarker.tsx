import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui';
import { sizes, type Tone } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { Coordinate } from '@/types/api.gen';

import { MARKER_COLORS, MARKER_Z_INDEXES, MarkerDisc } from './MarkerDisc';

interface IconMarkerProps {
  coordinate: Coordinate;
  icon: IconName;
  label: string;
  color?: Tone;
  onPress?: () => void;
}

export function IconMarker({ coordinate, icon, label, color = 'accent', onPress }: IconMarkerProps): ReactElement {
  const { map } = useServices();
  return (
    <map.Marker
      coordinate={coordinate}
      width={sizes.touchTarget}
      height={sizes.touchTarget}
      contentKey={`${icon} ${color}`}
      zIndex={MARKER_Z_INDEXES.icon}
      label={label}
      onPress={onPress}
    >
      <MarkerDisc color={MARKER_COLORS[color]}>
        <Icon name={icon} size={15} color="onBrand" />
      </MarkerDisc>
    </map.Marker>
  );
}
