import { useTranslation } from 'react-i18next';

import { playHaptic, useToast } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import type { StopAction } from '@/services/tracking/outboxEntry';
import type { Stop, StopFailureReason } from '@/types/api.gen';
import { getCallUrl, getDirectionsUrl } from '@/utils/placeLinks';

interface StopActions {
  completeStop: () => void;
  failStop: (reason: StopFailureReason, note: string) => void;
  reopenStop: () => void;
  saveNote: (note: string) => void;
  openDirections: () => void;
  callContact: () => void;
}

/** Outcomes go through the outbox, so they work offline and cannot fail here. */
export function useStopActions({ id: stopId, place }: Stop): StopActions {
  const { t } = useTranslation('workday', { keyPrefix: 'stop' });
  const { config, linking, tracker } = useServices();
  const showToast = useToast();

  function recordAction(action: StopAction): void {
    void tracker.getWorkday().recordStopAction(action);
  }

  function openUrl(url: string, failureMessage: string): void {
    linking.openUrl(url).catch(() => showToast({ message: failureMessage, tone: 'danger' }));
  }

  const reopenStop = (): void => recordAction({ type: 'reopenStop', stopId });
  const undoAction = { label: t('undo'), onPress: reopenStop };

  return {
    reopenStop,
    completeStop() {
      recordAction({ type: 'completeStop', stopId });
      playHaptic('success');
      showToast({ message: t('markedDone', { name: place.name }), action: undoAction });
    },
    failStop(reason, note) {
      recordAction({ type: 'failStop', stopId, reason, note });
      playHaptic('warning');
      showToast({ message: t('markedFailed'), tone: 'warning', action: undoAction });
    },
    saveNote: (note) => recordAction({ type: 'setStopNote', stopId, note }),
    openDirections: () => openUrl(getDirectionsUrl(place, config.platform), t('mapsFailed')),
    callContact: () => openUrl(getCallUrl(place.contactPhone), t('callFailed')),
  };
}
