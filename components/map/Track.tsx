import { memo, type ReactNode } from 'react';

import { applyOpacity } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { TrackSegment } from '@/types/api.gen';

interface TrackProps {
  segments: readonly TrackSegment[];
  isDimmed?: boolean;
}

/** A recorded track. Each segment is its own line, so nothing is drawn across a gap or a break. */
export const Track = memo(function Track({ segments, isDimmed = false }: TrackProps): ReactNode {
  const { map } = useServices();
  const { colors } = useTheme();
  const color = isDimmed ? applyOpacity(colors.track, 0.4) : colors.track;
  return segments.map(
    ({ points }) =>
      points.length > 1 && <map.Polyline key={points[0].recordedAt} coordinates={points} color={color} width={4.5} />,
  );
});
