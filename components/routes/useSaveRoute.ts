import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic, useToast } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { type ApiFailure, getErrorCode } from '@/services/api/apiError';
import { useSaveItineraryMutation } from '@/store/itinerariesApi';
import { getFirstName } from '@/utils/names';
import { toStopInput } from '@/utils/plannedStops';

import type { RouteDraft } from './useRouteDraft';
import { useWorkerName } from './useWorkerName';

export interface StopError {
  /** The key of the stop that the server rejected. */
  key: string;
  message: string;
}

interface SaveFailure {
  isConflict: boolean;
  message: string;
  stopError?: StopError;
}

interface RouteSave {
  isSaving: boolean;
  failure?: SaveFailure;
  clearFailure: () => void;
  /** Resolves to whether the draft was saved. After a failure the draft is unchanged. */
  saveRoute: () => Promise<boolean>;
}

/** Returns the index in an error's field path such as `stops.2.dueAt`, or -1 when it names no stop. */
function getInvalidStopIndex(error: unknown): number {
  const match = /^stops\.(\d+)/.exec((error as ApiFailure).field ?? '');
  return match ? Number(match[1]) : -1;
}

export function useSaveRoute(draft: RouteDraft, reloadItinerary: () => Promise<unknown>): RouteSave {
  const { t } = useTranslation('routes');
  const { membershipId, date } = draft.itinerary;
  const workerName = useWorkerName(membershipId);
  const getErrorText = useErrorText();
  const showToast = useToast();
  const [saveItinerary, { isLoading }] = useSaveItineraryMutation();
  const [failure, setFailure] = useState<SaveFailure>();

  async function saveRoute(): Promise<boolean> {
    setFailure(undefined);
    const body = { stops: draft.stops.map(toStopInput), version: draft.baseVersion };
    const { error } = await saveItinerary({ membershipId, date, body });
    if (!error) {
      draft.discardEdits();
      playHaptic('success');
      showToast({ message: t('planner.saved', { name: getFirstName(workerName) }) });
      return true;
    }

    const isConflict = getErrorCode(error) === 'versionConflict';
    // Both ways out of a conflict need the latest itinerary.
    if (isConflict) await reloadItinerary();
    const message = getErrorText(error);
    const invalidStop = draft.stops.find((_stop, index) => index === getInvalidStopIndex(error));
    setFailure({ isConflict, message, stopError: invalidStop && { key: invalidStop.key, message } });
    return false;
  }

  return { isSaving: isLoading, failure, clearFailure: () => setFailure(undefined), saveRoute };
}
