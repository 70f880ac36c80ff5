import { memo, type ReactElement } from 'react';

import { applyOpacity, getTint } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Coordinate } from '@/types/api.gen';

export const Zone = memo(function Zone({ center, radiusM }: { center: Coordinate; radiusM: number }): ReactElement {
  const { map } = useServices();
  const { colors } = useTheme();
  return (
    <map.Circle
      center={center}
      radiusM={radiusM}
      strokeColor={applyOpacity(colors.track, 0.65)}
      fillColor={getTint(colors.track)}
    />
  );
});
