import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation, useToast } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { toTimestamp } from '@/utils/dates';
import type { PlannedStop } from '@/utils/plannedStops';

import type { RouteDraft } from './useRouteDraft';

/** Opens the planner on `date`, with `movedStops` added to its draft. */
export type OpenDate = (date: string, movedStops?: PlannedStop[]) => void;

/** Returns the handler of a picked date. A route that was never saved moves to it; other edits need a confirmation. */
export function useDateChange({ itinerary, stops, isDirty }: RouteDraft, openDate: OpenDate): (date: string) => void {
  const { t } = useTranslation('routes');
  const { formatDate, formatTime, timeZone } = useFormatters();
  const today = useToday();
  const confirmDiscard = useDiscardConfirmation(isDirty);
  const showToast = useToast();

  function moveDraft(date: string): void {
    const movedStops = stops.map((stop) => ({ ...stop, dueAt: toTimestamp(date, formatTime(stop.dueAt), timeZone) }));
    openDate(date, movedStops);
    showToast({ message: t('planner.draftMoved', { date: formatDate(date, 'long') }), tone: 'accent' });
  }

  return (date) => {
    if (isDirty && itinerary.stops.length === 0 && date >= today) moveDraft(date);
    else confirmDiscard(() => openDate(date));
  };
}
