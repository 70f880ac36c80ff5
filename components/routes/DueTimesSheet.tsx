import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TimeField } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { toEpochMs, toTimestamp } from '@/utils/dates';

import { useDueTimeEstimate } from './useDueTimeEstimate';
import type { RouteDraft } from './useRouteDraft';

interface DueTimesSheetProps {
  draft: RouteDraft;
  /** The proposed start, unless it has passed. */
  initialStartAt: string;
  onDismiss: () => void;
}

export function DueTimesSheet({ draft, initialStartAt, onDismiss }: DueTimesSheetProps): ReactElement {
  const { t } = useTranslation('routes');
  const { timeZone, formatTime } = useFormatters();
  const { serverClock } = useServices();
  const getErrorText = useErrorText();
  const [startTime, setStartTime] = useState(() =>
    formatTime(Math.max(toEpochMs(initialStartAt), serverClock.getNowMs())),
  );
  const { estimate, isCurrent, error } = useDueTimeEstimate(
    draft,
    toTimestamp(draft.itinerary.date, startTime, timeZone),
  );
  const dueTimes = isCurrent ? (estimate?.dueTimes ?? []) : [];
  const lastDueAt = dueTimes.at(draft.stops.findLastIndex(draft.isUpcoming));

  function fillDueTimes(): void {
    const stops = draft.stops.map((stop, index) =>
      draft.isUpcoming(stop) ? { ...stop, dueAt: dueTimes[index], isDueTimeSuggested: true } : stop,
    );
    draft.setStops(stops, { title: t('dueTimes.applied') });
    onDismiss();
  }

  return (
    <Sheet
      visible
      title={t('dueTimes.title')}
      subtitle={t('dueTimes.subtitle')}
      onDismiss={onDismiss}
      footer={<Button label={t('dueTimes.apply')} disabled={!lastDueAt} onPress={fillDueTimes} />}
    >
      <TimeField
        label={t('dueTimes.startTime')}
        value={startTime}
        onChange={setStartTime}
        hint={lastDueAt ? t('dueTimes.lastStop', { time: formatTime(lastDueAt) }) : t('dueTimes.calculating')}
        error={error ? getErrorText(error) : undefined}
      />
    </Sheet>
  );
}
