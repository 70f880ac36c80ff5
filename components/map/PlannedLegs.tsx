import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Coordinate } from '@/types/api.gen';

/** Straight dashed lines between planned stops. Only a recorded track is solid. */
export function PlannedLegs({ coordinates }: { coordinates: readonly Coordinate[] }): ReactElement | null {
  const { map } = useServices();
  const { colors } = useTheme();
  if (coordinates.length < 2) return null;
  return <map.Polyline coordinates={coordinates} color={colors.textSecondary} width={2.5} isDashed />;
}
