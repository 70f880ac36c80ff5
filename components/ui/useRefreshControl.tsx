import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export interface RefreshProps {
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

/** Returns a themed pull-to-refresh control, or undefined when there is no `onRefresh`. */
export function useRefreshControl({
  onRefresh,
  isRefreshing = false,
}: RefreshProps): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
