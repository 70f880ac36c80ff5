import type { ReactElement } from 'react';

import { Icon, Text, type IconName } from '@/components/ui';
import { sizes, type Tone } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { Coordinate, Stop, StopState } from '@/types/api.gen';

import { MARKER_COLORS, MARKER_Z_INDEXES, MarkerDisc } from './MarkerDisc';

const APPEARANCES: Record<StopState | 'draft', { tone: Tone; icon?: IconName }> = {
  draft: { tone: 'accent' },
  pending: { tone: 'neutral' },
  arrived: { tone: 'accent' },
  late: { tone: 'danger' },
  missed: { tone: 'danger' },
  done: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'danger', icon: 'close' },
};

interface StopMarkerProps {
  coordinate: Coordinate;
  number: number;
  label: string;
  /** Absent for a stop that is not saved yet. */
  stop?: Pick<Stop, 'state'>;
  isNext?: boolean;
  /** Draws a smaller disc, which covers less of the track. */
  isSmall?: boolean;
}

export function StopMarker({ coordinate, number, label, stop, isNext, isSmall }: StopMarkerProps): ReactElement {
  const { map } = useServices();
  const { tone, icon } = APPEARANCES[stop?.state ?? 'draft'];
  const color = MARKER_COLORS[isNext && tone === 'neutral' ? 'warning' : tone];
  return (
    <map.Marker
      coordinate={coordinate}
      width={sizes.touchTarget}
      height={sizes.touchTarget}
      contentKey={`${icon ?? number} ${color} ${isSmall}`}
      zIndex={isNext ? MARKER_Z_INDEXES.nextStop : MARKER_Z_INDEXES.stop}
      label={label}
    >
      <MarkerDisc color={color} size={isSmall ? 20 : 30}>
        {icon ? (
          <Icon name={icon} size={isSmall ? 12 : 17} color="onBrand" />
        ) : (
          <Text variant="captionStrong" color="onBrand" allowFontScaling={false}>
            {number}
          </Text>
        )}
      </MarkerDisc>
    </map.Marker>
  );
}
