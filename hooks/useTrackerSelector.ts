import { useSyncExternalStore } from 'react';

import type { TrackerSnapshot } from '@/services/tracking/trackerSnapshot';

import { useServices } from './useServices';

/** Re-renders when the selected value changes. `selectValue` must not create a new object. */
export function useTrackerSelector<Value>(selectValue: (snapshot: TrackerSnapshot) => Value): Value {
  const { tracker } = useServices();
  return useSyncExternalStore(tracker.subscribe, () => selectValue(tracker.getSnapshot()));
}
