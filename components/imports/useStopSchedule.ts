import { useState } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { ImportConfirmation } from '@/types/api.gen';
import { suggestDueAt } from '@/utils/plannedStops';

export type StopSchedule = Required<Pick<ImportConfirmation, 'date' | 'startTime' | 'optimizeOrder'>>;

interface StopScheduleState {
  schedule: StopSchedule;
  updateSchedule: (changes: Partial<StopSchedule>) => void;
}

/** The default start time is in the future, so that stops imported during the day do not begin as late. */
export function useStopSchedule(initialDate: string | undefined): StopScheduleState {
  const { serverClock } = useServices();
  const { timeZone, getDate, formatTime } = useFormatters();
  const [nowMs] = useState(serverClock.getNowMs);
  const [choices, setChoices] = useState<Partial<StopSchedule>>({});
  const date = choices.date ?? initialDate ?? getDate(nowMs);
  const startTime = formatTime(suggestDueAt(undefined, { date, timeZone, nowMs }));

  return {
    schedule: { date, startTime, optimizeOrder: true, ...choices },
    updateSchedule: (changes) => setChoices({ ...choices, ...changes }),
  };
}
