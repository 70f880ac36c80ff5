import { useState } from 'react';

/** Returns the refresh props of `Screen` and `GroupedList`. Background refetches do not show the spinner. */
export function usePullToRefresh(refetch: () => Promise<unknown>): { isRefreshing: boolean; onRefresh: () => void } {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
