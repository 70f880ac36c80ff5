import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/connection/useErrorToast';
import { playHaptic, useToast } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useOptimizeStopOrderMutation } from '@/store/itinerariesApi';
import type { Place, StopOrder } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';
import { type PlannedStop, sortSuggestedDueTimes, toDraftStop } from '@/utils/plannedStops';

import type { RouteDraft } from './useRouteDraft';

interface BestOrderOptions {
  endPlace?: Place;
  /** With false, due times stay at their position in the route and the stops move between them. */
  keepsDueTimes: boolean;
}

export interface BestOrder {
  options: BestOrderOptions;
  setOptions: (options: BestOrderOptions) => void;
  isAvailable: boolean;
  isOptimizing: boolean;
  applyBestOrder: () => Promise<void>;
}

const MIN_REPORTED_DELAY_SECONDS = 60;
const MIN_REPORTED_DISTANCE_M = 10;

export function useBestOrder({ itinerary, stops, isUpcoming, setStops }: RouteDraft): BestOrder {
  const { t } = useTranslation('routes');
  const { formatDistance, formatDuration } = useFormatters();
  const showError = useErrorToast();
  const showToast = useToast();
  const [options, setOptions] = useState<BestOrderOptions>({ keepsDueTimes: true });
  const [optimizeStopOrder, { isLoading }] = useOptimizeStopOrderMutation();

  function describeSaving({ before, after }: StopOrder): string {
    const savedM = before.distanceM - after.distanceM;
    const savedSeconds = before.lateSeconds - after.lateSeconds;
    const distance = t(savedM >= 0 ? 'bestOrder.shorter' : 'bestOrder.longer', {
      distance: formatDistance(Math.abs(savedM)),
    });
    return joinCaption(
      savedSeconds >= MIN_REPORTED_DELAY_SECONDS && t('bestOrder.lessLate', { duration: formatDuration(savedSeconds) }),
      Math.abs(savedM) >= MIN_REPORTED_DISTANCE_M && distance,
    );
  }

  function releaseDueTime(stop: PlannedStop): PlannedStop {
    return { ...stop, isDueTimeSuggested: isUpcoming(stop) };
  }

  async function applyBestOrder(): Promise<void> {
    const { membershipId, date } = itinerary;
    const candidates = options.keepsDueTimes ? stops : stops.map(releaseDueTime);
    const body = {
      stops: candidates.map(toDraftStop),
      endPlaceId: options.endPlace?.id,
    };
    const { data: order, error } = await optimizeStopOrder({ membershipId, date, body });

    if (!order) {
      showError(error);
    } else if (order.stopIndexes.every((stopIndex, position) => stopIndex === position)) {
      const hasFixedDueTimes = candidates.some((stop) => isUpcoming(stop) && !stop.isDueTimeSuggested);
      showToast({ message: t(hasFixedDueTimes ? 'bestOrder.unchangedForDueTimes' : 'bestOrder.unchanged') });
    } else {
      playHaptic('success');
      const orderedStops = sortSuggestedDueTimes(order.stopIndexes.map((stopIndex) => candidates[stopIndex]));
      setStops(orderedStops, {
        title: t('bestOrder.applied'),
        detail: describeSaving(order),
        isOnSchedule: order.after.lateStopCount === 0,
      });
    }
  }

  return {
    options,
    setOptions,
    isAvailable: stops.filter(isUpcoming).length > 1,
    isOptimizing: isLoading,
    applyBestOrder,
  };
}
